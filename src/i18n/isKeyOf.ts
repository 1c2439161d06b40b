/** Narrows key to the keys of table, so that it can be part of a translation key. */
export function isKeyOf<Table extends object>(
  table: Table,
  key: string,
): key is keyof Table & string {
  return Object.hasOwn(table, key);
}
