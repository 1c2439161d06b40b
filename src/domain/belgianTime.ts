const HOUR_MS = 3_600_000;
const MARCH_INDEX = 2;
const OCTOBER_INDEX = 9;

/** EU summer time starts and ends at 01:00 UTC on the last Sunday of a month. */
function getTransitionMs(year: number, monthIndex: number): number {
  const lastDay = new Date(Date.UTC(year, monthIndex + 1, 0, 1));
  return lastDay.getTime() - lastDay.getUTCDay() * 24 * HOUR_MS;
}

/**
 * Returns a Date whose local fields show the time in Belgium at instant, to the minute.
 * It is not the same instant: opening_hours reads local fields only.
 */
export function convertToBelgianTime(instant: Date): Date {
  // Not Intl.DateTimeFormat: in Hermes on iOS, the device's 12-hour setting can override hourCycle.
  const year = instant.getUTCFullYear();
  const timeMs = instant.getTime();
  const isSummerTime =
    timeMs >= getTransitionMs(year, MARCH_INDEX) &&
    timeMs < getTransitionMs(year, OCTOBER_INDEX);
  const shifted = new Date(timeMs + (isSummerTime ? 2 : 1) * HOUR_MS);
  return new Date(
    shifted.getUTCFullYear(),
    shifted.getUTCMonth(),
    shifted.getUTCDate(),
    shifted.getUTCHours(),
    shifted.getUTCMinutes(),
  );
}
