import { pipeline, type Readable, type Transform } from 'node:stream';
import { createGunzip } from 'node:zlib';

import { type Info, type Options, parse } from 'csv-parse';

import { foldLabel } from '@domain/fold';

const HEAD_BYTES = 64 * 1024;
const ROW_BYTES = 4 * 1024 * 1024;
const DELIMITERS = ['\t', ',', ';'];

type Bytes = AsyncIterable<Buffer>;

/** The cells that the catalogue uses, as the file has them. */
export type ExportRow = {
  line: number;
  code: string;
  name: string;
  brands: string;
  categories: string;
  /** Has more cells than the header, so they cannot be told apart. */
  isShifted: boolean;
};

/** The start of a stream, and all of it again. */
const peek = async (source: Bytes): Promise<[Buffer, Bytes]> => {
  const chunks = source[Symbol.asyncIterator]();
  let head = Buffer.alloc(0);
  while (head.length < HEAD_BYTES) {
    const { done, value } = await chunks.next();
    if (done) {
      break;
    }
    head = Buffer.concat([head, value]);
  }
  async function* whole(): Bytes {
    yield head;
    yield* { [Symbol.asyncIterator]: () => chunks };
  }
  return [head, whole()];
};

/** A failure reaches whoever reads the last stream, so the callback has nothing to do. */
const through = (source: Bytes, step: Transform): Transform =>
  pipeline(source, step, () => {});

const columnName = (cell: string): string =>
  foldLabel(cell.replaceAll('"', '')).replace(' ', '_');

/** Finds the header, which also tells how the file was saved. */
const layoutOf = (head: Buffer): { names: string[]; options: Options } => {
  const text = head.toString(head[0] === 0xff ? 'utf16le' : 'utf8');
  const lineEnds = text.includes('\n') ? ['\r\n', '\n'] : ['\r'];
  for (const [index, line] of text.split(lineEnds.at(-1) ?? '').entries()) {
    for (const delimiter of DELIMITERS) {
      const names = line.split(delimiter).map(columnName);
      if (names.includes('code') && names.includes('product_name')) {
        // The export itself has no quoting; a copy saved by another tool has.
        const isQuoted = delimiter !== '\t' || line.includes('"');
        const options: Options = {
          delimiter,
          record_delimiter: lineEnds,
          quote: isQuoted ? '"' : false,
          from_line: index + 2,
        };
        return { names, options };
      }
    }
  }
  throw new Error(
    'no header with the columns "code" and "product_name" was found. ' +
      'Use the CSV export of Open Food Facts (.csv or .csv.gz), not JSONL, Parquet or a workbook.',
  );
};

/** Streams the rows of an Open Food Facts export, gzipped or not. */
export async function* readExport(file: Readable): AsyncIterable<ExportRow> {
  const [start, stored] = await peek(file);
  const isGzip = start[0] === 0x1f && start[1] === 0x8b;
  const [head, bytes] = await peek(
    isGzip ? through(stored, createGunzip()) : stored,
  );
  const { names, options } = layoutOf(head);
  const [code, name, brands, categories] = [
    'code',
    'product_name',
    'brands',
    'categories',
  ].map(column => names.indexOf(column));

  const rows: AsyncIterable<{ record: string[]; info: Info }> = through(
    bytes,
    parse({
      ...options,
      bom: true,
      info: true,
      max_record_size: ROW_BYTES,
      relax_column_count: true,
      relax_quotes: true,
      skip_records_with_empty_values: true,
    }),
  );
  for await (const { record, info } of rows) {
    yield {
      line: info.lines,
      code: record[code] ?? '',
      name: record[name] ?? '',
      brands: record[brands] ?? '',
      categories: record[categories] ?? '',
      isShifted: record.slice(names.length).some(cell => cell.trim()),
    };
  }
}
