export type Stroke = readonly (readonly [x: number, y: number])[];

const MIN_INK = 40;
const MIN_SPAN = 20;
const MARGIN = 8;

export function boundsOf(strokes: readonly Stroke[]) {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [x, y] of strokes.flat()) {
    [left, right] = [Math.min(left, x), Math.max(right, x)];
    [top, bottom] = [Math.min(top, y), Math.max(bottom, y)];
  }
  return { left, top, width: right - left, height: bottom - top };
}

const lengthOf = (stroke: Stroke) =>
  stroke.reduce((total, [x, y], index) => {
    const [fromX, fromY] = stroke[index - 1] ?? [x, y];
    return total + Math.hypot(x - fromX, y - fromY);
  }, 0);

/** An empty pad, a dot or a glove's smudge is no signature. Strokes are in points. */
export function isSignature(strokes: readonly Stroke[]): boolean {
  const { width, height } = boundsOf(strokes);
  const ink = strokes.reduce((total, stroke) => total + lengthOf(stroke), 0);
  return ink >= MIN_INK && Math.max(width, height) >= MIN_SPAN;
}

const tenths = (value: number) => Math.round(value * 10) / 10;

export function strokesToPath(strokes: readonly Stroke[], left = 0, top = 0): string {
  return strokes
    .filter((stroke) => stroke.length > 0)
    .map((stroke) => {
      const points = stroke.map(([x, y]) => `${tenths(x - left)} ${tenths(y - top)}`);
      // The line starts at its own first point, so that the dot of an i is drawn.
      return `M${points[0]}L${points.join(' ')}`;
    })
    .join('');
}

const svgOf = (size: string, path: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size}"><path fill="none" stroke="#111" ` +
  `stroke-width="3" stroke-linecap="round" stroke-linejoin="round" d="${path}"/></svg>`;

/** The file that stores a signature, cropped to its ink. */
export function signatureSvg(strokes: readonly Stroke[]): string {
  const { left, top, width, height } = boundsOf(strokes);
  const size = [width, height].map((side) => Math.ceil(side) + 2 * MARGIN).join(' ');
  return svgOf(size, strokesToPath(strokes, left - MARGIN, top - MARGIN));
}

const partsOf = (svg: string) => ({
  size: /viewBox="0 0 (\d{1,4} \d{1,4})"/.exec(svg)?.[1],
  path: / d="([ML\d. ]+)"/.exec(svg)?.[1],
});

/** A signature file's size, and its strokes, which are kept inside that size. */
export function readSignatureSvg(svg: string) {
  const { size = '', path = '' } = partsOf(svg);
  const [width = 0, height = 0] = size.split(' ').map(Number);
  const strokes = path.split('M').map((part): Stroke => {
    const numbers = (part.match(/\d+(\.\d+)?/g) ?? []).map(Number);
    return numbers.flatMap((y, index) =>
      index % 2 === 1 ? [[Math.min(numbers[index - 1] ?? 0, width), Math.min(y, height)]] : [],
    );
  });
  return { width, height, strokes };
}

/** SVG can carry scripts, so only the exact form that `signatureSvg` writes is accepted. */
export function isSignatureSvg(text: string): boolean {
  const { size, path } = partsOf(text);
  return size !== undefined && path !== undefined && text === svgOf(size, path);
}
