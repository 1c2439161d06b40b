import {Linking, Platform} from 'react-native';

import {nativeLinks} from './nativeLinks';

const DESTINATION = {lat: 50.85, lng: 4.35};
const openUrl = jest.mocked(Linking.openURL).mockResolvedValue(undefined);

it.each([
  ['ios', 'walking', 'https://maps.apple.com/?daddr=50.85,4.35&dirflg=w'],
  ['ios', 'driving', 'https://maps.apple.com/?daddr=50.85,4.35&dirflg=d'],
  ['android', 'walking', 'google.navigation:q=50.85,4.35&mode=w'],
  ['android', 'driving', 'google.navigation:q=50.85,4.35&mode=d'],
] as const)(
  'opens %s directions for %s',
  async (platform, travelMode, expectedUrl) => {
    jest.replaceProperty(Platform, 'OS', platform);
    await nativeLinks.openDirections(DESTINATION, travelMode);

    expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
  },
);

it('opens a geo URL on Android when no app navigates', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  openUrl.mockRejectedValueOnce(new Error('no activity found'));
  await nativeLinks.openDirections(DESTINATION, 'walking');

  expect(openUrl).toHaveBeenLastCalledWith('geo:50.85,4.35?q=50.85,4.35');
});

it('returns the deep link of a cold start', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue('rolvia://path?a=1');

  expect(await nativeLinks.getLaunchUrl()).toBe('rolvia://path?a=1');
});

it('passes the deep link of a warm start to the listener', () => {
  const listener = jest.fn();
  nativeLinks.addUrlListener(listener);

  jest
    .mocked(Linking.addEventListener)
    .mock.lastCall?.[1]({url: 'rolvia://path?a=1'});

  expect(listener).toHaveBeenCalledWith('rolvia://path?a=1');
});
