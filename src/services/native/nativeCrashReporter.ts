import type {CrashReporter} from '../types';

type CrashlyticsModule = typeof import('@react-native-firebase/crashlytics');

/**
 * Installs the Crashlytics handlers for uncaught errors. In a build without
 * the Firebase configuration file, it returns a reporter that drops reports.
 *
 * Call it while index.js is evaluated: at any later time, Metro reports a
 * failing require as a fatal error instead of throwing it.
 */
export function createNativeCrashReporter(): CrashReporter {
  try {
    const {
      getCrashlytics,
      recordError,
    }: CrashlyticsModule = require('@react-native-firebase/crashlytics');
    const crashlytics = getCrashlytics();
    return {recordError: error => recordError(crashlytics, error)};
  } catch {
    return {recordError: () => {}};
  }
}
