import { searchable } from '@toeboard/domain';

/** The list with this item in it, or without. */
export const toggled = <Item>(list: readonly Item[], item: Item, included: boolean) => [
  ...list.filter((each) => each !== item),
  ...(included ? [item] : []),
];

/** Whether every word searched for is in one of the texts, whatever its case and accents. */
export function matches(search: string | undefined, ...texts: (string | null | undefined)[]) {
  const haystack = searchable(texts.join(' '));
  return searchable(search ?? '')
    .split(/\s+/)
    .every((word) => haystack.includes(word));
}
