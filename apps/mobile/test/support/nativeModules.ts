jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));

require('react-native-reanimated').setUpTests();

// Loaded once, so that what they hold outlasts jest.resetModules() as a device's storage outlasts a restart.
const mockAudio = require('../fakes/expoAudio');
const mockSqlite = require('../fakes/sqlite');
const mockSecureStore = require('../fakes/secureStore');
const { nativeFileSystem } = require('../fakes/fileSystem');
jest.mock('expo-sqlite', () => mockSqlite);
jest.mock('expo-sqlite/kv-store', () => mockSqlite);
jest.mock('expo-audio', () => mockAudio);
jest.mock('expo-secure-store', () => mockSecureStore);
jest.doMock(require.resolve('expo-file-system').replace(/index(?=\.\w+$)/, 'ExpoFileSystem'), () => nativeFileSystem);
