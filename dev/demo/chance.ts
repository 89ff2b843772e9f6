import { hash } from 'node:crypto';

export type Chance = ReturnType<typeof chanceFrom>;

/** The same seed always makes the same choices. */
export function chanceFrom(seed: string) {
  let draws = 0;
  const next = () => hash('sha256', `${seed} ${(draws += 1)}`, 'buffer').readUInt32BE() / 2 ** 32;
  const between = (min: number, max: number) => min + Math.floor(next() * (max - min + 1));
  return {
    between,
    pick: <Option>(options: readonly Option[]) => nth(options, between(0, options.length - 1)),
  };
}

/** Goes round the list as often as it needs to. */
export function nth<Option>(options: readonly Option[], index: number): Option {
  const option = options[index % options.length];
  if (option === undefined) throw new RangeError('The list is empty');
  return option;
}
