import * as fc from 'fast-check';

import {calculateOpeningStatus, listOpeningDays} from './openingHours';

const FRIDAY_NOON = new Date(2027, 0, 8, 12);
const NATIONAL_DAY_NOON = new Date(2027, 6, 21, 12);

it.each([
  'ask at the bar',
  '"by appointment"',
  'Su,Mo off',
  'Tu-Sa',
  'sunrise-sunset',
  'Tu 16:00-20:00; SH off',
  '11:30-14:30; 17:30-22:30',
  'May-Sep 11:00-22:00',
])('returns no status and no days for %s', text => {
  expect(calculateOpeningStatus(text, FRIDAY_NOON)).toBeNull();
  expect(listOpeningDays(text, FRIDAY_NOON)).toBeNull();
});

it.each([
  'Fr 09:00-18:00 "by appointment"',
  'Fr 09:00-18:00 open "if fine weather"',
  'Fr 10:00+',
])('returns no status during the conditional interval %s', text => {
  expect(calculateOpeningStatus(text, FRIDAY_NOON)).toBeNull();
});

it('applies PH rules on a Belgian public holiday', () => {
  expect(
    calculateOpeningStatus('Mo-Su 09:00-18:00; PH off', NATIONAL_DAY_NOON),
  ).toEqual({kind: 'closed', opensAt: new Date(2027, 6, 22, 9)});
});

it('marks a public holiday when the text has no PH rule', () => {
  const days = listOpeningDays('Mo-Su 09:00-18:00', NATIONAL_DAY_NOON);

  expect(days?.filter(day => day.isPublicHoliday).map(day => day.date)).toEqual(
    [new Date(2027, 6, 21)],
  );
});

it('is open exactly between the start and end of a daily range', async () => {
  const hourArbitrary = fc.integer({min: 0, max: 23});
  await fc.assert(
    fc.property(
      hourArbitrary,
      fc.integer({min: 1, max: 23}),
      hourArbitrary,
      (startHour, hourCount, hour) => {
        const text = `${startHour}:00-${(startHour + hourCount) % 24}:00`;
        const isOpen = (hour - startHour + 24) % 24 < hourCount;

        expect(
          calculateOpeningStatus(text, new Date(2027, 0, 8, hour))?.kind,
        ).toBe(isOpen ? 'open' : 'closed');
      },
    ),
    {seed: 1},
  );
});

it('does not throw for any text', async () => {
  await fc.assert(
    fc.property(fc.string(), text => {
      expect(() => listOpeningDays(text, FRIDAY_NOON)).not.toThrow();
    }),
    {seed: 1},
  );
});

// opening_hours 3.15.0 constructs hundreds for each value, and Hermes caches none of them.
it('constructs no RegExp while parsing valid text', () => {
  const constructorSpy = jest.spyOn(globalThis, 'RegExp');

  const status = calculateOpeningStatus('Mo-Fr 09:00-18:00', FRIDAY_NOON);
  const callCount = constructorSpy.mock.calls.length;
  constructorSpy.mockRestore();

  expect({kind: status?.kind, callCount}).toEqual({kind: 'open', callCount: 0});
});
