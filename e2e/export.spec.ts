import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';

import {
  button,
  expect,
  openTab,
  pickDay,
  seed,
  stored,
  test,
  text,
} from './fixtures';

const NOTE = 'tea, "large"\n晚餐 crème 🍜';

const COSTS = [
  { amount: 1999, currency: 'USD', date: '2026-04-30', note: NOTE },
  { amount: 870, date: '2026-05-01', note: '=1+1' },
  { amount: 2400, date: '2026-06-01' },
];

const openExport = async page => {
  await openTab(page, 'Settings');
  await button(page, 'Export CSV').click();
};

const field = (page, label) =>
  page.getByRole('button', { name: new RegExp(`^${label}: `) });

const download = async page => {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export').click(),
  ]);
  const bytes = readFileSync(await file.path());
  return {
    name: file.suggestedFilename(),
    bytes,
    lines: parse(bytes, { bom: true }),
    rows: parse(bytes, { bom: true, columns: true }),
  };
};

test('11. CSV export', async ({ page, owner, open }) => {
  await seed(owner, { costs: COSTS });
  await open(owner);
  await openExport(page);

  const { name, bytes, lines, rows } = await download(page);
  expect(name).toBe('costs.csv');
  expect(bytes.toString()).toMatch(/^\ufeffid,ownerId,amount,/);
  expect(lines).toHaveLength(1 + 3);
  expect(rows).toMatchObject([
    { amount: '1999', amountDecimal: '19.99', note: NOTE },
    { amount: '870', note: "'=1+1" },
    { amount: '2400' },
  ]);
});

for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Kiritimati']) {
  test(`exports a date range in ${timezoneId}`, async ({ owner, open }) => {
    await seed(owner, { costs: COSTS });
    const page = await open(owner, { timezoneId });
    await openExport(page);

    await pickDay(page, field(page, 'From'), '2026-05-01');
    await pickDay(page, field(page, 'To'), '2026-04-01');
    await expect(button(page, 'Export')).toBeDisabled();
    await pickDay(page, field(page, 'To'), '2026-05-31');

    await expect(text(page, '1 row')).toBeVisible();
    expect((await download(page)).rows).toMatchObject([{ date: '2026-05-01' }]);
  });
}

test('exports other records, offline', async ({ page, owner, open }) => {
  await seed(owner, { goals: [{ title: 'Two trips' }] });
  await open(owner);
  await page.context().setOffline(true);
  await openExport(page);
  await expect(text(page, '0 rows')).toBeVisible();

  await field(page, 'Records').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Goals', exact: true })
    .click();

  const { name, rows } = await download(page);
  expect(name).toBe('goals.csv');
  expect(rows).toMatchObject([{ title: 'Two trips' }]);
  expect(JSON.parse(rows[0].targets)).toHaveLength(1);
});

test('brings everything into another account, once', async ({
  page,
  server,
  owner,
  open,
}) => {
  await seed(owner, { costs: COSTS, goals: [{ title: 'Two trips' }] });
  await open(owner);
  await openTab(page, 'Settings');
  await button(page, 'Export everything').click();
  await expect(text(page, '4 records')).toBeVisible();
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export').click(),
  ]);

  const newcomer = await server.register();
  const theirs = await open(newcomer, {});
  await openTab(theirs, 'Settings');
  await button(theirs, 'Import').click();
  const choose = async () => {
    const chooser = theirs.waitForEvent('filechooser');
    await button(theirs, 'Choose files').click();
    await (await chooser).setFiles(await file.path());
  };
  await choose();
  await button(theirs, 'Import 4 records').click();
  await expect
    .poll(async () => (await stored(newcomer, 'costs')).map(({ note }) => note))
    .toEqual(expect.arrayContaining([NOTE, '=1+1']));

  await choose();
  await expect(text(theirs, 'There is nothing to add.')).toBeVisible();
});
