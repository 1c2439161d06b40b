import {AccessibilityInfo} from 'react-native';

/** Lists the messages that useAnnouncement sent since the mocks were last cleared. */
export function listAnnouncements(): string[] {
  return jest
    .mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
    .mock.calls.map(([message]) => message.replaceAll('\u00a0', ' '));
}
