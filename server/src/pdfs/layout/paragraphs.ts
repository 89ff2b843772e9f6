import bidiFactory from 'bidi-js';
import { LineBreaker } from 'linebreak';
import { printable, type Face } from './fonts';

// PDFKit shapes text in one font and one direction. This cuts mixed text into such runs, fills
// lines with them, and puts each line in the order in which it is read.

const bidi = bidiFactory();
const segmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

export interface Run {
  text: string;
  face: Face;
  /** Odd where it reads from the right. */
  level: number;
}

export type Measure = (run: Run) => number;

const ARABIC = /\p{sc=Arabic}/u;
const ARABIC_LETTER = /^(?=\p{L})\p{scx=Arabic}/u;

/** The shaper turns round any run with Arabic in it, digits too. All else we place letter by letter. */
function shapeTogether(run: Run, next: Run) {
  if (run.face !== next.face || run.level !== next.level) return false;
  return run.level % 2 === 1
    ? ARABIC_LETTER.test(run.text) && ARABIC_LETTER.test(next.text)
    : !ARABIC.test(run.text.charAt(0) + next.text);
}

function runsOf(letters: Run[]) {
  const runs: Run[] = [];
  for (const letter of letters) {
    const last = runs.at(-1);
    if (last && shapeTogether(last, letter)) last.text += letter.text;
    else runs.push({ ...letter });
  }
  return runs;
}

const ASCII = /^[ -~]*$/;

const lettersOf = (word: string) =>
  ASCII.test(word) ? [...word] : Array.from(segmenter.segment(word), ({ segment }) => segment);

/** The stretches between the places where a line may break, as letters. */
function* wordsOf(text: string, levels: Uint8Array, bold: boolean): Generator<Run[]> {
  for (const { position, substring } of new LineBreaker(text)) {
    let index = position - substring.length;
    yield lettersOf(substring)
      .map((letter) => {
        const level = levels[index] ?? 0;
        index += letter.length;
        const { text, face } = printable(
          (level % 2 === 1 && bidi.getMirroredCharacter(letter)) || letter,
          bold,
        );
        return { text, face, level };
      })
      .filter((letter) => letter.text);
  }
}

const trimmed = (letters: Run[]) =>
  letters.slice(0, letters.findLastIndex(({ text }) => text !== ' ') + 1);

function fillLines(words: Iterable<Run[]>, width: number, measure: Measure) {
  const widthOf = (letters: Run[]) => runsOf(letters).reduce((sum, run) => sum + measure(run), 0);
  const lines: Run[][] = [[]];
  let used = 0;
  function add(word: Run[]) {
    const whole = widthOf(word);
    // Shaping is slow, and only a word at the end of a line is ever set without its space.
    const needed = used + whole > width ? widthOf(trimmed(word)) : whole;
    if (needed > width && word.length > 1) return word.forEach((letter) => add([letter]));
    if (used > 0 && used + needed > width) {
      lines.push([]);
      used = 0;
    }
    lines.at(-1)?.push(...word);
    used += whole;
  }
  for (const word of words) add(word);
  return lines.map(trimmed);
}

/** Each line's runs, from left to right. */
export function setParagraph(text: string, bold: boolean, width: number, measure: Measure) {
  const { levels, paragraphs } = bidi.getEmbeddingLevels(text);
  const level = paragraphs[0]?.level ?? 0;
  const lines = fillLines(wordsOf(text, levels, bold), width, measure).map((letters) => {
    const runs = runsOf(letters);
    // Each run stands for one character here, so that whole runs change places.
    const order = bidi.getReorderedIndices('x'.repeat(runs.length), {
      levels: Uint8Array.from(runs, (run) => run.level),
      paragraphs: [{ start: 0, end: runs.length - 1, level }],
    });
    return order.flatMap((index) => runs[index] ?? []);
  });
  return { lines, fromRight: level % 2 === 1 };
}
