import type { SampleRecordFactory } from './types';

export const createSampleDocumentRecords: SampleRecordFactory = async () => [];
