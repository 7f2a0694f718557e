import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';

import { startServer } from '../testing';
import { catalogueSize } from './catalogue';
import { importExport } from './importExport';

const HEADER = 'code\turl\tproduct_name\tbrands\tcategories';
const TEA =
  '012345000676\t\t"Thé" vert, 12" 緑茶\tLeaf,Leaf Ltd\tDrinks,en:Teas';
const PLAIN = `${HEADER}\n${TEA}\n`;
const TEA_FIELDS = {
  name: '"Thé" vert, 12" 緑茶',
  brand: 'Leaf',
  category: 'Teas',
};

let server;
let user;

beforeEach(async () => {
  server = await startServer();
  user = await server.register();
});
afterEach(() => server.close());

const load = (content, onProgress?) =>
  importExport(
    server.context.db,
    Readable.from([Buffer.from(content)]),
    onProgress,
  );

const lookUp = code =>
  user.call('GET', `/products/lookup?code=${encodeURIComponent(code)}`);

const quoted = delimiter =>
  PLAIN.trim()
    .replace(/[^\t\n]+/g, cell => `"${cell.replaceAll('"', '""')}"`)
    .replaceAll('\t', delimiter);

it.each([
  ['as exported', PLAIN],
  ['gzipped', gzipSync(PLAIN)],
  ['with a BOM and CRLF', `\ufeff${PLAIN.replaceAll('\n', '\r\n')}`],
  ['in UTF-16', Buffer.from(`\ufeff${PLAIN}`, 'utf16le')],
  ['under a title, with empty rows', `Products\n\n${PLAIN}\n\t\t\t\t\n`],
  ['with commas', quoted(',')],
  ['with semicolons', quoted(';')],
  ['with quoted tabs', quoted('\t')],
  [
    'with its columns in another order',
    PLAIN.replace(/.+/g, line => line.split('\t').reverse().join('\t')),
  ],
])('reads a file %s', async (_, content) => {
  expect(await load(content)).toMatchObject({ rows: 1, imported: 1 });
  expect((await lookUp('012345000676')).body).toEqual({
    code: '012345000676',
    codeType: 'upc',
    ...TEA_FIELDS,
  });
});

it('says which rows it skipped and why, and keeps the rest', async () => {
  const report = await load(
    Buffer.concat([
      Buffer.from(
        [
          HEADER,
          '\t\tNo code',
          '49012347\t\t \t\t',
          '4.90123E+12\t\tRounded\t\t',
          'the rest of a broken line',
          '49012347\t\tA\tstray\ttab\there',
          '80135876\t\t"Unclosed\t\t',
          '55123457\t\t',
        ].join('\n'),
      ),
      Buffer.from('Thé\t\t\n', 'latin1'),
    ]),
  );
  expect(report).toMatchObject({ rows: 7, imported: 1 });
  expect([...report.skipped].map(([why, { lines }]) => [why, lines])).toEqual([
    ['no code', [2]],
    ['no product name', [3]],
    [expect.stringMatching(/^code rounded/), [4]],
    ['code is not a barcode', [5]],
    ['more cells than the header', [6]],
    [expect.stringMatching(/^garbled/), [8]],
  ]);
  expect((await lookUp('80135876')).body.name).toBe('"Unclosed');
});

it.each([
  ['empty', '', /no header/],
  ['JSONL', '{"code":"49012347","product_name":"Tea"}\n', /no header/],
  ['a gzip file cut short', gzipSync(PLAIN).subarray(0, -12), /end of file/],
])('refuses a file that is %s', async (_, content, cause) => {
  await expect(load(content)).rejects.toMatchObject({
    message: expect.stringMatching(cause),
  });
});

it('can be run again, and the later row wins', async () => {
  await load(`${PLAIN}49012347\t\tGum\n`);
  await load(`${HEADER}\n12345000676\t\tOld\n0012345000676\t\tNew\n`);
  expect(await catalogueSize(server.context.db)).toBe(2);
  expect((await lookUp('012345000676')).body.name).toBe('New');
});

it('stores a long file in batches, and tells of each', async () => {
  const rows = Array.from({ length: 2_500 }, (_, at) => `${at + 1}\t\tItem`);
  const progress = [];
  await load([HEADER, ...rows].join('\n'), report =>
    progress.push(report.rows),
  );
  expect(progress).toEqual([1_000, 2_000]);
  expect(await catalogueSize(server.context.db)).toBe(2_500);
});

it("makes any name fit a user's product", async () => {
  await load(
    `${HEADER}\n49012347\t\ta\0b${'🍜'.repeat(150)}\t\t${'c'.repeat(90)}`,
  );
  const { body } = await lookUp('49012347');
  expect(user.make('products', body).name).toBe(`a b${'🍜'.repeat(98)}`);
});

it.each([
  ['0012345000676', '012345000676'],
  ['012345000676', '０ １２３４５ ０００６７ ６'],
  ['04252614', '0042100005264'],
  ['0042100005264', '04252614'],
  ['0000080135876', '80135876'],
])('finds a row filed as %s by %s', async (filed, asked) => {
  await load(`${HEADER}\n${filed}\t\tFound`);
  expect((await lookUp(asked)).body.name).toBe('Found');
});

it('prefers the code as asked to its other form', async () => {
  await load(`${HEADER}\n01234565\t\tShort\n012345000065\t\tLong`);
  expect((await lookUp('01234565')).body.name).toBe('Short');
  expect((await lookUp('012345000065')).body.name).toBe('Long');
});

it('answers 404 for a miss, 400 for no code and 401 for no token', async () => {
  expect(await lookUp('49012347')).toMatchObject({
    status: 404,
    body: { error: 'notFound' },
  });
  expect((await lookUp(' ')).status).toBe(400);
  expect((await lookUp('a\0b')).status).toBe(400);
  expect((await server.call('GET', '/products/lookup?code=1')).status).toBe(
    401,
  );
});
