import { z } from 'zod';
import { limits } from '../limits';
import { boundsOf, type Stroke } from './signatures';

// Marks lie on a sheet of the photo's shape, whose longer edge is this many units.
const LONG_EDGE = 1_000;
const TAP_SPAN = 50;
const TAPPED_RADIUS = 110;
const TAPPED_LENGTH = 220;
const HEAD_LENGTH = 70;
const HEAD_ANGLE = Math.PI / 6;
const REACH = 90;

const unitSchema = z.int().min(0).max(LONG_EDGE);
const edgeSchema = z.int().min(1).max(LONG_EDGE);

const markSchema = z.discriminatedUnion('shape', [
  /** It points at x, y. */
  z.object({
    shape: z.literal('arrow'),
    x: unitSchema,
    y: unitSchema,
    tailX: unitSchema,
    tailY: unitSchema,
  }),
  z.object({
    shape: z.literal('circle'),
    x: unitSchema,
    y: unitSchema,
    radius: edgeSchema,
  }),
]);
export type Mark = z.infer<typeof markSchema>;

/** What was drawn over a photo. The photo's own bytes never change. */
export const markupSchema = z.object({
  width: edgeSchema,
  height: edgeSchema,
  marks: z.array(markSchema).max(limits.photoMarks),
});
export type Markup = z.infer<typeof markupSchema>;

type Size = Pick<Markup, 'width' | 'height'>;
type Point = Stroke[number];

const within = (value: number, least: number, most: number) =>
  Math.min(Math.max(Math.round(value), least), most);

/** The empty sheet for a photo of this size. */
export function blankMarkup({ width, height }: Size): Markup {
  const edge = (side: number) => within((side * LONG_EDGE) / Math.max(width, height), 1, LONG_EDGE);
  return { width: edge(width), height: edge(height), marks: [] };
}

/**
 * The mark that a finger meant. An arrow ends where it lifts, and a circle fits a ring or a line
 * drawn across. A glove draws badly, so a tap alone makes either.
 */
export function markOfStroke(shape: Mark['shape'], stroke: Stroke, sheet: Size): Mark | null {
  const onSheet = ([x, y]: Point): Point => [within(x, 0, sheet.width), within(y, 0, sheet.height)];
  const points = stroke.map(onSheet);
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return null;
  const across = Math.hypot(last[0] - first[0], last[1] - first[1]);

  if (shape === 'circle') {
    const { left, top, width, height } = boundsOf([points]);
    const [x, y] = onSheet([left + width / 2, top + height / 2]);
    const span = Math.max(width, height, across);
    return { shape, x, y, radius: span < TAP_SPAN ? TAPPED_RADIUS : Math.round(span / 2) };
  }
  const [x, y] = last;
  const inwards = (at: number, side: number) =>
    at + (at < side / 2 ? 1 : -1) * TAPPED_LENGTH * Math.SQRT1_2;
  const [tailX, tailY] =
    across < TAP_SPAN ? onSheet([inwards(x, sheet.width), inwards(y, sheet.height)]) : first;
  return { shape, x, y, tailX, tailY };
}

function distanceTo(mark: Mark, [x, y]: Point) {
  if (mark.shape === 'circle') {
    const outside = Math.hypot(x - mark.x, y - mark.y) - mark.radius;
    // All of the inside is in reach, but a mark within the circle is nearer.
    return outside < 0 ? Math.min(-outside, REACH) : outside;
  }
  const [alongX, alongY] = [mark.tailX - mark.x, mark.tailY - mark.y];
  const share = ((x - mark.x) * alongX + (y - mark.y) * alongY) / (alongX ** 2 + alongY ** 2 || 1);
  const nearest = Math.min(Math.max(share, 0), 1);
  return Math.hypot(x - mark.x - nearest * alongX, y - mark.y - nearest * alongY);
}

/** The mark that a touch here is meant for, if any is within a gloved finger's reach. */
export const markNear = (marks: readonly Mark[], point: Point): Mark | undefined =>
  marks
    .filter((mark) => distanceTo(mark, point) <= REACH)
    .sort((a, b) => distanceTo(a, point) - distanceTo(b, point))[0];

function pathOf(mark: Mark): string {
  const { x, y } = mark;
  if (mark.shape === 'circle') {
    const halfTo = (toX: number) => `A${mark.radius} ${mark.radius} 0 1 0 ${toX} ${y}`;
    return `M${x - mark.radius} ${y}${halfTo(x + mark.radius)}${halfTo(x - mark.radius)}Z`;
  }
  const back = Math.atan2(mark.tailY - y, mark.tailX - x);
  const head = Math.min(HEAD_LENGTH, Math.hypot(mark.tailX - x, mark.tailY - y) / 2);
  const barb = (angle: number) =>
    `${Math.round(x + head * Math.cos(angle))} ${Math.round(y + head * Math.sin(angle))}`;
  return `M${mark.tailX} ${mark.tailY}L${x} ${y}M${barb(back - HEAD_ANGLE)}L${x} ${y}L${barb(back + HEAD_ANGLE)}`;
}

// Red inside white shows on mud, sky and hi-vis, and in a grey photocopy.
const PENS = [
  { stroke: '#ffffff', strokeWidth: 24 },
  { stroke: '#e11d1d', strokeWidth: 13 },
];

/** The attributes of the SVG paths that draw a markup on its sheet, lowest first. */
export function markupPaths({ marks }: Markup) {
  const d = marks.map(pathOf).join('');
  return PENS.map(
    (pen) =>
      ({ d, fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round', ...pen }) as const,
  );
}

/** The attributes of an SVG that lies over a photo which is fitted to its frame in this way. */
export const markupFrame = ({ width, height }: Markup, fit: 'cover' | 'contain') => ({
  viewBox: `0 0 ${width} ${height}`,
  preserveAspectRatio: `xMidYMid ${fit === 'cover' ? 'slice' : 'meet'}`,
});
