import { createSelector } from '@reduxjs/toolkit';

import { buildDirectoryTree } from '../core/directories/directoryTree';
import { createRecordsSelector } from './recordSelectors';

export const selectDirectoryTree = createSelector(
  [createRecordsSelector(['directory']), createRecordsSelector(['file'])],
  buildDirectoryTree,
);
