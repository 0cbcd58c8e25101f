/** Returns the value of `key` in `map`, first storing `createValue()` there if it has none. */
export function getOrCreate(map, key, createValue) {
  if (!map.has(key)) map.set(key, createValue());
  return map.get(key);
}

/** Returns a Map from each `getKey(item)` to its items. Node 20 has no Map.groupBy. */
export function groupItems(items, getKey) {
  const groups = new Map();
  for (const item of items) getOrCreate(groups, getKey(item), () => []).push(item);
  return groups;
}
