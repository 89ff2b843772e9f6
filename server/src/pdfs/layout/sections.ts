import type { Row, Section, Sheet, Tone } from './sheet';
import {
  boxOf,
  drawStack,
  heightOf,
  pictureStrip,
  textStrips,
  type Pdf,
  type Strip,
} from './strips';
import { colours, page, tones } from './theme';

const PAD = { x: 7, y: 4.5 };
const SECTION_GAP = 16;
const HEADING_GAP = 4;

/** A row up to this tall moves to the next page whole. A taller one runs on from where it is. */
const SHORT_ROW = 280;
const LEAST_START = 60;
/** So does a section, such as a pair of signatures. */
const SHORT_SECTION = 220;

interface SetRow {
  columns: { x: number; strips: Strip[] }[];
  tone?: Tone;
  continues?: boolean;
}

const rowHeight = (row: SetRow | undefined) =>
  row ? Math.max(...row.columns.map(({ strips }) => heightOf(strips))) + 2 * PAD.y : 0;

/** The room that a row needs to start on a page. */
const roomFor = (row: SetRow | undefined) =>
  rowHeight(row) > SHORT_ROW ? LEAST_START : rowHeight(row);

/** Takes from the top of a row as much as fits. */
function takeTop(row: SetRow, room: number): SetRow {
  const columns = row.columns.map(({ x, strips }) => {
    let used = 2 * PAD.y;
    const over = strips.findIndex(({ height }) => (used += height) > room);
    return { x, strips: strips.splice(0, over < 0 ? strips.length : over) };
  });
  return { ...row, columns };
}

/** Lays the sections out from `y` on, adding pages as they fill. */
export function drawSections(pdf: Pdf, { sections, pictures }: Sheet, y: number) {
  function setRow(row: Row, section: Section): SetRow {
    const { shares = section.shares } = row;
    const unit = page.width / shares.reduce((sum, share) => sum + share);
    let edge = page.left;
    const columns = shares.map((share, index) => {
      const [x, width] = [edge + PAD.x, share * unit - 2 * PAD.x];
      edge += share * unit;
      const strips = (row.cells[index] ?? []).flatMap((part) => {
        if ('text' in part) return textStrips(pdf, part, width);
        const picture = pictures.get(part.picture);
        return picture ? pictureStrip(pdf, picture, boxOf(part, width), part.markup) : [];
      });
      return { x, strips };
    });
    return { ...row, columns };
  }

  function drawRow(row: SetRow) {
    const height = rowHeight(row);
    // The overlap keeps a hairline from showing between two tinted rows.
    if (row.tone) pdf.rect(page.left, y, page.width, height + 0.5).fill(tones[row.tone].tint);
    if (!row.continues) pdf.rect(page.left, y, page.width, 0.5).fill(colours.rule);
    for (const { x, strips } of row.columns) drawStack(strips, x, y + PAD.y);
    y += height;
  }

  function turnPage(titles?: SetRow) {
    pdf.addPage();
    y = page.top;
    if (titles) drawRow(titles);
  }

  function drawSection(section: Section) {
    const rows = section.rows.map((row) => setRow(row, section));
    const heading = section.heading
      ? textStrips(pdf, { style: 'heading', ...section.heading }, page.width)
      : [];
    const cells = section.titles?.map((title) => [{ style: 'label' as const, ...title }]);
    const titles = cells && setRow({ cells, tone: 'neutral', continues: true }, section);

    function roomFrom(index: number) {
      const [row, next] = [rows[index], rows[index + 1]];
      return roomFor(row) + (next?.continues && !row?.continues ? roomFor(next) : 0);
    }

    const whole = rows.reduce((sum, row) => sum + rowHeight(row), 0);
    const opening = whole <= SHORT_SECTION ? whole : roomFrom(0);
    y += SECTION_GAP;
    if (y + heightOf(heading) + HEADING_GAP + rowHeight(titles) + opening > page.bottom) turnPage();
    if (heading.length > 0) y = drawStack(heading, page.left, y) + HEADING_GAP;
    if (titles) drawRow(titles);

    rows.forEach((row, index) => {
      if (y + roomFrom(index) > page.bottom) turnPage(titles);
      while (y + rowHeight(row) > page.bottom) {
        drawRow(takeTop(row, page.bottom - y));
        turnPage(titles);
      }
      drawRow(row);
    });
  }

  sections.filter(({ rows }) => rows.length > 0).forEach(drawSection);
}
