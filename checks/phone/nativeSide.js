/**
 * Stands in for all native code under the real bundle. This file is not compiled, so it keeps to
 * what Hermes 0.12 reads: no classes, no async arrows, and no closures over a loop's variable.
 *
 * A library needs an entry in MODULES or HYBRID_OBJECTS only if the app waits for its answer.
 */
(function () {
  /** Takes any call or question, and as a promise never settles. */
  const fake = (known = {}) =>
    new Proxy(function () {}, {
      get: (_, name) => {
        if (name === Symbol.toPrimitive) {
          return () => 0;
        }
        return name in known || typeof name === 'symbol'
          ? known[name]
          : (known[name] = fake());
      },
      set: (_, name, value) => Reflect.set(known, name, value),
      apply: () => fake(),
      construct: () => fake(),
    });

  const constants = values => ({ getConstants: () => values });
  const nothing = () => undefined;
  const SCREEN = {
    x: 0,
    y: 0,
    width: 390,
    height: 844,
    scale: 3,
    fontScale: 1,
  };
  const INSETS = { top: 47, right: 0, bottom: 34, left: 0, ime: 0 };

  const MODULES = {
    AppState: constants({ initialAppState: 'active' }),
    DeviceInfo: constants({ Dimensions: { window: SCREEN, screen: SCREEN } }),
    I18nManager: constants({ isRTL: false }),
    IntentAndroid: { getInitialURL: () => Promise.resolve(null) },
    LinkingManager: { getInitialURL: () => Promise.resolve(null) },
    NativeMicrotasksCxx: {
      queueMicrotask: task => Promise.resolve().then(task),
    },
    NativePerformanceCxx: { now: Date.now },
    NativeReactNativeFeatureFlagsCxx: new Proxy(
      {},
      { has: () => true, get: () => nothing },
    ),
    NitroModules: {
      install: () => {
        globalThis.NitroModulesProxy = fake({
          createHybridObject: name => fake(HYBRID_OBJECTS[name]),
        });
      },
    },
    PlatformConstants: constants({
      Version: 36,
      osVersion: '18.0',
      reactNativeVersion: {},
    }),
    RNCConfigModule: { getConfig: () => ({ config: {} }) },
    RNCSafeAreaContext: constants({
      initialWindowMetrics: { frame: SCREEN, insets: INSETS },
    }),
    RNLocalize: {
      getLocales: () => [{ languageCode: 'en', languageTag: 'en-US' }],
      getNumberFormatSettings: () => ({ decimalSeparator: '.' }),
      getTimeZone: () => 'UTC',
    },
    SourceCode: constants({ scriptURL: 'file:///app/' }),
  };

  let theme;
  const runtime = { insets: INSETS, screen: SCREEN, fontScale: 1 };
  const stored = new Map();

  const HYBRID_OBJECTS = {
    MMKVFactory: {
      createMMKV: () =>
        fake({
          getString: key => stored.get(key),
          contains: key => stored.has(key),
          getAllKeys: () => Array.from(stored.keys()),
          set: (key, value) => stored.set(key, value),
          remove: key => stored.delete(key),
        }),
    },
    UnistylesRuntime: { getTheme: () => theme, miniRuntime: runtime },
    UnistylesShadowRegistry: { getScopedTheme: nothing },
    UnistylesStyleSheet: {
      configure: config => (theme = config.themes.light),
      create: styles =>
        typeof styles === 'function' ? styles(theme, runtime) : styles,
    },
  };

  // Fabric's tree of views.
  let mounted = [];
  const copy = (view, children, props) =>
    Object.assign({}, view, {
      children,
      props: Object.assign({}, view.props, props),
    });
  const fabric = {
    createNode: (tag, type, _root, props, fiber) => ({
      tag,
      type,
      props,
      children: [],
      fiber,
    }),
    cloneNodeWithNewChildren: view => copy(view, []),
    cloneNodeWithNewProps: (view, props) => copy(view, view.children, props),
    cloneNodeWithNewChildrenAndProps: (view, props) => copy(view, [], props),
    appendChild: (view, child) => view.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (views, view) => views.push(view),
    completeRoot: (_root, views) => (mounted = views),
    measureLayout: (_view, _parent, _fail, answer) =>
      answer(0, 0, SCREEN.width, 60),
    unstable_getCurrentEventPriority: nothing,
  };

  // Timers wait for `runTimers`, so that a run takes the same course on any machine.
  const afterPromises = setTimeout;
  const timers = new Map();
  let now = 0;
  let lastId = 0;
  const addTimer = (task, delay, ...args) => {
    timers.set((lastId += 1), {
      at: now + Math.max(delay || 0, 1),
      run: () => task(...args),
    });
    return lastId;
  };
  const removeTimer = id => timers.delete(id);
  const runTimers = duration =>
    new Promise(resolve => {
      const end = now + duration;
      const next = () => {
        const due = Array.from(timers).sort((a, b) => a[1].at - b[1].at)[0];
        if (!due || due[1].at > end) {
          now = end;
          return resolve();
        }
        now = due[1].at;
        timers.delete(due[0]);
        afterPromises(next);
        try {
          due[1].run();
        } catch (error) {
          console.error(error);
        }
      };
      afterPromises(next);
    });

  Object.assign(globalThis, {
    RN$Bridgeless: true,
    RN$registerCallableModule: nothing,
    __nativeComponentRegistry__hasComponent: () => true,
    __turboModuleProxy: name => fake(MODULES[name]),
    nativeModuleProxy: new Proxy(
      {},
      { get: (_, name) => globalThis.__turboModuleProxy(name) },
    ),
    nativeFabricUIManager: fake(fabric),
    __workletsModuleProxy: fake(),
    __reanimatedModuleProxy: fake(),
    SkiaApi: fake(),
    SkiaViewApi: fake(),
    crypto: {
      getRandomValues: bytes => {
        bytes.set(bytes.map(() => Math.random() * 256));
        return bytes;
      },
    },
    setTimeout: addTimer,
    setInterval: nothing,
    requestAnimationFrame: task => addTimer(task, 16, Date.now()),
    requestIdleCallback: task => addTimer(task, 1, { timeRemaining: () => 50 }),
    clearTimeout: removeTimer,
    clearInterval: nothing,
    cancelAnimationFrame: removeTimer,
    cancelIdleCallback: removeTimer,
    runTimers,
    storedValues: () => Array.from(stored.values()),
    mountedViews: () => mounted,
  });
})();
