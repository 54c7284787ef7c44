// Stands in for React Native's runtime and the native modules that it provides.
import { nativeDom } from "./fabric";
import { queueJob } from "./timers";
import { withIgnoredCalls } from "./withIgnoredCalls";

const WINDOW = { width: 390, height: 844, scale: 1, fontScale: 1, densityDpi: 160 };
// The app logs a fault of the device as a warning.
const WARNING_LOG_LEVEL = 2;

const storedValues = new Map(Object.entries(globalThis.STORED_VALUES ?? {}));
const withConstants = (constants = {}) => ({ getConstants: () => constants });

const MODULES = {
  PlatformConstants: withConstants({
    Version: 36,
    reactNativeVersion: { major: 0, minor: 86, patch: 3 },
  }),
  DeviceInfo: withConstants({
    Dimensions: { windowPhysicalPixels: WINDOW, screenPhysicalPixels: WINDOW },
  }),
  RNCSafeAreaContext: withConstants({
    initialWindowMetrics: {
      frame: { x: 0, y: 0, ...WINDOW },
      insets: { top: 24, bottom: 24, left: 0, right: 0 },
    },
  }),
  SourceCode: withConstants({ scriptURL: "assets://index.android.bundle" }),
  AppState: withConstants({ initialAppState: "active" }),
  StatusBarManager: withConstants({ HEIGHT: 24 }),
  KeyboardController: withConstants(),
  // Every flag keeps its default.
  NativeReactNativeFeatureFlagsCxx: new Proxy({}, { has: () => true, get: () => () => undefined }),
  NativeDOMCxx: nativeDom,
  Appearance: { getColorScheme: () => "light" },
  NativeMicrotasksCxx: { queueMicrotask: queueJob },
  RNCAsyncStorage: {
    multiGet: (keys, callback) =>
      callback(
        null,
        keys.map((key) => [key, storedValues.get(key) ?? null]),
      ),
    multiSet: (entries, callback) => {
      entries.forEach(([key, value]) => storedValues.set(key, value));
      callback();
    },
    multiRemove: (keys, callback) => {
      keys.forEach((key) => storedValues.delete(key));
      callback();
    },
  },
};

// The app needs these to exist, but reads nothing from them.
const SILENT_MODULES = [
  "AccessibilityInfo",
  "DeviceEventManager",
  "ExceptionsManager",
  "ImageLoader",
  "IntentAndroid",
  "NativeAnimatedModule",
  "NativeAnimatedTurboModule",
  "ReanimatedModule",
  "RNGestureHandlerModule",
  "RNSModule",
  "RNViewShot",
  "StatusBarManagerCompat",
  "WorkletsModule",
];

Object.assign(globalThis, {
  RN$Bridgeless: true,
  RN$registerCallableModule: () => undefined,
  RN$LegacyInterop_UIManager_getConstants: () => ({}),
  RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
  RN$handleException: (error) => {
    print(error?.stack ?? error);
    return true;
  },
  nativeLoggingHook: (message, level) => level >= WARNING_LOG_LEVEL && print(message),
  nativePerformanceNow: Date.now,
  __nativeComponentRegistry__hasComponent: () => true,
  __turboModuleProxy: (name) =>
    name in MODULES || SILENT_MODULES.includes(name) ? withIgnoredCalls(MODULES[name]) : null,
  nativeModuleProxy: {},
  // Worklets do not run, so a shared value is never dirty and keeps its initial value.
  __workletsModuleProxy: withIgnoredCalls(
    { synchronizableGetBlocking: () => false, synchronizableGetDirty: () => false },
    () => ({}),
  ),
  __reanimatedModuleProxy: withIgnoredCalls(
    { getStaticFeatureFlag: (name) => name === "USE_SYNCHRONIZABLE_FOR_MUTABLES" },
    () => undefined,
  ),
});

globalThis.HermesInternal.enablePromiseRejectionTracker({
  allRejections: true,
  onUnhandled: (_id, error) => print(`Unhandled rejection: ${error?.stack ?? error}`),
});
