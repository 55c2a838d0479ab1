import { Refusal } from '@earmark/contract';
import fc from 'fast-check';
import { anonymize } from '../src/services/crashReports/anonymize';

const privateText = 'No audio for "Why bread goes stale" at https://news.example/bread?id=7 for listener@example.com';

function launch({ configured = true, linked = true, entry = '../src/services/crashReports/start' } = {}) {
  const firebase = { loaded: false, recorded: [], crashes: [] };
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { crashReports: configured } } }));
  jest.doMock('@react-native-firebase/crashlytics', () => {
    firebase.loaded = true;
    if (!linked) throw new Error('The native module was not found');
    return {
      getCrashlytics: () => ErrorUtils.setGlobalHandler((error) => firebase.crashes.push(error)),
      recordError: (_, error) => firebase.recorded.push(error),
    };
  });
  global.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
  require(entry);
  const { reportError } = require('../src/services/crashReports');
  return { firebase, reportError };
}

describe('crash reports', () => {
  const handler = ErrorUtils.getGlobalHandler();
  beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation());
  afterEach(() => ErrorUtils.setGlobalHandler(handler));

  test('log a caught error by its kind and place', () => {
    const { firebase, reportError } = launch();
    reportError(new TypeError(privateText));
    const [report] = firebase.recorded;
    expect(report.message).toBe('TypeError');
    expect(report.stack).toContain('crashReports.test.ts');
    expect(report.stack).not.toMatch(/bread|listener@/);
  });

  test('log an uncaught error as a crash, without its message', () => {
    const { firebase } = launch();
    ErrorUtils.getGlobalHandler()(new RangeError(privateText), true);
    expect(firebase.crashes).toEqual([new Error('RangeError')]);
    expect(firebase.crashes[0].stack).not.toMatch(/bread|listener@/);
  });

  test('do not end the app over an error that it can survive', () => {
    const { firebase } = launch();
    ErrorUtils.getGlobalHandler()(new RangeError(privateText), false);
    expect(firebase).toMatchObject({ crashes: [], recorded: [new Error('RangeError')] });
  });

  test('log a rejection that nothing handled', () => {
    const { firebase } = launch();
    const [{ onUnhandled }] = HermesInternal.enablePromiseRejectionTracker.mock.lastCall;
    onUnhandled(1, new RangeError(privateText));
    expect(firebase).toMatchObject({ crashes: [], recorded: [new Error('RangeError')] });
  });

  test("log an error that is caught while the app's modules load", () => {
    jest.doMock('../App', () => {
      require('../src/services/crashReports').reportError(new RangeError(privateText));
      return { App: () => null };
    });
    expect(launch({ entry: '../index' }).firebase.recorded).toEqual([new Error('RangeError')]);
  });

  test('leave Firebase unloaded in a build without its configuration', () => {
    const { firebase, reportError } = launch({ configured: false });
    reportError(new Error(privateText));
    expect(firebase.loaded).toBe(false);
  });

  test('are dropped when Firebase fails to start', () => {
    const { firebase, reportError } = launch({ linked: false });
    reportError(new Error(privateText));
    expect(firebase).toEqual({ loaded: true, recorded: [], crashes: [] });
  });
});

describe('an anonymized error', () => {
  test('keeps a code, and drops the cause', () => {
    const report = anonymize(new Refusal('SERVER_ERROR', { cause: new Error(privateText) }));
    expect(report.message).toBe('Refusal SERVER_ERROR');
    expect(report.cause).toBeUndefined();
  });

  test('drops a name or code that is really text', () => {
    expect(anonymize(Object.assign(new Error(), { name: privateText, code: 'listener@example.com' })).message).toBe('');
  });

  test('names only the type of a thrown value', () => {
    expect(anonymize(privateText).message).toBe('Thrown string');
  });

  test('is the same whatever the message said, even if it looked like a stack', () => {
    const line = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.emailAddress(),
      fc.webUrl().map((url) => `    at ${url}:1:2`),
    );
    const property = fc.property(fc.array(line), (lines) => {
      const [report, plain] = [lines.join('\n'), 'plain'].map((message) => anonymize(new Error(message)));
      expect([report.message, report.stack]).toEqual([plain.message, plain.stack]);
    });
    fc.assert(property, { seed: 7 });
  });
});
