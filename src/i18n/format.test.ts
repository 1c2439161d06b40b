import {createTestI18n} from '@test/createTestI18n';

import {formatDateTime, formatDistance, formatDuration} from './format';

const t = createTestI18n().getFixedT('en', 'profile');

it.each([
  [0, '0 m'],
  [8.4, '8 m'],
  [124, '120 m'],
  [996, '1 km'],
  [1240, '1.2 km'],
  [14_400, '14 km'],
])('formats %d m as %s', (distanceM, expected) => {
  expect(formatDistance(distanceM, t)).toBe(expected);
});

it.each([
  [5, '1 min'],
  [660, '11 min'],
  [3590, '1 h'],
  [3900, '1 h 5 min'],
])('formats %d s as %s', (durationS, expected) => {
  expect(formatDuration(durationS, t)).toBe(expected);
});

it.each([
  ['2027-01-08T08:15', 'today at 08:15'],
  ['2027-01-07T23:59', 'yesterday at 23:59'],
  ['2027-01-04T12:00', '4 Jan at 12:00'],
  ['2026-12-31T12:00', '31 Dec 2026 at 12:00'],
])('formats %s as %s on 8 January 2027', (date, expected) => {
  jest.useFakeTimers({now: new Date('2027-01-08T10:00')});

  expect(formatDateTime(date, t)).toBe(expected);
});

it.each(['nl', 'fr', 'de'] as const)('uses a decimal comma in %s', language => {
  expect(formatDistance(1240, createTestI18n(language).t)).toBe('1,2 km');
});

it.each([
  ['nl', 'op 4 mei 2020 om 17:05'],
  ['fr', 'le 4 mai 2020 à 17:05'],
  ['de', 'am 4. Mai 2020 um 17:05'],
] as const)('formats a date in %s as %s', (language, expected) => {
  expect(formatDateTime('2020-05-04T17:05', createTestI18n(language).t)).toBe(
    expected,
  );
});
