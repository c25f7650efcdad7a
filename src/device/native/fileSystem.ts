import * as fileLibrary from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import * as base64 from 'react-native-quick-base64';

import { deviceModule } from '../../../modules/clasp-device';
import { createFileSystem } from '../adapters/base64FileSystem';

// On Android, "document" is the app's private files directory.
const privateDirectory =
  Platform.OS === 'ios'
    ? fileLibrary.LibraryDirectoryPath
    : fileLibrary.DocumentDirectoryPath;

// On iOS this is tmp, where the pickers put their copies, and the path ends in a
// slash. On Android it is the cache directory.
const systemTemporaryDirectory = fileLibrary.TemporaryDirectoryPath.replace(
  /\/$/,
  '',
);

export const fileSystem = createFileSystem({
  library: fileLibrary,
  base64,
  dataDirectory: `${privateDirectory}/clasp`,
  temporaryDirectory: `${systemTemporaryDirectory}/clasp`,
  cacheDirectories: [systemTemporaryDirectory],
  // Android ignores these options: its manifest excludes the app from backups.
  createProtectedDirectory: path =>
    fileLibrary.mkdir(path, {
      NSFileProtectionKey: 'NSFileProtectionComplete',
      NSURLIsExcludedFromBackupKey: true,
    }),
  syncFile: path => deviceModule.syncFile(path),
});
