import dayjs from 'dayjs';

import type {Translate} from './translate';

type DateInput = Date | string | number;

const ns = 'common';

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns "8 m", "120 m", "1.2 km" or "14 km". */
export function formatDistance(distanceM: number, t: Translate): string {
  const precisionM = distanceM < 20 ? 1 : 10;
  const roundedM = Math.round(distanceM / precisionM) * precisionM;
  if (roundedM < 1000) {
    return t('units.metres', {ns, value: roundedM});
  }
  const decimalCount = distanceM < 10_000 ? 1 : 0;
  const value = Number((distanceM / 1000).toFixed(decimalCount));
  return t('units.kilometres', {ns, value});
}

/** Returns "11 min", "2 h" or "1 h 5 min", and at least "1 min". */
export function formatDuration(durationS: number, t: Translate): string {
  const totalMinutes = Math.max(1, Math.round(durationS / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return t('units.minutes', {ns, minutes});
  }
  return minutes === 0
    ? t('units.hours', {ns, hours})
    : t('units.hoursAndMinutes', {ns, hours, minutes});
}

/** Returns "4 Jan" or "le 4 janv.", with the year unless it is the current one. */
function formatDate(date: DateInput, t: Translate): string {
  const day = dayjs(date).locale(t('dates.locale', {ns}));
  const isCurrentYear = day.isSame(dayjs(), 'year');
  return day.format(
    t(isCurrentYear ? 'dates.dayFormat' : 'dates.dayWithYearFormat', {ns}),
  );
}

/** Returns "today", "yesterday" or the result of formatDate. */
export function formatRelativeDate(date: DateInput, t: Translate): string {
  if (dayjs().isSame(date, 'day')) {
    return t('dates.today', {ns});
  }
  return dayjs().subtract(1, 'day').isSame(date, 'day')
    ? t('dates.yesterday', {ns})
    : formatDate(date, t);
}

/** Returns "today at 08:15", in the device's time zone. */
export function formatDateTime(date: DateInput, t: Translate): string {
  return t('dates.dayAndTime', {
    ns,
    day: formatRelativeDate(date, t),
    time: dayjs(date).format(t('dates.timeFormat', {ns})),
  });
}
