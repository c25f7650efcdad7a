import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ImportSource } from '../core/import/types';

export interface ImportJob {
  /** The id of the file's record, which exists once the job has succeeded. */
  recordId: string;
  source: ImportSource;
  directoryId: string | null;
  isCancelled: boolean;
}

export interface ImportFailure {
  name: string;
  message: string;
}

interface ImportsState {
  /** The first job is running. */
  jobs: ImportJob[];
  /** Jobs that have ended since the queue was last empty. */
  endedCount: number;
  /** The running job's progress, from 0 to 1. */
  fraction: number;
  failures: ImportFailure[];
}

const initialState: ImportsState = {
  jobs: [],
  endedCount: 0,
  fraction: 0,
  failures: [],
};

export const importsSlice = createSlice({
  name: 'imports',
  initialState,
  reducers: {
    importsQueued(state, action: PayloadAction<ImportJob[]>) {
      state.jobs.push(...action.payload);
    },
    importProgressed(state, action: PayloadAction<number>) {
      state.fraction = action.payload;
    },
    importsFailed(state, action: PayloadAction<ImportFailure[]>) {
      state.failures.push(...action.payload);
    },
    importEnded(state) {
      state.jobs.shift();
      state.endedCount = state.jobs.length > 0 ? state.endedCount + 1 : 0;
      state.fraction = 0;
    },
    // The jobs stay queued, because each still has a plaintext copy to remove.
    importsCancelled(state) {
      for (const job of state.jobs) {
        job.isCancelled = true;
      }
    },
    importFailuresDismissed(state) {
      state.failures = [];
    },
  },
});

export const {
  importsQueued,
  importProgressed,
  importsFailed,
  importEnded,
  importsCancelled,
  importFailuresDismissed,
} = importsSlice.actions;
