const SENTINEL = 'SENTINEL';

// Only the native module and its base package are replaced, so the library's own global handler runs.
const mockNativeModule = {
  isCrashlyticsCollectionEnabled: true,
  isErrorGenerationOnJSCrashEnabled: true,
  isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
  deleteUnsentReports: jest.fn(),
  logPromise: jest.fn(),
  recordErrorPromise: jest.fn(),
  setAttribute: jest.fn(),
  setCrashlyticsCollectionEnabled: jest.fn(),
};

jest.mock('@react-native-firebase/app', () => ({}));
jest.mock('@react-native-firebase/app/dist/module/common', () => ({
  isBoolean: (value: unknown) => typeof value === 'boolean',
  isError: (value: unknown) => value instanceof Error,
  once: (callback: unknown) => callback,
}));
jest.mock('@react-native-firebase/app/dist/module/internal', () => ({
  FirebaseModule: class {
    native = mockNativeModule;
  },
  getOrCreateModularInstance: (ModuleClass: new () => object) => new ModuleClass(),
}));

const THROWN_VALUES: [string, unknown][] = [
  ['message', new TypeError(SENTINEL)],
  ['message that resembles a stack frame', new Error(`Unexpected token\n    at ${SENTINEL} (home:10:30)`)],
  ['message that was later replaced', Object.assign(new Error(`a\n${SENTINEL}`), { message: 'Replaced' })],
  ['cause', new Error('Wrapper', { cause: new Error(SENTINEL) })],
  ['property', Object.assign(new Error('Request failed'), { config: { data: SENTINEL } })],
  ['name', Object.assign(new Error(), { name: SENTINEL })],
  ['thrown string', SENTINEL],
];

function startReporter() {
  jest.resetModules();
  jest.clearAllMocks();
  let globalHandler: (error: unknown, isFatal: boolean) => void;
  const defaultHandlerCall = new Promise<Error>((resolve) => {
    globalHandler = (error) => resolve(error as Error);
  });
  Object.assign(globalThis, {
    ErrorUtils: {
      getGlobalHandler: () => globalHandler,
      setGlobalHandler: (handler: typeof globalHandler) => (globalHandler = handler),
    },
  });
  const reporter = jest.requireActual('./crash-reporter.service').createCrashReporter();

  /** Resolves to the error that reaches React Native's default handler. */
  function throwUncaught(thrown: unknown) {
    globalHandler(thrown, true);
    return defaultHandlerCall;
  }
  return { reporter, throwUncaught };
}

function readReports() {
  return JSON.stringify([
    mockNativeModule.recordErrorPromise.mock.calls,
    mockNativeModule.logPromise.mock.calls,
  ]);
}

it.each(THROWN_VALUES)('omits the %s of an uncaught error from both handlers', async (_name, thrown) => {
  const forwardedError = await startReporter().throwUncaught(thrown);

  expect(mockNativeModule.recordErrorPromise).toHaveBeenCalledTimes(1);
  expect(readReports()).not.toContain(SENTINEL);
  expect(JSON.stringify(Object.getOwnPropertyDescriptors(forwardedError))).not.toContain(SENTINEL);
});

it('reports the type and stack of a caught error, without its message', async () => {
  const { reporter } = startReporter();
  const report = new Promise((resolve) =>
    mockNativeModule.recordErrorPromise.mockImplementationOnce(resolve),
  );
  const stack = `RangeError: ${SENTINEL}\n    at saveCheckIn (address at index.android.bundle:1:2345)`;

  reporter.reportError(Object.assign(new RangeError(SENTINEL), { stack }));

  expect(await report).toMatchObject({ message: 'RangeError', frames: [{ fn: 'saveCheckIn', col: 2345 }] });
  expect(readReports()).not.toContain(SENTINEL);
});

it('reports nothing from the moment that it is disabled', async () => {
  const { reporter, throwUncaught } = startReporter();
  await reporter.setEnabled(false);

  reporter.reportError(new Error());
  await throwUncaught(new Error());

  expect(mockNativeModule.recordErrorPromise).not.toHaveBeenCalled();
});

it('discards the crashes that were stored before consent', async () => {
  const { reporter } = startReporter();
  await reporter.setEnabled(false);

  await reporter.setEnabled(true);

  expect(mockNativeModule.deleteUnsentReports).toHaveBeenCalledTimes(1);
});

it('keeps the previous run’s crash when consent is unchanged', async () => {
  await startReporter().reporter.setEnabled(true);

  expect(mockNativeModule.deleteUnsentReports).not.toHaveBeenCalled();
});
