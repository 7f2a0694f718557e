import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { addDays } from '../domain/dates/days';
import { PHONE } from './browser';
import { test } from './camera';
import {
  button,
  expect,
  input,
  openList,
  pickDay,
  seed,
  text,
} from './fixtures';

const MILK = '4901234567894';

const inDays = count =>
  addDays(
    new Date().toLocaleDateString('sv', { timeZone: PHONE.timezoneId }),
    count,
  );

const shown = day =>
  new Date(day).toLocaleDateString('en-US', {
    dateStyle: 'medium',
    timeZone: 'UTC',
  });

const stored = async (account, entity) =>
  (await account.call('GET', `/${entity}`)).body.records;

const expectStored = (account, entity, records) =>
  expect.poll(() => stored(account, entity)).toMatchObject(records);

const scanFrom = async (page, list) => {
  await openList(page, list);
  await button(page, 'Scan').click();
};

const expiryDate = page => page.getByRole('button', { name: /^Expiry date/ });

test('8. Known barcode: the expiry form opens with today + 7', async ({
  owner,
  open,
  hold,
}) => {
  const milk = await owner.put('products', {
    code: MILK,
    name: 'Milk',
    shelfLifeDays: 7,
  });
  await hold('EAN13', MILK);
  const page = await open(owner);
  await scanFrom(page, 'Expiry');

  await expect(input(page, 'Name')).toHaveValue('Milk');
  await expect(expiryDate(page)).toContainText(shown(inDays(7)));
  await expect(page.locator('video')).toHaveCount(0);
  await button(page, 'Save').click();

  // The code was held throughout, yet one Save leads back to the list.
  await expect(button(page, 'Mark Milk used')).toBeVisible();
  await expectStored(owner, 'expiry-items', [
    { name: 'Milk', productId: milk.id, expiresOn: inDays(7) },
  ]);
});

test('9. Unknown QR: it is unrecognised and creates nothing', async ({
  owner,
  open,
  hold,
}) => {
  await hold('QRCode', 'https://example.com/menu');
  const page = await open(owner);
  await scanFrom(page, 'Expiry');

  await expect(text(page, 'Unrecognised code')).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, 'No dates to watch')).toBeVisible();
  for (const entity of ['expiry-items', 'shopping-items', 'products']) {
    expect(await stored(owner, entity)).toEqual([]);
  }
});

test("an item's label opens it, and shows its text", async ({
  owner,
  open,
  hold,
}) => {
  const { id } = await owner.put('expiry-items', { name: 'Stock' });
  await hold('QRCode', `item:${id}`);
  const page = await open(owner);
  await scanFrom(page, 'Expiry');

  await expect(input(page, 'Name')).toHaveValue('Stock');
  await expect(text(page, `item:${id}`)).toBeVisible();
});

test("someone else's label opens nothing", async ({
  owner,
  partner,
  open,
  hold,
}) => {
  const { id } = await partner.put('expiry-items');
  await hold('QRCode', `item:${id}`);
  const page = await open(owner);
  await scanFrom(page, 'Expiry');

  await expect(
    text(page, 'This label is not for one of your items'),
  ).toBeVisible();
  await expect(input(page, 'Name')).toHaveCount(0);
});

test('an unknown barcode is looked up once, and New product continues to the item', async ({
  owner,
  open,
  hold,
}) => {
  await hold('EAN8', '49012347');
  const page = await open(owner);
  let lookups = 0;
  await page.route('**/products/lookup*', async route => {
    lookups += 1;
    // Long enough for several more frames to show the code.
    await new Promise(resolve => setTimeout(resolve, 800));
    await route.continue();
  });
  await scanFrom(page, 'Expiry');

  await expect(text(page, 'New product')).toBeVisible();
  await expect(input(page, 'Code')).toHaveValue('49012347');
  await input(page, 'Name').fill('Tofu');
  await input(page, 'Shelf life in days').fill('５');
  await button(page, 'Save and continue').click();
  await expect(expiryDate(page)).toContainText(shown(inDays(5)));
  await button(page, 'Save').click();

  await expect(button(page, 'Mark Tofu used')).toBeVisible();
  await expectStored(owner, 'products', [
    { codeType: 'ean8', shelfLifeDays: 5 },
  ]);
  expect(lookups).toBe(1);
});

test('a catalogue product fills in a shopping item and is kept with it', async ({
  server,
  owner,
  open,
  hold,
}) => {
  const file = path.join(server.dataDir, 'export.csv');
  writeFileSync(file, 'code\tproduct_name\tbrands\n04252614\tMints\tCool\n');
  execFileSync(
    process.execPath,
    [path.join(__dirname, '../dist/server/cli.js'), 'import-products', file],
    { env: { DATA_DIR: server.dataDir } },
  );
  await hold('UPCE', '04252614');
  const page = await open(owner);
  await scanFrom(page, 'Shopping');

  await expect(input(page, 'Name')).toHaveValue('Mints');
  await button(page, 'Save').click();
  await expect(page.getByRole('checkbox', { name: 'Mints' })).toBeVisible();
  await expectStored(owner, 'products', [{ name: 'Mints', brand: 'Cool' }]);
  const [product] = await stored(owner, 'products');
  await expectStored(owner, 'shopping-items', [{ productId: product.id }]);
});

test('with the camera denied, a code is typed, also offline', async ({
  owner,
  open,
  context,
}) => {
  const page = await open(owner);
  await scanFrom(page, 'Shopping');
  await expect(text(page, 'The camera is not allowed')).toBeVisible();
  await button(page, 'Open settings').click();
  await expect(page.getByText(/open the site settings/)).toBeVisible();

  await input(page, 'Type the code').fill('012345000677');
  await button(page, 'Look up').click();
  await expect(page.getByText(/check digit is wrong/)).toBeVisible();

  await context.setOffline(true);
  await input(page, 'Type the code').fill('０ 12345 00067 6');
  await button(page, 'Look up').click();
  await expect(
    page.getByRole('alert').filter({ hasText: 'Needs connection' }),
  ).toBeVisible();
  await button(page, 'Enter the product yourself').click();
  await expect(input(page, 'Code')).toHaveValue('012345000676');
});

test('expiry items show on Log when near, and are used or discarded', async ({
  owner,
  open,
}) => {
  const project = await owner.put('projects', { name: 'Picnic' });
  await seed(owner, {
    'expiry-items': [
      { name: 'Rice', expiresOn: inDays(4) },
      { name: 'Eggs', expiresOn: inDays(3) },
      { name: 'Fish', expiresOn: inDays(-2) },
    ],
  });
  const page = await open(owner);
  await expect(text(page, /^(Rice|Eggs|Fish)$/)).toHaveText(['Fish', 'Eggs']);
  await button(page, 'Mark Fish discarded').click();
  await expect(text(page, 'Fish')).toHaveCount(0);

  await openList(page, 'Expiry');
  await button(page, 'Mark Eggs used').click();
  await page.getByRole('radio', { name: 'Finished' }).click();
  await expect(text(page, /^Used · /)).toBeVisible();
  await expect(text(page, /^Discarded · /)).toBeVisible();

  await button(page, 'Add item').click();
  await input(page, 'Name').fill('Ham');
  await input(page, 'Quantity').fill('2');
  await button(page, 'Save').click();
  await expect(text(page, 'Choose the expiry date')).toBeVisible();
  await pickDay(page, expiryDate(page), inDays(9));
  await page.getByRole('button', { name: /^Event or project/ }).click();
  await text(page, 'Picnic').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Ham × 2')).toBeVisible();
  await expect
    .poll(() => stored(owner, 'expiry-items'))
    .toContainEqual(
      expect.objectContaining({
        expiresOn: inDays(9),
        quantity: 2,
        projectId: project.id,
      }),
    );
});

test('a tap buys and offers a cost, a second undoes it, and Clear bought archives', async ({
  owner,
  open,
}) => {
  const page = await open(owner);
  await openList(page, 'Shopping');
  await button(page, 'Add item').click();
  await input(page, 'Name').fill('Bread');
  await button(page, 'Save').click();

  const bread = page.getByRole('checkbox', { name: 'Bread' });
  await bread.click();
  await expect(bread).toBeChecked();
  await bread.click();
  await expect(bread).not.toBeChecked();
  await expect(button(page, 'Add cost for Bread')).toHaveCount(0);

  await bread.click();
  await expect(text(page, 'Bought Bread')).toBeVisible();
  await page.reload();
  await button(page, 'Add cost for Bread').click();
  await input(page, 'Amount').fill('320');
  await button(page, 'Save').click();
  await expectStored(owner, 'costs', [{ amount: 320, note: 'Bread' }]);

  await button(page, 'Clear bought').click();
  await expect(text(page, 'Nothing to buy')).toBeVisible();
  await expectStored(owner, 'shopping-items', [
    { status: 'archived', boughtAt: expect.any(String) },
  ]);
});

test('scanning a product that is on the list opens its row', async ({
  owner,
  open,
  hold,
}) => {
  await owner.put('products', { code: MILK, name: 'Milk' });
  await owner.put('shopping-items', { name: 'milk' });
  await hold('EAN13', MILK);
  const page = await open(owner);
  await scanFrom(page, 'Shopping');
  await expect(page.getByText('already on your list')).toBeVisible();
  await input(page, 'Quantity').fill('2');
  await button(page, 'Save').click();
  await expectStored(owner, 'shopping-items', [{ quantity: 2 }]);
});

test('products are added, edited and deleted, one for each code', async ({
  owner,
  open,
}) => {
  const page = await open(owner);
  await openList(page, 'Products');
  await button(page, 'Add product').click();
  await input(page, 'Name').fill('Tea');
  await input(page, 'Code').fill('012345000677');
  await expect(page.getByRole('radio', { name: 'UPC' })).toBeChecked();
  await button(page, 'Save').click();
  await expect(page.getByText(/check digit is wrong/)).toBeVisible();
  await input(page, 'Code').fill('012345000676');
  await button(page, 'Save').click();

  await button(page, 'Add product').click();
  await input(page, 'Code').fill('0012345000676');
  await button(page, 'Save').click();
  await expect(text(page, 'You already have this code, as Tea')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Discard').click();

  await text(page, 'Tea').click();
  await input(page, 'Shelf life in days').fill('365');
  await button(page, 'Save').click();
  await text(page, '365 days').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'No products yet')).toBeVisible();
});
