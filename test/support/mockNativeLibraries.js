/* global jest */

const fs = require('node:fs');

const Sqlite = require('better-sqlite3');

function createFileLibrary(rootDirectory) {
  return {
    LibraryDirectoryPath: rootDirectory,
    DocumentDirectoryPath: rootDirectory,
    TemporaryDirectoryPath: `${rootDirectory}/tmp/`,
    exists: async path => fs.existsSync(path),
    stat: fs.promises.stat,
    readdir: fs.promises.readdir,
    mkdir: path => fs.promises.mkdir(path, { recursive: true }),
    unlink: path => fs.promises.rm(path, { recursive: true }),
  };
}

function openDatabase({ location, name, failOnCreate }) {
  const database = new Sqlite(`${location}/${name}`, {
    fileMustExist: failOnCreate,
  });
  return {
    async execute(sql, parameters = []) {
      const statement = database.prepare(sql);
      if (statement.reader) {
        return { rows: statement.all(parameters) };
      }
      statement.run(parameters);
      return { rows: [] };
    },
    closeAsync: async () => database.close(),
  };
}

function createExpo(deviceSecret) {
  const nativeModules = {
    ClaspDevice: {
      getBootId: () => 'boot',
      getUptimeMs: () => 1000,
      getBiometricKind: async () => null,
    },
    ClaspKeystore: { readDeviceSecret: async () => deviceSecret },
    ClaspExtensions: { removeSnapshot: async () => undefined },
  };
  return {
    registerRootComponent: jest.fn(),
    requireNativeModule: name => nativeModules[name],
  };
}

function createNotifee() {
  return {
    AuthorizationStatus: {},
    onForegroundEvent: jest.fn(),
    onBackgroundEvent: jest.fn(),
    getInitialNotification: async () => null,
  };
}

/** Replaces the libraries whose native halves a launch needs, and no app code. */
function mockNativeLibraries({ rootDirectory, deviceSecret }) {
  const factories = {
    expo: () => createExpo(deviceSecret),
    'expo-keep-awake': () => ({}),
    '@adrianso/react-native-device-brightness': () => ({}),
    '@dr.pogodin/react-native-fs': () => createFileLibrary(rootDirectory),
    '@notifee/react-native': createNotifee,
    '@op-engineering/op-sqlite': () => ({ open: openDatabase }),
    '@react-native-async-storage/async-storage': () =>
      require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
    '@react-native-clipboard/clipboard': () => ({}),
    'react-native-get-random-values': () => ({}),
    'react-native-haptic-feedback': () => ({}),
    'react-native-keychain': () => ({
      getGenericPassword: async () =>
        deviceSecret ? { password: deviceSecret.toString('base64') } : false,
    }),
    'react-native-quick-base64': () => require('base64-js'),
    'react-native-quick-crypto': () => require('node:crypto'),
    // The library's own mock would hide a missing SafeAreaProvider.
    'react-native-safe-area-context': () => ({
      ...jest.requireActual('react-native-safe-area-context'),
      initialWindowMetrics: {
        frame: { x: 0, y: 0, width: 390, height: 844 },
        insets: { top: 47, right: 0, bottom: 34, left: 0 },
      },
    }),
  };
  for (const [name, factory] of Object.entries(factories)) {
    jest.doMock(name, factory);
  }
}

module.exports = { mockNativeLibraries };
