// Converts between the editor's values and the weekly subset of OSM's opening_hours syntax.

import {z} from 'zod';

/** weekdays are 0 (Monday) to 6. opens and closes are typed text. */
const hoursPeriodSchema = z.object({
  weekdays: z.array(z.int()),
  opens: z.string(),
  closes: z.string(),
});

export const weeklyHoursSchema = z.object({
  /** `unsupported`: the stored text has rules that periods cannot hold. */
  mode: z.enum(['unknown', 'always', 'weekly', 'unsupported']),
  periods: z.array(hoursPeriodSchema),
});

type HoursPeriod = z.infer<typeof hoursPeriodSchema>;
export type WeeklyHours = z.infer<typeof weeklyHoursSchema>;

const WEEKDAY_CODES = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
export const WEEKDAYS = WEEKDAY_CODES.map((_code, index) => index);

const ALWAYS_OPEN = '24/7';
const DAY = `(?:${WEEKDAY_CODES.join('|')})`;
const DAY_RANGE = `${DAY}(?:-${DAY})?`;
const TIME = '(?:[01]\\d|2[0-3]):[0-5]\\d';
const TIME_RANGE = `${TIME}-(?:${TIME}|24:00)`;
const RULE_PATTERN = new RegExp(
  `^(?:(${DAY_RANGE}(?:, ?${DAY_RANGE})*) )?(?:off|closed|(${TIME_RANGE}(?:, ?${TIME_RANGE})*))$`,
);
const TYPED_TIME_PATTERN = /^(\d{1,2}?)\s*[:.,hu]?\s*([0-5]\d)?$/i;

/** Parses "9", "930", "9.30" or "9h30" as "HH:mm". Midnight is always "00:00". */
export function parseTime(text: string): string | null {
  const [, hours, minutes = '00'] = TYPED_TIME_PATTERN.exec(text.trim()) ?? [];
  const time = hours && `${hours.padStart(2, '0')}:${minutes}`;
  return time && time <= '24:00' ? time.replace('24:', '00:') : null;
}

function parseWeekdays(text: string): number[] {
  return text.split(/, ?/).flatMap(range => {
    const [first = 0, last = first] = range
      .split('-')
      .map(code => WEEKDAY_CODES.indexOf(code));
    // A range such as Fr-Mo wraps around the week.
    return WEEKDAYS.filter(
      day => (day - first + 7) % 7 <= (last - first + 7) % 7,
    );
  });
}

function serializeWeekdays(weekdays: number[]): string {
  const firstDays = weekdays.filter(day => !weekdays.includes(day - 1));
  const lastDays = weekdays.filter(day => !weekdays.includes(day + 1));
  return firstDays
    .map((first, index) => {
      const last = lastDays[index] ?? first;
      return first === last
        ? WEEKDAY_CODES[first]
        : `${WEEKDAY_CODES[first]}-${WEEKDAY_CODES[last]}`;
    })
    .join(',');
}

export function parseWeeklyHours(text: string | null): WeeklyHours {
  if (!text || text === ALWAYS_OPEN) {
    return {mode: text ? 'always' : 'unknown', periods: []};
  }
  const rangesByWeekday: string[][] = WEEKDAYS.map(() => []);
  for (const rule of text.replace(/;\s*$/, '').split(';')) {
    const match = RULE_PATTERN.exec(rule.trim());
    if (!match) {
      return {mode: 'unsupported', periods: []};
    }
    // A later rule replaces an earlier one on the days that they share.
    for (const day of match[1] ? parseWeekdays(match[1]) : WEEKDAYS) {
      rangesByWeekday[day] = match[2]?.split(/, ?/) ?? [];
    }
  }
  const periods = [...new Set(rangesByWeekday.flat())].map(range => ({
    weekdays: WEEKDAYS.filter(day => rangesByWeekday[day]?.includes(range)),
    opens: range.slice(0, 5),
    closes: range.slice(6),
  }));
  return {mode: periods.length > 0 ? 'weekly' : 'unsupported', periods};
}

function serializeTimeRange({opens, closes}: HoursPeriod): string {
  return `${parseTime(opens)}-${parseTime(closes)?.replace('00:00', '24:00')}`;
}

/** Every period must be valid. Returns null for the modes that have no text of their own. */
export function serializeWeeklyHours({
  mode,
  periods,
}: WeeklyHours): string | null {
  if (mode !== 'weekly') {
    return mode === 'always' ? ALWAYS_OPEN : null;
  }
  const timesByWeekday = WEEKDAYS.map(day => {
    const ranges = periods
      .filter(({weekdays}) => weekdays.includes(day))
      .map(serializeTimeRange);
    return [...new Set(ranges)].sort().join(',');
  });
  return [...new Set(timesByWeekday)]
    .filter(Boolean)
    .map(times => {
      const weekdays = WEEKDAYS.filter(day => timesByWeekday[day] === times);
      return `${serializeWeekdays(weekdays)} ${times}`;
    })
    .join('; ');
}
