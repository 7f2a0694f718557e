import {
  button,
  expect,
  openTab,
  relaunch,
  seed,
  stored,
  test,
  text,
} from './fixtures';

const STATEMENT = `Statement for March

Date;Description;Amount
01/03/2026;Bakery;-4,20
01/03/2026;Bakery;-4,20
02/03/2026;Bookshop;-19,00
03/03/2026;Bookshop;5,00
04/03/2026;Kiosk;lost`;

const choose = async (page, content) => {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose files').click();
  await (
    await chooser
  ).setFiles({
    name: 'march.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
};

const radio = (page, name) => page.getByRole('radio', { name, exact: true });

test('a statement is previewed, imported once, and undone after a restart', async ({
  page,
  server,
  open,
}) => {
  const owner = await server.register({ currency: 'EUR' });
  const amounts = async () =>
    (await stored(owner, 'costs')).map(cost => cost.amount).sort();
  const openImport = async () => {
    await openTab(page, 'Settings');
    await button(page, 'Import').click();
  };
  await seed(owner, {
    costs: [{ amount: 1900, currency: 'EUR', date: '2026-03-01' }],
  });
  await open(owner);
  await openImport();
  await choose(page, STATEMENT);
  await radio(page, 'The day').click();
  await button(page, 'EUR').click();

  await expect(text(page, '€8.40')).toBeVisible();
  await expect(radio(page, 'Already logged 1')).toBeVisible();
  await radio(page, 'Unreadable 1').click();
  await expect(text(page, 'Line 8')).toBeVisible();
  await radio(page, 'Money in 1').click();
  await button(page, 'Take in Bookshop').click();
  await button(page, 'Import 3 costs').click();
  await expect.poll(amounts).toEqual([1900, 420, 420, 500]);

  await relaunch(page);
  await openImport();
  await choose(page, STATEMENT);
  await expect(radio(page, 'Imported before 3')).toBeVisible();
  await expect(text(page, '0 costs')).toBeVisible();

  await button(page, 'Close the preview').click();
  await button(page, 'Undo: march.csv').click();
  await button(page, 'Undo import').click();
  await expect.poll(amounts).toEqual([1900]);
});

test('an empty Log offers it, and a file that is no CSV is refused', async ({
  page,
  owner,
  open,
}) => {
  await open(owner);
  await button(page, 'Import past costs').click();
  await choose(page, '%PDF-1.7');
  await expect(page.getByRole('alert')).toContainText('is not a CSV file');
});

test('a file of mostly income says that its signs were guessed, and one tap turns them', async ({
  page,
  owner,
  open,
}) => {
  await open(owner);
  await openTab(page, 'Settings');
  await button(page, 'Import').click();
  await choose(
    page,
    `Date,Description,Amount,Currency
2026-03-02,Acme,3000,JPY
2026-03-09,Globex,4000,JPY
2026-03-20,Paper,-230,JPY`,
  );
  await expect(button(page, 'Import 2 costs')).toBeVisible();
  await button(page, 'Costs are the negative ones').click();
  await expect(radio(page, 'Money in 2')).toBeVisible();
  await button(page, 'Import 1 cost').click();
  await expect
    .poll(() => stored(owner, 'costs'))
    .toMatchObject([{ amount: 230 }]);
});
