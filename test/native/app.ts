import { becomeHermes } from './runtime/hermes';
import { createCoreModules, expoModules } from './system/modules';

// The presets replace these, though they are JavaScript.
const NOT_NATIVE = [
  'expo-file-system/legacy',
  'expo/src/winter/FormData',
  'react-native/Libraries/AppState/AppState',
  'react-native/Libraries/Utilities/useColorScheme',
];

// Nothing is laid out here, and a list with no size shows no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

const LISTENED_TO = { addListener: () => ({ remove() {} }), removeListeners() {} };
const nodeTimers = { setTimeout, setInterval, setImmediate };

/** Loads index.ts as a new process would, with no screens yet. */
function startProcess() {
  let alive = true;
  const timers = [];
  for (const [name, start] of Object.entries(nodeTimers)) {
    globalThis[name] = (callback, ...rest) => {
      const timer = start((...args) => alive && callback(...args), ...rest);
      timers.push(timer);
      return timer;
    };
  }

  delete globalThis.__css_interop;
  // A reset reads every global, and the lazy ones among them load modules again.
  jest.resetModules().resetModules();
  for (const name of NOT_NATIVE) jest.dontMock(name);
  const load = jest.requireActual;
  const { AppRegistry, DeviceEventEmitter, NativeModules } = load('react-native');
  const emit = (event: string, details?: unknown) =>
    alive && DeviceEventEmitter.emit(event, details);
  const answer = (reply) => void nodeTimers.setImmediate(() => alive && reply());
  for (const [name, module] of Object.entries(createCoreModules(emit, answer)))
    Object.defineProperty(NativeModules, name, {
      configurable: true,
      value: { ...LISTENED_TO, ...module },
    });

  const core = jest.requireMock('expo-modules-core');
  for (const finder of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const findInPreset = core[finder];
    core[finder] = (name) =>
      name in expoModules
        ? expoModules[name] && { ...LISTENED_TO, ...expoModules[name] }
        : findInPreset(name);
  }

  const testing = load('@testing-library/react-native/pure');
  // A wait may include compiling the screen that it waits for.
  testing.configure({ asyncUtilTimeout: 120_000 });
  // The app changes of its own accord, as it does on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  becomeHermes();
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  load('../../index');
  const [, getRoot] = register.mock.calls.findLast(([name]) => name === 'main');

  return {
    testing,
    emit,
    mountScreens: () => testing.render(load('react')['createElement'](getRoot())),
    unmountScreens: () => testing.screen.unmount(),
    kill() {
      alive = false;
      timers.forEach(clearTimeout);
    },
  };
}

export let app: ReturnType<typeof startProcess>;

export function launchWithoutScreens() {
  app?.kill();
  app = startProcess();
}

export function launch() {
  launchWithoutScreens();
  app.mountScreens();
}

const complaints = [];
for (const level of ['error', 'warn']) {
  jest.spyOn(console, level).mockImplementation((...details) => {
    if (!/\bact\(/.test(details[0])) complaints.push(details);
  });
}
afterEach(() => expect(complaints.splice(0)).toEqual([]));
afterAll(() => app?.kill());
