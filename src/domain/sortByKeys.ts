type SortKey = number | boolean;

function compareKeys(first: SortKey[], second: SortKey[]): number {
  const index = first.findIndex((key, keyIndex) => key !== second[keyIndex]);
  return index === -1 ? 0 : Number(first[index]) - Number(second[index]);
}

/** Sorts ascending by the first key, then by the next. false sorts before true. */
export function sortByKeys<Item>(
  items: readonly Item[],
  getKeys: (item: Item) => SortKey[],
): Item[] {
  return items
    .map(item => ({item, keys: getKeys(item)}))
    .sort((first, second) => compareKeys(first.keys, second.keys))
    .map(({item}) => item);
}
