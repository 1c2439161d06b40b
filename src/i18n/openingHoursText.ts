import dayjs from 'dayjs';
import type {i18n as I18n} from 'i18next';
import {match} from 'ts-pattern';

import type {OpeningInterval, OpeningStatus} from '@/domain/openingHours';

/** Belgium uses the 24-hour clock in each of the app's languages. */
function formatTime(date: Date): string {
  return dayjs(date).format('HH:mm');
}

function formatClosingTime(date: Date): string {
  return formatTime(date).replace('00:00', '24:00');
}

export function formatWeekday(date: Date, i18n: I18n): string {
  return dayjs(date).locale(i18n.t('dates.locale')).format('dddd');
}

function formatNextClosing(closesAt: Date, now: Date, i18n: I18n): string {
  const time = formatClosingTime(closesAt);
  if (dayjs(closesAt).diff(now, 'day') < 1) {
    return i18n.t('openingHours:status.openUntil', {time});
  }
  // 24:00 belongs to the day that it ends.
  const weekday = formatWeekday(
    dayjs(closesAt).subtract(1, 'minute').toDate(),
    i18n,
  );
  return i18n.t('openingHours:status.openUntilDay', {weekday, time});
}

function formatNextOpening(opensAt: Date, now: Date, i18n: I18n): string {
  const time = formatTime(opensAt);
  const dayCount = dayjs(opensAt).diff(dayjs(now).startOf('day'), 'day');
  if (dayCount <= 1) {
    const key = dayCount === 0 ? 'opensAt' : 'opensTomorrow';
    return i18n.t(`openingHours:status.${key}`, {time});
  }
  const key = dayCount < 7 ? 'opensOnDay' : 'opensNextWeek';
  return i18n.t(`openingHours:status.${key}`, {
    weekday: formatWeekday(opensAt, i18n),
    time,
  });
}

export function formatOpeningStatus(
  status: OpeningStatus,
  now: Date,
  i18n: I18n,
): string {
  return match(status)
    .with({kind: 'alwaysOpen'}, () => i18n.t('openingHours:status.alwaysOpen'))
    .with({kind: 'open'}, ({closesAt}) =>
      formatNextClosing(closesAt, now, i18n),
    )
    .with({kind: 'closed'}, ({opensAt}) =>
      opensAt
        ? formatNextOpening(opensAt, now, i18n)
        : i18n.t('openingHours:status.closed'),
    )
    .exhaustive();
}

export function formatOpeningInterval(
  interval: OpeningInterval,
  {t}: I18n,
): string {
  const start = formatTime(interval.start);
  const end = formatClosingTime(interval.end);
  if (interval.kind === 'openEnded') {
    return t('openingHours:openEnded', {start});
  }
  const comment =
    interval.comment ??
    (interval.kind === 'uncertain' ? t('openingHours:uncertain') : null);
  if (start === '00:00' && end === '24:00') {
    return comment ?? t('openingHours:allDay');
  }
  const hours = t('openingHours:range', {start, end});
  return comment ? t('openingHours:withComment', {hours, comment}) : hours;
}
