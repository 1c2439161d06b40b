import {Platform} from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';

import {nativePermissions} from './nativePermissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const {ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION} = PERMISSIONS.ANDROID;

it.each([
  ['ios', 'location', [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]],
  ['ios', 'camera', [PERMISSIONS.IOS.CAMERA]],
  ['android', 'location', [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]],
  ['android', 'camera', [PERMISSIONS.ANDROID.CAMERA]],
] as const)(
  'requests the %s permissions for %s',
  async (platform, name, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    await nativePermissions.requestPermission(name);

    expect(requestMultiple).toHaveBeenLastCalledWith(expected);
  },
);

it.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('maps the native status %s to %s', async (nativeStatus, expected) => {
  (checkMultiple as jest.Mock).mockResolvedValueOnce({
    [PERMISSIONS.IOS.CAMERA]: nativeStatus,
  });

  expect(await nativePermissions.checkPermission('camera')).toBe(expected);
});

it('accepts a coarse location alone', async () => {
  (requestMultiple as jest.Mock).mockResolvedValueOnce({
    [ACCESS_FINE_LOCATION]: 'denied',
    [ACCESS_COARSE_LOCATION]: 'granted',
  });

  expect(await nativePermissions.requestPermission('location')).toBe('granted');
});
