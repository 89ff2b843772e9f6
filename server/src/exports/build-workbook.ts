import writeExcelFile from 'write-excel-file/node';
import type { Cell, Heading } from './table';

interface Workbook {
  sheet: string;
  headings: Heading[];
  /** Each is the JSON of some rows. Text crosses to a thread far faster than a million cells do. */
  pages: string[];
}

const FORMATS = { day: 'yyyy-mm-dd', time: 'yyyy-mm-dd hh:mm' };
const HEADING_STYLE = {
  fontWeight: 'bold',
  textColor: '#ffffff',
  backgroundColor: '#00227c',
  alignVertical: 'top',
  wrap: true,
} as const;

const DATE = /^\d{4}-\d\d-\d\d( \d\d:\d\d:\d\d)?$/;
const EXCELS_FIRST_TRUE_DAY = '1900-03-01';

/** Text is stored as text, so none of it can become a formula. */
function cellOf(cell: Cell, type: Heading['type']) {
  const isDate = typeof cell === 'string' && DATE.test(cell) && cell >= EXCELS_FIRST_TRUE_DAY;
  if (!type || !isDate) return cell;
  const [day, time = '00:00'] = cell.split(' ');
  const value = new Date(`${day}T${time}Z`);
  return Number.isNaN(value.getTime()) ? cell : { value, type: Date, format: FORMATS[type] };
}

const SAMPLED_ROWS = 200;
const [NARROWEST, WIDEST] = [11, 48];

function widthOf(title: string, cells: Cell[]) {
  const lengths = cells.map((cell) => String(cell ?? '').length + 2);
  return Math.min(WIDEST, Math.max(NARROWEST, title.length / 2 + 4, ...lengths));
}

export function buildWorkbook({ sheet, headings, pages }: Workbook) {
  const rows = pages.flatMap((page) => JSON.parse(page) as Cell[][]);
  const sample = rows.slice(0, SAMPLED_ROWS);
  const columns = headings.map(({ title }, index) => ({
    width: widthOf(
      title,
      sample.map((row) => row[index]),
    ),
  }));
  const data = [
    headings.map(({ title }) => ({ value: title, ...HEADING_STYLE })),
    ...rows.map((row) => headings.map(({ type }, index) => cellOf(row[index], type))),
  ];
  return writeExcelFile(data, { sheet, columns, stickyRowsCount: 1 }).toBuffer();
}
