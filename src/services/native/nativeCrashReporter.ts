import type {CrashReporter} from '../types';
import {redactError} from './redactError';

type CrashlyticsModule = typeof import('@react-native-firebase/crashlytics');

/** Wraps the global handler that getCrashlytics has installed. */
function redactUncaughtErrors() {
  const reportError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    reportError(redactError(error), isFatal),
  );
}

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
    // False in a debug build, whose error overlay needs the whole message.
    if (crashlytics.isCrashlyticsCollectionEnabled) {
      redactUncaughtErrors();
    }
    return {recordError: error => recordError(crashlytics, redactError(error))};
  } catch {
    return {recordError: () => {}};
  }
}
