import type * as Crashlytics from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';
import { anonymize } from './anonymize';

interface RejectionTracking {
  allRejections: boolean;
  onUnhandled: (id: number, reason: unknown) => void;
}

declare const HermesInternal: { enablePromiseRejectionTracker: (tracking: RejectionTracking) => void };

let record: ((error: Error) => void) | undefined;

/** Call once, before the rest of the app loads. Does nothing in a build without Firebase's configuration. */
export function startCrashReports(): void {
  if (!Constants.expoConfig?.extra?.crashReports) return;
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import throws where Firebase is not linked.
    const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics') as typeof Crashlytics;
    const crashlytics = getCrashlytics();
    record = (error) => recordError(crashlytics, error);

    // Crashlytics has just installed its handler, which sends an error as it is and then ends the app.
    const crashWith = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      if (!isFatal) return reportError(error);
      showToDeveloper(error);
      crashWith(anonymize(error), isFatal);
    });

    // Crashlytics watches only a Promise polyfill, which Hermes does not use.
    HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_id, reason) => reportError(reason),
    });
  } catch (error) {
    showToDeveloper(error);
  }
}

/** Logs a caught error that nobody expected. Never throws. */
export function reportError(error: unknown): void {
  showToDeveloper(error);
  record?.(anonymize(error));
}

function showToDeveloper(error: unknown): void {
  if (__DEV__) console.warn(error);
}
