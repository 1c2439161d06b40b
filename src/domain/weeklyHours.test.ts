import * as fc from 'fast-check';
import OpeningHours from 'opening_hours';

import {parseTime, parseWeeklyHours, serializeWeeklyHours} from './weeklyHours';

function listOpenIntervals(text: string) {
  return new OpeningHours(text).getOpenIntervals(
    new Date('2027-02-01T00:00'),
    new Date('2027-02-08T00:00'),
  );
}

it.each([
  ['9', '09:00'],
  ['18', '18:00'],
  ['930', '09:30'],
  ['1230', '12:30'],
  ['9:30', '09:30'],
  [' 9.30 ', '09:30'],
  ['9,30', '09:30'],
  ['9h30', '09:30'],
  ['9u', '09:00'],
  ['24:00', '00:00'],
  ['', null],
  ['25', null],
  ['24:01', null],
  ['9:60', null],
  ['9:5', null],
  ['6 pm', null],
])('parses the time %j as %j', (text, expected) => {
  expect(parseTime(text)).toBe(expected);
});

it('serialises a lunch break and a midnight close', () => {
  const periods = [
    {weekdays: [0, 1, 2, 4], opens: '13', closes: '18'},
    {weekdays: [0, 1, 2, 4], opens: '9', closes: '12'},
    {weekdays: [5], opens: '18', closes: '0'},
  ];

  expect(serializeWeeklyHours({mode: 'weekly', periods})).toBe(
    'Mo-We,Fr 09:00-12:00,13:00-18:00; Sa 18:00-24:00',
  );
});

it.each([null, '24/7', 'Fr-Sa 18:00-02:00', 'Mo 00:00-24:00'])(
  'round-trips %j',
  text => {
    expect(serializeWeeklyHours(parseWeeklyHours(text))).toBe(text);
  },
);

it.each([
  'Mo-Fr 09:00-18:00; PH off',
  'Apr-Oct 10:00-18:00',
  'Mo 09:00-12:00, Tu 10:00-11:00',
  'Fr 18:00+',
  '"by appointment"',
  'off',
])('parses %j as unsupported', text => {
  expect(parseWeeklyHours(text).mode).toBe('unsupported');
});

it('keeps the meaning that the opening_hours library gives to parsed rules', async () => {
  const day = fc.constantFrom('Mo', 'Tu-Th', 'Fr-Mo', 'We,Su', 'Mo-Su');
  const times = fc.constantFrom(
    '09:00-18:00',
    '09:00-12:00,13:00-18:00',
    '20:00-24:00',
    'off',
  );
  const rules = fc.array(fc.tuple(day, times), {maxLength: 4});

  await fc.assert(
    fc.property(rules, ruleParts => {
      const text = [
        ...ruleParts.map(parts => parts.join(' ')),
        'Sa 10:00-11:00',
      ].join('; ');
      const rewrittenText = String(
        serializeWeeklyHours(parseWeeklyHours(text)),
      );

      expect(listOpenIntervals(rewrittenText)).toEqual(listOpenIntervals(text));
    }),
    {seed: 1},
  );
});
