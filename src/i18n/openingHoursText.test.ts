import {calculateOpeningStatus, listOpeningDays} from '@/domain/openingHours';

import {createI18n} from './createI18n';
import {formatOpeningInterval, formatOpeningStatus} from './openingHoursText';

const i18n = createI18n();
const FRIDAY_NOON = new Date(2027, 0, 8, 12);

it.each([
  ['Mo-Su 10:00-22:00', 'Open until 22:00'],
  ['Mo-Su 10:00-24:00', 'Open until 24:00'],
  ['Mo-Su 10:00-02:00', 'Open until 02:00'],
  ['Mo-Sa 00:00-24:00', 'Open until Saturday 24:00'],
  ['24/7', 'Always open'],
  ['Mo-Su 17:00-23:00', 'Opens at 17:00'],
  ['Mo-Su 08:00-12:00', 'Opens tomorrow at 08:00'],
  ['Mo 08:00-11:00', 'Opens Monday at 08:00'],
  ['Fr 08:00-11:00', 'Opens next Friday at 08:00'],
  ['off "Out of order"', 'Closed now'],
])('formats the status of %s on Friday at noon as "%s"', (text, expected) => {
  const status = calculateOpeningStatus(text, FRIDAY_NOON);

  expect(status && formatOpeningStatus(status, FRIDAY_NOON, i18n)).toBe(
    expected,
  );
});

it.each([
  ['Fr 12:00-14:30,18:00-22:00', ['12:00 – 14:30', '18:00 – 22:00']],
  ['Mo-Su 18:00-02:00', ['18:00 – 02:00']],
  ['Fr 18:00-02:00; Sa 10:00-01:00', ['18:00 – 02:00']],
  ['Mo-Fr 18:00-02:00; Sa off', ['18:00 – 02:00']],
  ['Fr 18:00-24:00; Sa 10:00-01:00', ['18:00 – 24:00']],
  ['Th 18:00-02:00', []],
  ['24/7', ['Open 24 hours']],
  ['Fr 18:00+', ['From 18:00']],
  ['Fr 19:00-22:30+', ['19:00 – 22:30']],
  ['Fr 09:00-12:00 "by appointment"', ['09:00 – 12:00 (by appointment)']],
  ['Fr "by appointment"; Sa 10:00-18:00', ['by appointment']],
])('formats Friday of %s as %j', (text, expected) => {
  const intervals = listOpeningDays(text, FRIDAY_NOON)?.[0]?.intervals;

  expect(
    intervals?.map(interval => formatOpeningInterval(interval, i18n)),
  ).toEqual(expected);
});
