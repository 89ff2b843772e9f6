import { markupPaths, readSignatureSvg, type Markup } from '@toeboard/domain';
import { setParagraph, type Measure } from './paragraphs';
import type { Figure, Passage, Picture } from './sheet';
import { colours, tones, typeStyles } from './theme';

export type Pdf = PDFKit.PDFDocument;

/** A line of text or a picture: something that no page break may cut. */
export interface Strip {
  width: number;
  height: number;
  draw(x: number, y: number): void;
}

export const heightOf = (strips: Strip[]) => strips.reduce((sum, { height }) => sum + height, 0);

/** Gives the `y` at which they end. */
export function drawStack(strips: Strip[], x: number, y: number) {
  for (const strip of strips) {
    strip.draw(x, y);
    y += strip.height;
  }
  return y;
}

// These leave room for the marks above and below Arabic and Devanagari.
const LINE_HEIGHT = 1.45;
const BASELINE = 1.07;

const SLACK_BEFORE = { left: 0, centre: 0.5, right: 1 };
const NEW_LINE = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

// The font would draw these as a plain letter and a mark, which a search then cannot tell apart.
const SPLIT_BY_FONT = /[ǹḿṃṅṣẹịọụ]/;
// Its glyphs do not stand in the order of its letters, so readers are told the text itself.
const DEVANAGARI = /\p{sc=Devanagari}/u;

function drawText(pdf: Pdf, text: string, x: number, y: number) {
  const features = SPLIT_BY_FONT.test(text) ? ({ ccmp: false } as never) : undefined;
  const reordered = DEVANAGARI.test(text);
  if (reordered) pdf.markContent('Span', { actual: text });
  pdf.text(text, x, y, { lineBreak: false, baseline: 'alphabetic', features });
  if (reordered) pdf.endMarkedContent();
}

export function textStrips(pdf: Pdf, passage: Passage, width: number): Strip[] {
  const style = typeStyles[passage.style ?? 'body'];
  const tone = passage.tone ?? style.tone;
  const measure: Measure = ({ face, text }) => pdf.font(face, style.size).widthOfString(text);
  const tidy = passage.text.normalize().replaceAll('\t', '  ').trim();

  // One blank line stands for any number.
  const paragraphs = tidy
    .split(NEW_LINE)
    .filter((line, index, all) => line.trim() || all[index - 1]?.trim());

  return paragraphs.flatMap((paragraph) => {
    const { lines, fromRight } = setParagraph(paragraph, style.bold, width, measure);
    // One line, such as a name, keeps to its column's edge whichever way it reads.
    const { align = fromRight && lines.length > 1 ? 'right' : 'left' } = passage;
    return lines.map((runs) => {
      const used = runs.reduce((sum, run) => sum + measure(run), 0);
      function draw(x: number, y: number) {
        x += (width - used) * SLACK_BEFORE[align];
        pdf.fillColor(tone ? tones[tone].ink : colours.text);
        for (const run of runs) {
          pdf.font(run.face, style.size);
          drawText(pdf, run.text, x, y + style.size * BASELINE);
          x += measure(run);
        }
      }
      return { width: used, height: style.size * LINE_HEIGHT, draw };
    });
  });
}

interface Size {
  width: number;
  height: number;
}

const scaleInto = (size: Size, box: Size) =>
  Math.min(box.width / size.width, box.height / size.height);

function signatureStrip(pdf: Pdf, svg: string, box: Size): Strip {
  const { strokes, ...size } = readSignatureSvg(svg);
  const scale = Math.min(1, scaleInto(size, box));
  function draw(left: number, top: number) {
    pdf.save().lineWidth(1).lineCap('round').lineJoin('round');
    for (const stroke of strokes) {
      stroke.forEach(([x, y], index) =>
        pdf[index ? 'lineTo' : 'moveTo'](left + x * scale, top + y * scale),
      );
    }
    pdf.stroke(colours.text).restore();
  }
  return { width: size.width * scale, height: size.height * scale, draw };
}

const ABSENCE_HEIGHT = 64;

function absenceStrip(pdf: Pdf, text: string, { width, ...box }: Size): Strip {
  const lines = textStrips(pdf, { text, style: 'detail', align: 'centre' }, width);
  const height = Math.min(box.height, ABSENCE_HEIGHT);
  function draw(x: number, y: number) {
    pdf.roundedRect(x, y, width, height, 4).fill(tones.neutral.tint);
    drawStack(lines, x, y + (height - heightOf(lines)) / 2);
  }
  return { width, height, draw };
}

function drawMarks(pdf: Pdf, markup: Markup, x: number, y: number, { width, height }: Size) {
  pdf.save().rect(x, y, width, height).clip();
  pdf.translate(x, y).scale(width / markup.width, height / markup.height);
  for (const path of markupPaths(markup)) {
    pdf.lineWidth(path.strokeWidth).lineCap(path.strokeLinecap).lineJoin(path.strokeLinejoin);
    pdf.strokeColor(path.stroke).path(path.d).stroke();
  }
  pdf.restore();
}

/** The whole picture, as large as the box allows. Evidence is never cropped. */
export function pictureStrip(pdf: Pdf, picture: Picture, box: Size, markup?: Markup | null): Strip {
  if ('absent' in picture) return absenceStrip(pdf, picture.absent, box);
  if ('signatureSvg' in picture) return signatureStrip(pdf, picture.signatureSvg, box);
  const scale = scaleInto(picture, box);
  const size = { width: picture.width * scale, height: picture.height * scale };
  const image = Buffer.from(picture.image);
  function draw(x: number, y: number) {
    pdf.image(image, x, y, size);
    if (markup) drawMarks(pdf, markup, x, y, size);
  }
  return { ...size, draw };
}

export const boxOf = ({ as }: Figure, width: number): Size =>
  ({
    photo: { width, height: width },
    signature: { width: Math.min(width, 190), height: 52 },
    smallSignature: { width, height: 30 },
  })[as];
