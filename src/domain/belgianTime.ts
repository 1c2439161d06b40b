const belgianFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Europe/Brussels',
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  hourCycle: 'h23',
});

/**
 * Returns a Date whose local fields show the time in Belgium at instant, to the minute.
 * It is not the same instant: opening_hours reads local fields only.
 */
export function convertToBelgianTime(instant: Date): Date {
  const parts = belgianFormat.formatToParts(instant);
  const getPart = (type: Intl.DateTimeFormatPartTypes) =>
    Number(parts.find(part => part.type === type)?.value);
  return new Date(
    getPart('year'),
    getPart('month') - 1,
    getPart('day'),
    getPart('hour'),
    getPart('minute'),
  );
}
