import type { SampleRecordFactory } from './types';

export const createSampleLoginRecords: SampleRecordFactory = async () => [];
