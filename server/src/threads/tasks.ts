import { buildWorkbook } from '../exports/build-workbook';
import { buildPdf } from '../pdfs/layout/build-pdf';

/** What runs off the event loop. Each takes plain data and gives a file's bytes. */
const tasks = { buildPdf, buildWorkbook };
export type Tasks = typeof tasks;

export default function runTask({ name, input }: { name: keyof Tasks; input: never }) {
  return tasks[name](input);
}
