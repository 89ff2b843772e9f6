const isBranch = (value: unknown) => Array.isArray(value) || value?.constructor === Object;

/** The path to everything inside a value, at any depth. */
export const placesIn = (value: unknown): string[][] =>
  Object.entries(isBranch(value) ? value : {}).flatMap(([key, inner]) => [
    [key],
    ...placesIn(inner).map((rest) => [key, ...rest]),
  ]);

export const valueAt = (whole: unknown, place: string[]) =>
  place.reduce((value, key) => value?.[key], whole);

/** A copy with this value at this place, which need not exist yet. */
export function withValueAt(whole, [key, ...rest]: string[], value: unknown) {
  if (key === undefined) return value;
  const branch = isBranch(whole) ? whole : key === '0' ? [] : {};
  const copy = Array.isArray(branch) ? [...branch] : { ...branch };
  return Object.assign(copy, { [key]: withValueAt(branch[key], rest, value) });
}
