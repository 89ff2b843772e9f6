/** How often each thing happened, by heading and name. */
export type Counts = Record<string, Record<string, number>>;

export function addCount(counts: Counts, heading: string, name: string, times = 1) {
  counts[heading] ??= {};
  counts[heading][name] = (counts[heading][name] ?? 0) + times;
}
