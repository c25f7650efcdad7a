import type { SampleRecordFactory } from './types';

export const createSampleWalletRecords: SampleRecordFactory = async () => [];
