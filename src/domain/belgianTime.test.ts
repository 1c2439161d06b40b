import dayjs from 'dayjs';
import * as fc from 'fast-check';

import {convertToBelgianTime} from './belgianTime';

it.each([
  ['2027-01-08T23:30:00Z', '2027-01-09 00:30'],
  ['2027-07-01T10:00:00Z', '2027-07-01 12:00'],
  ['2027-03-28T01:00:00Z', '2027-03-28 03:00'],
  ['2027-10-31T01:00:00Z', '2027-10-31 02:00'],
])('converts %s to %s', (instant, expected) => {
  expect(
    dayjs(convertToBelgianTime(new Date(instant))).format('YYYY-MM-DD HH:mm'),
  ).toBe(expected);
});

it("agrees with Node's time zone database", async () => {
  // The Swedish short format is YYYY-MM-DD HH:mm.
  const referenceFormat = new Intl.DateTimeFormat('sv', {
    timeZone: 'Europe/Brussels',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  await fc.assert(
    fc.property(
      fc.integer({min: Date.UTC(2020, 0), max: Date.UTC(2037, 0)}),
      timeMs => {
        expect(
          dayjs(convertToBelgianTime(new Date(timeMs))).format(
            'YYYY-MM-DD HH:mm',
          ),
        ).toBe(referenceFormat.format(timeMs));
      },
    ),
    {seed: 1, numRuns: 1000},
  );
});
