import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import type { Site } from './found-company';

const NAVY = '#00227c';
const INK = '#0f172a';

export type Section = [heading: string, ...paragraphs: string[]];

async function pdfOf(options: PDFKit.PDFDocumentOptions, draw: (pdf: PDFKit.PDFDocument) => void) {
  const pdf = new PdfDocument(options);
  draw(pdf);
  pdf.end();
  return { mime: 'application/pdf', content: [await buffer(pdf)] };
}

export const writtenPdf = ({ companyName, project }: Site, title: string, pages: Section[][]) =>
  pdfOf({ autoFirstPage: false, info: { Title: title } }, (pdf) => {
    pages.forEach((sections, index) => {
      pdf.addPage({ size: 'A4', margin: 56 }).rect(0, 0, pdf.page.width, 112).fill(NAVY);
      pdf.fillColor('white').font('Helvetica-Bold').fontSize(22).text(title, 56, 40);
      const page = `Page ${index + 1} of ${pages.length}`;
      pdf.font('Helvetica').fontSize(11).text([companyName, project.name, page].join('  ·  '));
      pdf.y = 140;
      for (const [heading, ...paragraphs] of sections) {
        pdf.fillColor(NAVY).font('Helvetica-Bold').fontSize(15).text(heading, { paragraphGap: 6 });
        pdf.fillColor(INK).font('Helvetica').fontSize(12);
        pdf.text(paragraphs.join('\n'), { lineGap: 3, paragraphGap: 6 }).moveDown();
      }
    });
  });

type Area = [label: string, x: number, y: number, width: number, height: number, fill: string];

const areas: Area[] = [
  ['SITE OFFICE', 90, 560, 130, 55, '#dbeafe'],
  ['WELFARE AND FIRST AID', 90, 625, 130, 55, '#dbeafe'],
  ['LAYDOWN', 880, 130, 190, 150, '#fef9c3'],
  ['SKIPS', 960, 310, 110, 70, '#fef9c3'],
  ['FUEL STORE', 960, 410, 110, 60, '#fee2e2'],
  ['WHEEL WASH', 870, 620, 100, 60, '#e2e8f0'],
  ['ASSEMBLY POINT', 90, 725, 130, 45, '#dcfce7'],
];

function drawBuilding(pdf: PDFKit.PDFDocument) {
  pdf.lineWidth(3).rect(260, 160, 480, 300).fillAndStroke('#f1f5f9', INK).lineWidth(0.5);
  const gridLine = (label: string, [x, y]: [number, number], to: [number, number]) => {
    pdf
      .moveTo(x, y)
      .lineTo(...to)
      .dash(8, { space: 4 })
      .stroke('#64748b')
      .undash();
    pdf.circle(x, y, 11).fillAndStroke('white', INK);
    pdf.fillColor(INK).text(label, x - 11, y - 4, { width: 22, align: 'center' });
  };
  const columns = [...'ABCDE'].map((label, index) => ({ label, x: 260 + index * 120 }));
  const rows = [...'1234'].map((label, index) => ({ label, y: 160 + index * 100 }));
  for (const { label, x } of columns) gridLine(label, [x, 115], [x, 480]);
  for (const { label, y } of rows) {
    gridLine(label, [215, y], [760, y]);
    for (const { x } of columns) pdf.rect(x - 6, y - 6, 12, 12).fill(INK);
  }
}

export const sitePlanPdf = ({ companyName, project }: Site, revision: string) =>
  pdfOf({ size: 'A3', layout: 'landscape', margin: 0, info: { Title: 'Site plan' } }, (pdf) => {
    pdf.fontSize(9).rect(24, 24, 1142, 794).stroke(INK);
    pdf.lineWidth(46).path('M820 700V130').stroke('#cbd5e1');
    pdf.lineWidth(12).path('M290 700V520H760M290 590H220').stroke('#86efac');
    pdf.lineWidth(4).path('M265 700H70V80H1100V700H855M785 700H315').stroke('#ec7414');
    drawBuilding(pdf);
    for (const [label, x, y, width, height, fill] of areas) {
      pdf.lineWidth(1).rect(x, y, width, height).fillAndStroke(fill, INK);
      pdf.fillColor(INK).text(label, x, y + height / 2 - 4, { width, align: 'center' });
    }
    pdf.text('GATE 1: PEOPLE', 252, 712).text('GATE 2: VEHICLES', 778, 712).text('N', 1130, 84);
    pdf.path('M1133 98l10 36l-10 -9l-10 9z').fill(INK).rect(766, 738, 400, 80).stroke(INK);
    pdf
      .font('Helvetica-Bold')
      .fontSize(16)
      .fillColor(NAVY)
      .text(`${project.name}: site plan`, 780, 752);
    pdf.font('Helvetica').fontSize(10).fillColor(INK).text(companyName, 780, 778);
    pdf.text(`Drawing ${project.code}-001  ·  Revision ${revision}  ·  Do not scale`, 780, 794);
  });
