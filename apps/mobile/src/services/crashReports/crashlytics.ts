import type * as Crashlytics from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';
import { anonymize } from './anonymize';

let record: ((error: Error) => void) | undefined;

/** Call once, before anything renders. Does nothing in a build without Firebase's configuration. */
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
