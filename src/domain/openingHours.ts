// Every Date in this module is in the form that convertToBelgianTime returns.
import dayjs from 'dayjs';
import OpeningHours from 'opening_hours';

import {BRUSSELS_CENTER} from './geometry';

export type OpeningInterval = {
  start: Date;
  end: Date;
  /** `uncertain`: "by appointment" and the like. `openEnded`: `end` is the library's estimate. */
  kind: 'open' | 'uncertain' | 'openEnded';
  comment: string | null;
};

export type OpeningStatus =
  | {kind: 'alwaysOpen'}
  | {kind: 'open'; closesAt: Date}
  | {kind: 'closed'; opensAt: Date | null};

export type OpeningDay = {
  date: Date;
  isPublicHoliday: boolean;
  intervals: OpeningInterval[];
};

type Schedule = {rules: OpeningHours; intervals: OpeningInterval[]; end: Date};

const DAY_COUNT = 7;

const BELGIUM = {
  lat: BRUSSELS_CENTER.lat,
  lon: BRUSSELS_CENTER.lng,
  address: {country_code: 'be', state: ''},
};

// School holidays differ by language community, and the library calculates
// solar times in the device's time zone.
const UNSUPPORTED_SELECTOR_PATTERN = /\b(SH|sunrise|sunset|dawn|dusk)\b/i;
// In `11:30-14:30; 17:30-22:30` the second rule replaces the first, which no mapper means.
const RULE_WITHOUT_DAYS_PATTERN = /;\s*\d\d?:\d\d/;
const MORNING_END_PATTERN = /-(?!00:00)0\d:/;
const ALWAYS_CLOSED_PATTERN = /^(off|closed)\b/i;

function lastsFullDay({start, end}: OpeningInterval): boolean {
  return dayjs(end).diff(start, 'day') >= 1;
}

/**
 * In `Sa 18:00-02:00; Su off`, the library lets Sunday's rule end Saturday night at
 * midnight. Mappers mean 02:00, so the rule that is open before midnight is evaluated alone.
 */
function restoreOvernightEnd(
  rules: OpeningHours,
  text: string,
  end: Date,
): Date {
  if (
    !MORNING_END_PATTERN.test(text) ||
    !dayjs(end).startOf('day').isSame(end)
  ) {
    return end;
  }
  const lastMinute = dayjs(end).subtract(1, 'minute').toDate();
  const ruleText = rules.prettifyValue({
    rule_index: rules.getMatchingRule(lastMinute),
  });
  const noon = dayjs(end).hour(12).toDate();
  const ruleEnd = new OpeningHours(ruleText, BELGIUM).getNextChange(
    lastMinute,
    noon,
  );
  return ruleEnd ?? end;
}

function listIntervals(
  rules: OpeningHours,
  text: string,
  from: Date,
  to: Date,
): OpeningInterval[] {
  return rules
    .getOpenIntervals(from, to)
    .map(([start, libraryEnd, isUnknown, comment]) => {
      const end = restoreOvernightEnd(rules, text, libraryEnd);
      // The library marks an open end ("18:00+") with a comment of its own.
      if (comment !== undefined && !text.includes(comment)) {
        return {
          start,
          end,
          kind: isUnknown ? 'openEnded' : 'open',
          comment: null,
        };
      }
      return {
        start,
        end,
        kind: isUnknown ? 'uncertain' : 'open',
        comment: comment ?? null,
      };
    });
}

/** False for text that parses but gives no times, such as `Su off`, `Tu-Sa` or a comment alone. */
function hasUsableTimes({rules, intervals}: Schedule, text: string): boolean {
  if (intervals.length === 0) {
    return ALWAYS_CLOSED_PATTERN.test(text);
  }
  if (!intervals.some(lastsFullDay)) {
    return true;
  }
  return (
    intervals.some(interval => interval.kind === 'open') &&
    !rules.getStructuredWarnings().some(warning => warning.type === 'vague')
  );
}

function parseSchedule(text: string, now: Date): Schedule | null {
  if (
    UNSUPPORTED_SELECTOR_PATTERN.test(text) ||
    RULE_WITHOUT_DAYS_PATTERN.test(text)
  ) {
    return null;
  }
  // One more day on each side keeps intervals that cross midnight whole.
  const today = dayjs(now).startOf('day');
  const start = today.subtract(1, 'day').toDate();
  const end = today.add(DAY_COUNT + 1, 'day').toDate();
  try {
    const rules = new OpeningHours(text, BELGIUM);
    const schedule = {
      rules,
      intervals: listIntervals(rules, text, start, end),
      end,
    };
    return hasUsableTimes(schedule, text) ? schedule : null;
  } catch {
    // The library reports invalid text by throwing a string, also during evaluation.
    return null;
  }
}

/** Returns null when text does not say whether the place is open at now. */
export function calculateOpeningStatus(
  text: string | null,
  now: Date,
): OpeningStatus | null {
  const schedule = text ? parseSchedule(text, now) : null;
  if (!schedule) {
    return null;
  }
  const interval = schedule.intervals.find(({end}) => end > now);
  if (!interval) {
    return {kind: 'closed', opensAt: null};
  }
  if (interval.start > now) {
    return {
      kind: 'closed',
      opensAt: interval.kind === 'uncertain' ? null : interval.start,
    };
  }
  if (interval.kind !== 'open' || interval.comment !== null) {
    return null;
  }
  return interval.end >= schedule.end
    ? {kind: 'alwaysOpen'}
    : {kind: 'open', closesAt: interval.end};
}

/** An interval belongs to the day on which it starts, unless it lasts a day or more. */
function listDayIntervals(
  intervals: OpeningInterval[],
  dayStart: Date,
): OpeningInterval[] {
  const dayEnd = dayjs(dayStart).add(1, 'day').toDate();
  return intervals
    .map(interval =>
      lastsFullDay(interval)
        ? {
            ...interval,
            start: interval.start > dayStart ? interval.start : dayStart,
            end: interval.end < dayEnd ? interval.end : dayEnd,
          }
        : interval,
    )
    .filter(
      ({start, end}) => start >= dayStart && start < dayEnd && start < end,
    );
}

/** Returns today and the next 6 days, or null when text must be shown as written. */
export function listOpeningDays(text: string, now: Date): OpeningDay[] | null {
  const schedule = parseSchedule(text, now);
  // Seven closed days would hide the reason in `off "Out of order"`.
  if (!schedule?.intervals.length) {
    return null;
  }
  // Of "19:00-22:30+", only the certain part is listed.
  const intervals = schedule.intervals.filter(
    ({kind, start}, index) =>
      kind !== 'openEnded' ||
      schedule.intervals[index - 1]?.end.getTime() !== start.getTime(),
  );
  const publicHolidays = new OpeningHours('PH', BELGIUM);
  return Array.from({length: DAY_COUNT}, (_value, dayOffset) => {
    const date = dayjs(now).startOf('day').add(dayOffset, 'day').toDate();
    return {
      date,
      isPublicHoliday: publicHolidays.getState(date),
      intervals: listDayIntervals(intervals, date),
    };
  });
}
