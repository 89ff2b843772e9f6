import { signatureSvg, type Stroke } from '@toeboard/domain';
import { chanceFrom } from './chance';

const POINTS_PER_LETTER = 14;
const LETTER_WIDTH = 19;

/** A looping scrawl with a stroke for each word, always the same for one name. */
export function signatureOf(name: string): Buffer {
  const { between } = chanceFrom(name);
  let left = 0;
  const words = name.split(' ').map((word): Stroke => {
    left += LETTER_WIDTH;
    return [...word].flatMap((_letter, index) => {
      const height = index === 0 ? between(55, 75) : between(8, 38);
      const loop = index === 0 ? 16 : between(1, 8);
      const start = (left += LETTER_WIDTH);
      return Array.from({ length: POINTS_PER_LETTER }, (_, step) => {
        const along = step / POINTS_PER_LETTER;
        const rise = (height * (1 - Math.cos(along * 2 * Math.PI))) / 2;
        const x = start + along * LETTER_WIDTH + loop * Math.sin(along * 2 * Math.PI) + rise / 3;
        return [x, -rise - x / 20] as const;
      });
    });
  });
  const underline: Stroke = [
    [30, 18],
    [left + 30, -2],
  ];
  return Buffer.from(signatureSvg([...words, underline]));
}
