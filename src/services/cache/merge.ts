type Compare<T> = (a: T, b: T) => number;

function placeAfter<T>(sorted: readonly T[], item: T, compare: Compare<T>) {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (compare(sorted[middle]!, item) > 0) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** A sorted list with a few more items. Only the stretch in which they fall is compared. */
export function mergeInto<T>(sorted: readonly T[], items: readonly T[], compare: Compare<T>) {
  const added = [...items].sort(compare);
  if (added.length === 0) return sorted;
  const from = placeAfter(sorted, added[0]!, compare);
  const stretch: T[] = [];
  let next = from;
  for (const item of added) {
    while (next < sorted.length && compare(sorted[next]!, item) <= 0) stretch.push(sorted[next++]!);
    stretch.push(item);
  }
  return sorted.slice(0, from).concat(stretch, sorted.slice(next));
}
