/** Returns a map from each key that `listKeys(item)` gives to the `items` that have it. */
export function groupByEachKey(items, listKeys) {
  const itemsByKey = new Map();
  for (const item of items) {
    for (const key of listKeys(item)) {
      if (!itemsByKey.has(key)) itemsByKey.set(key, []);
      itemsByKey.get(key).push(item);
    }
  }
  return itemsByKey;
}
