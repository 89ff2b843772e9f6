import { createHash, randomFillSync } from 'node:crypto';
import appConfig from '../../../app.config';
import { fileModules } from './files';
import { networkState } from './network';
import { createNetworking } from './networking';
import { photoModules } from './photos';

const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

/** What outlives the app's process. */
export const system = {
  locked: false,
  languageTag: 'en-GB',
  rows: new Map(),
  keychain: new Map(),
  tasks: new Map(),
  share: jest.fn(),
  taskFinished: jest.fn(),
};

export const expoModules = {
  ...fileModules,
  ...photoModules,
  ExpoSecureStore: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    async getValueWithKeyAsync(key) {
      const entry = system.keychain.get(key);
      if (
        entry &&
        system.locked &&
        entry.keychainAccessible !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
      )
        throw new Error('User interaction is not allowed');
      return entry?.value ?? null;
    },
    setValueWithKeyAsync: async (value, key, options) =>
      void system.keychain.set(key, { value, ...options }),
    deleteValueWithKeyAsync: async (key) => void system.keychain.delete(key),
  },
  ExpoCrypto: {
    getRandomValues: randomFillSync,
    digest: (algorithm, output, data) => output.set(createHash(algorithm).update(data).digest()),
  },
  ExpoLocation: {
    requestForegroundPermissionsAsync: async () => ({ granted: true }),
    hasServicesEnabledAsync: async () => true,
    getCurrentPositionAsync: async () => ({
      coords: { ...host.site.position, accuracy: 4.7 },
      // iOS gives fractions of a millisecond.
      timestamp: Date.now() + 0.25,
    }),
  },
  ExpoLocalization: { getLocales: () => [{ languageTag: system.languageTag }] },
  ExponentConstants: { executionEnvironment: 'bare', manifest: appConfig },
  ExpoGo: null,
  ExpoDevice: { modelName: 'Site phone' },
  ExpoSharing: { shareAsync: system.share },
  ExpoBackgroundTask: {
    getStatusAsync: async () => 2,
    registerTaskAsync: async (name, options) => void system.tasks.set(name, options),
  },
  ExpoTaskManager: {
    EVENT_NAME: 'TaskManager.executeTask',
    isTaskRegisteredAsync: async (name) => system.tasks.has(name),
    notifyTaskFinishedAsync: system.taskFinished,
  },
};

/** `answer` calls back later, unless the app has been killed by then. */
export function createCoreModules(emit, answer) {
  let colorScheme = 'light';
  return {
    Networking: createNetworking(emit),
    RNCNetInfo: { configure() {}, getCurrentState: async () => networkState() },
    RNCAsyncStorage: {
      getAllKeys: (done) => answer(() => done(null, [...system.rows.keys()])),
      multiGet: (keys, done) =>
        answer(() =>
          done(
            null,
            keys.map((key) => [key, system.rows.get(key) ?? null]),
          ),
        ),
      multiSet: (rows, done) => answer(() => done(rows.forEach((row) => system.rows.set(...row)))),
      multiRemove: (keys, done) =>
        answer(() => done(keys.forEach((key) => system.rows.delete(key)))),
    },
    SourceCode: { getConstants: () => ({ scriptURL: 'file:///main.jsbundle' }) },
    RNCWebViewModule: {},
    FileReaderModule: {},
    AppState: { getConstants: () => ({ initialAppState: 'active' }), getCurrentAppState() {} },
    Appearance: {
      getColorScheme: () => colorScheme,
      setColorScheme(chosen) {
        colorScheme = chosen === 'unspecified' ? 'light' : chosen;
        answer(() => emit('appearanceChanged', { colorScheme }));
      },
    },
  };
}
