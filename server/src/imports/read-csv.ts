import { pipeline } from 'node:stream/promises';
import { setImmediate as breathe } from 'node:timers/promises';
import { limits } from '@toeboard/domain';
import type { Encoding } from '@toeboard/domain/admin';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import { Refusal } from '../refusal';
import {
  addLine,
  bestOf,
  HEADING_LINES,
  textAllowance,
  type Likeness,
  type Line,
  type Table,
} from './table';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_BYTES = 16 * 1024;
const MOST_CHUNKS_IN_A_ROW = 64;

const LENIENT: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
  trim: true,
};

// Given a whole file at once, some versions of Node read Windows-1252 as Latin-1, and lose € and ’.
export function* decode(file: Buffer, encoding: Encoding) {
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    for (let start = 0; start < file.length; start += CHUNK_BYTES) {
      yield decoder.decode(file.subarray(start, start + CHUNK_BYTES), { stream: true });
    }
    yield decoder.decode();
  } catch {
    throw new Refusal('wrong_encoding');
  }
}

/** Counting delimiters would be misled by a title, or by commas in the names of a semicolon file. */
const delimiterOf = (start: string, likeness: Likeness) =>
  bestOf(DELIMITERS, (delimiter) => {
    const options = { ...LENIENT, delimiter, to: HEADING_LINES, skip_records_with_error: true };
    return likeness(parseAtOnce(start, options).map((cells, row) => ({ row, cells })));
  });

export async function readCsv(
  file: Buffer,
  encoding: Encoding,
  likeness: Likeness,
): Promise<Table> {
  const chunks = [...decode(file, encoding)];
  const [start = ''] = chunks;
  // UTF-16 is valid in the other encodings, but every second character is then this one.
  if (/\0.\0/.test(start)) throw new Refusal('wrong_encoding');

  const lines: Line[] = [];
  const allow = textAllowance();
  let chunksInRow = 0;
  const parser = parse({
    ...LENIENT,
    delimiter: delimiterOf(start, likeness),
    on_record(cells, { records, empty_lines, invalid_field_length: uneven }) {
      // The parser is slow on rows of uneven length, even empty ones.
      if (uneven > 2 * limits.importRows) throw new Refusal('import_too_large');
      chunksInRow = 0;
      addLine(
        lines,
        records + empty_lines,
        cells.map((cell) => cell && allow(cell)),
      );
      return null;
    },
  });
  function brokenRow() {
    const row = parser.info.records + parser.info.empty_lines + 1;
    return new Refusal('import_unreadable', ({ t }) => t('imports.brokenRow', { row }));
  }

  async function* paced() {
    for (const chunk of chunks) {
      if ((chunksInRow += 1) > MOST_CHUNKS_IN_A_ROW) throw brokenRow();
      yield chunk;
      await breathe();
    }
  }

  await pipeline(paced, parser.resume()).catch((error: unknown) => {
    throw error instanceof CsvError ? brokenRow() : error;
  });
  return { sheets: [], sheet: null, lines };
}
