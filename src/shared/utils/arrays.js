/** @returns {Map<unknown, unknown[]>} */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}

/** Returns a copy in ascending order of `getKey`. Items with equal keys keep their order. */
export function sortBy(items, getKey) {
  return [...items].sort((first, second) => {
    const firstKey = getKey(first);
    const secondKey = getKey(second);
    if (firstKey === secondKey) return 0;
    return firstKey < secondKey ? -1 : 1;
  });
}

/** Null and undefined values count as 0. */
export function sumBy(items, getValue) {
  return items.reduce((sum, item) => sum + (getValue(item) ?? 0), 0);
}

/** Leaves null and undefined values out. Returns null when no value remains. */
export function averageBy(items, getValue) {
  const measuredItems = items.filter((item) => typeof getValue(item) === 'number');
  return measuredItems.length > 0 ? sumBy(measuredItems, getValue) / measuredItems.length : null;
}

/** Returns a copy without `item` if `items` includes it, and otherwise a copy with it. */
export function toggleItem(items, item) {
  return items.includes(item) ? items.filter((otherItem) => otherItem !== item) : [...items, item];
}
