import {createNativeCrashReporter} from './nativeCrashReporter';

const MODULE_NAME = '@react-native-firebase/crashlytics';
const error = new Error('invalid width 82');
const redactedError = new Error('invalid width <redacted>');

function throwMissingConfiguration() {
  throw new Error("No Firebase App '[DEFAULT]' has been created");
}

beforeEach(() => jest.resetModules());

it('records a redacted error in Crashlytics', () => {
  const recordError = jest.fn();
  jest.doMock(MODULE_NAME, () => ({
    getCrashlytics: () => 'instance',
    recordError,
  }));
  createNativeCrashReporter().recordError(error);

  expect(recordError).toHaveBeenCalledWith('instance', redactedError);
});

it('redacts an uncaught error before the Crashlytics handler gets it', () => {
  const crashlyticsHandler = jest.fn();
  jest.doMock(MODULE_NAME, () => ({
    getCrashlytics() {
      ErrorUtils.setGlobalHandler(crashlyticsHandler);
      return {isCrashlyticsCollectionEnabled: true};
    },
  }));
  createNativeCrashReporter();

  ErrorUtils.getGlobalHandler()(error, true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(redactedError, true);
});

it('drops a report when Firebase has no default app', () => {
  const recordError = jest.fn();
  jest.doMock(MODULE_NAME, () => ({
    getCrashlytics: throwMissingConfiguration,
    recordError,
  }));
  createNativeCrashReporter().recordError(error);

  expect(recordError).not.toHaveBeenCalled();
});

it('drops a report when the native module is not linked', () => {
  jest.doMock(MODULE_NAME, throwMissingConfiguration);

  expect(() => createNativeCrashReporter().recordError(error)).not.toThrow();
});
