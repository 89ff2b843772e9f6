import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { wordsIn } from '../../locales/words';
import { drawSections } from './sections';
import type { Sheet } from './sheet';
import { drawStack, pictureStrip, textStrips, type Pdf } from './strips';
import { colours, page, tones } from './theme';

const LOGO_BOX = { width: 170, height: 48 };
const SENDER_WIDTH = 320;
const PAGE_NUMBER_WIDTH = 80;

/** Each of these two gives the `y` at which it ends. */
function drawLetterhead(pdf: Pdf, { name, address, logo }: Sheet['organisation']) {
  const sender = [
    ...textStrips(pdf, { text: name.replace(/\s+/g, ' '), style: 'heading' }, SENDER_WIDTH),
    ...(address
      ? textStrips(
          pdf,
          { text: address.replace(/[\s,]*[\n\r]\s*/g, ', '), style: 'detail' },
          SENDER_WIDTH,
        )
      : []),
  ];
  const mark = logo && pictureStrip(pdf, logo, LOGO_BOX);
  mark?.draw(page.left + page.width - mark.width, page.top);
  const y = Math.max(drawStack(sender, page.left, page.top), page.top + (mark?.height ?? 0)) + 10;
  pdf.rect(page.left, y, page.width, 2.5).fill(colours.accent);
  return y + 18;
}

function drawTitle(pdf: Pdf, { reference, title, subtitle, badges }: Sheet, top: number) {
  let right = page.left + page.width;
  for (const { text, tone } of badges.toReversed()) {
    const label = textStrips(pdf, { text, tone, style: 'label' }, page.width);
    const width = (label[0]?.width ?? 0) + 16;
    pdf.roundedRect(right - width, top - 3, width, 18, 9).fill(tones[tone].tint);
    drawStack(label, right - width + 8, top);
    right -= width + 5;
  }
  const lines = [
    ...textStrips(pdf, { text: reference, style: 'strong', tone: 'accent' }, page.width),
    ...textStrips(pdf, { text: title.replace(/\s+/g, ' '), style: 'title' }, page.width),
    ...textStrips(pdf, { text: subtitle.replace(/\s+/g, ' '), tone: 'neutral' }, page.width),
  ];
  return drawStack(lines, page.left, top);
}

function drawFooters(pdf: Pdf, { footer, locale }: Sheet) {
  const lines = footer.flatMap((text) =>
    textStrips(pdf, { text, style: 'detail' }, page.width - PAGE_NUMBER_WIDTH).slice(0, 1),
  );
  const { count } = pdf.bufferedPageRange();
  for (let index = 0; index < count; index++) {
    pdf.switchToPage(index);
    pdf.rect(page.left, page.footer - 5, page.width, 0.5).fill(colours.rule);
    drawStack(lines, page.left, page.footer);
    const text = wordsIn(locale).t('pdf.page', { page: index + 1, pages: count });
    drawStack(
      textStrips(pdf, { text, style: 'label', align: 'right' }, page.width),
      page.left,
      page.footer,
    );
  }
}

export function buildPdf(sheet: Sheet) {
  const pdf = new PDFDocument({
    size: 'A4',
    margin: 0,
    bufferPages: true,
    lang: sheet.locale,
    displayTitle: true,
    info: {
      Title: `${sheet.reference}: ${sheet.title}`,
      Author: sheet.organisation.name,
      Creator: 'Toeboard',
      CreationDate: sheet.madeAt,
    },
  });
  drawSections(pdf, sheet, drawTitle(pdf, sheet, drawLetterhead(pdf, sheet.organisation)));
  drawFooters(pdf, sheet);
  pdf.end();
  return buffer(pdf);
}
