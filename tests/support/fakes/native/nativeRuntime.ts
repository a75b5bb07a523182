// What React Native and Expo put into a JavaScript context before the bundle runs.
import type { FakeFabric } from './FakeFabric';
import type { FakePhone } from './FakePhone';

type Members = Record<string, unknown>;

/** A native module whose unlisted functions do nothing. */
const lenient = (members: Members = {}): Members =>
  new Proxy(members, {
    get: (target, name) =>
      name in target || typeof name !== 'string' || !/^[a-z]/.test(name) || name === 'then'
        ? target[name as string]
        : () => (name.endsWith('Async') ? Promise.resolve(null) : undefined),
  });

const withConstants = (constants: Members, members: Members = {}) =>
  lenient({ ...constants, getConstants: () => constants, ...members });

/** A lookup that makes a lenient module for any name that is not listed. */
function registry(modules: Record<string, Members | null>) {
  const made = new Map<string, Members | null>();
  return new Proxy(modules, {
    get(_target, name: string) {
      if (!made.has(name)) made.set(name, modules[name] === null ? null : lenient(modules[name]));
      return made.get(name);
    },
  });
}

const ERROR_LEVEL = 3;
const SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1, densityDpi: 480 };

function reactNativeModules(phone: FakePhone) {
  const settings = new Map<string, string>();
  return registry({
    PlatformConstants: withConstants({
      Version: phone.version,
      osVersion: phone.version,
      reactNativeVersion: { major: 0, minor: 88, patch: 0 },
      interfaceIdiom: 'phone',
    }),
    DeviceInfo: withConstants({ Dimensions: { window: SCREEN, screen: SCREEN } }),
    AppState: withConstants({ initialAppState: phone.appState }),
    SourceCode: withConstants({ scriptURL: 'file:///main.jsbundle' }),
    I18nManager: withConstants({ isRTL: false }),
    StatusBarManager: withConstants({ HEIGHT: 47 }),
    RNCSafeAreaContext: withConstants({}),
    EXDevLauncher: null,
    NativeDOMCxx: { getBoundingClientRect: () => [0, 0, SCREEN.width, SCREEN.height] },
    NativeMicrotasksCxx: { queueMicrotask },
    NativePerformanceCxx: { now: () => performance.now(), timeOrigin: () => 0 },
    IntentAndroid: { getInitialURL: async () => phone.link },
    PlatformLocalStorage: null,
    RNC_AsyncSQLiteDBStorage: null,
    RNCAsyncStorage: {
      multiGet: (keys: string[], done: (error: null, pairs: unknown) => void) =>
        done(
          null,
          keys.map((key) => [key, settings.get(key) ?? null]),
        ),
      multiSet(pairs: [string, string][], done: () => void) {
        for (const [key, value] of pairs) settings.set(key, value);
        done();
      },
      multiRemove: (_keys: string[], done: () => void) => done(),
    },
  });
}

export function nativeGlobals(
  phone: FakePhone,
  fabric: FakeFabric,
  timers: Set<NodeJS.Timeout>,
  expoModules: Record<string, Members>,
  report: (error: unknown) => void,
) {
  const keep = (timer: NodeJS.Timeout) => (timers.add(timer), Number(timer));
  const later = (...call: Parameters<typeof setTimeout>) => keep(setTimeout(...call));
  class EventEmitter {
    addListener = phone.addListener;
    removeAllListeners() {}
  }
  class SharedObject extends EventEmitter {
    release() {}
  }
  return {
    RN$Bridgeless: true,
    RN$useAlwaysAvailableJSErrorHandling: true,
    RN$handleException: (error: unknown) => (report(error), true),
    RN$registerCallableModule() {},
    HermesInternal: { hasPromise: () => true },
    nativeModuleProxy: reactNativeModules(phone),
    nativeFabricUIManager: lenient(fabric.manager),
    nativeLoggingHook: (message: string, level: number) => level >= ERROR_LEVEL && report(message),
    setTimeout: later,
    setInterval: (run: () => void, delay: number) => keep(setInterval(run, delay)),
    requestAnimationFrame: (run: (time: number) => void) => later(() => run(performance.now()), 16),
    clearTimeout,
    clearInterval,
    cancelAnimationFrame: clearTimeout,
    __nativeComponentRegistry__hasComponent: () => true,
    // Animations run on a thread of their own, which is not here.
    __workletsModuleProxy: new Proxy({}, { get: () => () => lenient() }),
    __reanimatedModuleProxy: lenient(),
    expo: {
      EventEmitter,
      NativeModule: EventEmitter,
      SharedObject,
      SharedRef: SharedObject,
      getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
      modules: registry({
        ...phone.modules,
        ExpoGo: null,
        ExpoUpdates: null,
        ExpoFetchModule: { NativeResponse: SharedObject },
        FileSystem: { FileSystemFile: SharedObject, FileSystemDirectory: SharedObject },
        ExponentConstants: {
          manifest: { scheme: 'tacit', extra: { buildSettings: {} } },
          executionEnvironment: 'bare',
        },
        ExpoLocalization: {
          addListener: phone.addListener,
          getLocales: () => [{ languageTag: 'en-US', decimalSeparator: '.' }],
        },
        ExpoFontLoader: { getLoadedFonts: () => [] },
        ExpoAsset: { downloadAsync: async (url: string) => url },
        ...expoModules,
      }),
    },
  };
}
