import { createCipheriv, hash } from 'node:crypto';

export type Chance = ReturnType<typeof chanceOf>;

/** Everything random in a run. The same name always gives the same stream. */
export function chanceOf(name: string) {
  const stream = createCipheriv('aes-256-ctr', hash('sha256', name, 'buffer'), Buffer.alloc(16));
  const bytes = (length: number) => stream.update(Buffer.alloc(length));
  const fraction = () => bytes(4).readUInt32LE() / 2 ** 32;
  const between = (least: number, most: number) =>
    least + Math.floor(fraction() * (most - least + 1));

  return {
    bytes,
    between,
    oneIn: (count: number) => between(1, count) === 1,
    pick: <T>(items: readonly T[]) => items[between(0, items.length - 1)],
    shuffled: <T>(items: readonly T[]) =>
      items
        .map((item) => ({ item, place: fraction() }))
        .sort((a, b) => a.place - b.place)
        .map(({ item }) => item),
    weighted<T extends { weight: number }>(items: readonly T[]): T {
      let left = fraction() * items.reduce((sum, { weight }) => sum + weight, 0);
      return items.find(({ weight }) => (left -= weight) < 0)!;
    },
  };
}
