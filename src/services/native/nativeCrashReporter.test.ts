import {createNativeCrashReporter} from './nativeCrashReporter';

const MODULE_NAME = '@react-native-firebase/crashlytics';
const error = new Error('render failed');

function throwMissingConfiguration() {
  throw new Error("No Firebase App '[DEFAULT]' has been created");
}

beforeEach(() => jest.resetModules());

it('records an error in Crashlytics', () => {
  const recordError = jest.fn();
  jest.doMock(MODULE_NAME, () => ({
    getCrashlytics: () => 'instance',
    recordError,
  }));
  createNativeCrashReporter().recordError(error);

  expect(recordError).toHaveBeenCalledWith('instance', error);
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
