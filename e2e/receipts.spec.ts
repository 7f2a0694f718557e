import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { startModel } from '../server/testing/aiStandIn';
import {
  button,
  expect,
  input,
  openTab,
  seed,
  signIn,
  startNew,
  syncNow,
  test,
  text,
} from './fixtures';
import { startServer } from './server';

const RECEIPT = path.join(__dirname, '../server/receipts/testing/english.png');

const operate = ({ dataDir }, ...words) =>
  execFileSync(
    process.execPath,
    [path.join(__dirname, '../dist/server/cli.js'), ...words],
    { env: { DATA_DIR: dataDir } },
  );

const choosePhoto = async (page, file = RECEIPT, name = 'From photo') => {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, name).click(),
  ]);
  await chooser.setFiles(file);
};

const photo = page => button(page, 'Enlarge the photo');

const costsOf = async client =>
  (await client.call('GET', '/costs')).body.records;

test('10. Photo import for non-subscriber', async ({ page, owner, open }) => {
  await open(owner);
  await startNew(page, 'Cost');
  await input(page, 'Amount').fill('500');
  await button(page, 'From photo').click();

  await expect(
    page.getByRole('heading', { name: 'Subscription' }),
  ).toBeVisible();
  await expect(page.getByText('No payment is taken')).toBeVisible();
  await button(page, 'Restore').click();
  await expect(page.getByText('no active subscription')).toBeVisible();

  await button(page, 'Subscribe').click();
  await expect(input(page, 'Amount')).toHaveValue('500');
  await choosePhoto(page);
  await expect(photo(page)).toBeVisible();
});

test('the operator grants what the server will not sell', async ({ page }) => {
  const model = await startModel();
  const server = await startServer(model.env);
  try {
    const owner = await server.register();
    await signIn(page, server.url, owner);
    await startNew(page, 'Cost');
    await button(page, 'From photo').click();
    await button(page, 'Subscribe').click();
    await expect(page.getByText('its operator grants')).toBeVisible();

    operate(server, 'grant-subscription', owner.email);
    await button(page, 'Restore').click();
    model.fails();
    await choosePhoto(page);
    await expect(page.getByText('could not be read')).toBeVisible();
    await expect(input(page, 'Amount')).toHaveValue('');
    await expect(photo(page)).toBeVisible();

    model.says('{"total": 870, "currency": "JPY", "date": null}');
    await button(page, 'Try again').click();
    await expect(input(page, 'Amount')).toHaveValue('870');
    await expect(page.getByText('The date could not be read')).toBeVisible();
  } finally {
    await Promise.all([server.stop(), model.close()]);
  }
});

test('a reading keeps what was typed, and leaves with its photo', async ({
  page,
}) => {
  const model = await startModel();
  const server = await startServer({
    ...model.env,
    ALLOW_LOCAL_PURCHASE: 'true',
  });
  const reads = async fields => {
    model.says(JSON.stringify(fields));
    await choosePhoto(page);
  };
  const cafe = {
    total: 20.35,
    currency: 'GBP',
    date: '2031-01-20',
    note: 'CAFE',
  };
  try {
    const owner = await server.register();
    await owner.call('POST', '/subscription');
    await signIn(page, server.url, owner);
    await startNew(page, 'Cost');
    await input(page, 'Note').fill('With Mum');
    await reads(cafe);
    await expect(input(page, 'Amount')).toHaveValue('20.35');
    await expect(page.getByText('2031, which is still to come')).toBeVisible();

    await reads({});
    await expect(page.getByText('No total or date')).toBeVisible();
    await expect(input(page, 'Amount')).toHaveValue('');

    await input(page, 'Amount').fill('500');
    await reads({ ...cafe, date: null });
    await expect(page.getByText('The photo says £20.35')).toBeVisible();
    await button(page, 'Save').click();
    await expect
      .poll(() => costsOf(owner))
      .toMatchObject([
        {
          amount: 500,
          currency: 'JPY',
          note: 'With Mum',
          date: expect.not.stringContaining('2031'),
        },
      ]);
  } finally {
    await Promise.all([server.stop(), model.close()]);
  }
});

test('anyone can attach a photo unread', async ({ page, owner, open }) => {
  await open(owner);
  await startNew(page, 'Cost');
  await input(page, 'Amount').fill('500');
  await choosePhoto(page, RECEIPT, 'Attach a photo only');
  await expect(photo(page)).toBeVisible();
  await button(page, 'Save').click();
  await expect
    .poll(() => costsOf(owner))
    .toMatchObject([
      { amount: 500, source: 'manual', imagePath: expect.any(String) },
    ]);
});

test.describe('a subscriber', () => {
  test.beforeEach(({ owner }) => owner.call('POST', '/subscription'));

  test('confirms a cost read from a photo, and sees the photo on another device', async ({
    page,
    owner,
    open,
  }) => {
    await open(owner);
    await startNew(page, 'Cost');
    await choosePhoto(page);
    await expect(button(page, 'Reading the receipt…')).toBeVisible();
    await expect(input(page, 'Amount')).toHaveValue('20.35');
    expect(await costsOf(owner)).toEqual([]);

    await button(page, 'Save').click();
    await expect
      .poll(() => costsOf(owner))
      .toMatchObject([
        {
          amount: 2035,
          currency: 'GBP',
          date: '2026-11-03',
          category: 'eating out',
          note: 'CORNER CAFE',
          source: 'photo',
        },
      ]);

    const other = await open(owner, {});
    await text(other, 'CORNER CAFE').click();
    await photo(other).click();
    await expect(
      other.getByRole('dialog').getByRole('img', { name: 'Receipt photo' }),
    ).toBeAttached();
  });

  test('saves offline, and the photo uploads after a restart', async ({
    page,
    owner,
    open,
  }) => {
    await open(owner);
    await startNew(page, 'Cost');
    await page.route(/\/(media|sync)/, route => route.abort());
    await choosePhoto(page);
    await expect(page.getByText('Needs connection to read')).toBeVisible();
    await input(page, 'Amount').fill('640');
    await input(page, 'Note').fill('Lunch');
    await button(page, 'Save').click();
    await expect(button(page, 'Save')).toBeHidden();

    await page.reload();
    await text(page, 'Lunch').click();
    await expect(photo(page)).toBeVisible();

    await page.unrouteAll();
    await syncNow(page);
    await expect
      .poll(async () => {
        const [cost] = await costsOf(owner);
        return (await owner.call('GET', `/media/${cost?.imagePath}`)).status;
      })
      .toBe(200);
  });

  test('leaves no photo on the server after discarding the form', async ({
    page,
    owner,
    open,
  }) => {
    await open(owner);
    await startNew(page, 'Cost');
    const [upload] = await Promise.all([
      page.waitForResponse('**/media?*'),
      choosePhoto(page),
    ]);
    const url = `/media/${(await upload.json()).path}`;
    await expect(input(page, 'Amount')).toHaveValue('20.35');
    expect((await owner.call('GET', url)).status).toBe(200);

    await page.getByRole('button', { name: /^(Back|Close|Cancel)$/ }).click();
    await button(page, 'Discard').click();
    await expect
      .poll(async () => (await owner.call('GET', url)).status)
      .toBe(404);
  });

  test('is asked before signing out with a photo that the server refused', async ({
    page,
    owner,
    open,
  }) => {
    await open(owner);
    await page.route('**/media?*', route =>
      route.fulfill({ status: 413, json: { error: 'photosFull' } }),
    );
    await startNew(page, 'Cost');
    await choosePhoto(page);
    await input(page, 'Amount').fill('640');
    await button(page, 'Save').click();
    await openTab(page, 'Settings');
    await expect(
      page.getByRole('button', { name: /1 photo is waiting/ }),
    ).toBeVisible();
    await button(page, 'Sign out').click();
    await expect(page.getByText('1 photo has not reached')).toBeVisible();
  });

  test('gets an empty form with the photo after 30 seconds', async ({
    page,
    owner,
    open,
  }) => {
    await page.clock.install();
    await open(owner);
    await page.route('**/ai/receipt', () => {});
    await startNew(page, 'Cost');
    await Promise.all([
      page.waitForRequest('**/ai/receipt'),
      choosePhoto(page),
    ]);
    await page.clock.fastForward(30_000);

    await expect(page.getByText('Reading took too long')).toBeVisible();
    await expect(input(page, 'Amount')).toHaveValue('');
    await button(page, 'Remove the photo').click();
    await expect(photo(page)).toBeHidden();
  });

  test('is told that a file is no image', async ({ page, owner, open }) => {
    await open(owner);
    await startNew(page, 'Cost');
    await choosePhoto(page, __filename);
    await expect(page.getByText('not a readable image')).toBeVisible();
    await expect(photo(page)).toBeHidden();
  });

  test('is led to the paywall once it has ended, and keeps every cost', async ({
    page,
    server,
    owner,
    open,
  }) => {
    await seed(owner, { costs: [{ source: 'photo' }] });
    const before = await costsOf(owner);
    await open(owner);
    await startNew(page, 'Cost');
    await page.route('**/media?*', route => {
      operate(server, 'end-subscription', owner.email);
      return route.continue();
    });
    await choosePhoto(page);
    await expect(page.getByText('Your subscription ended')).toBeVisible();

    await button(page, 'Back').click();
    await expect(photo(page)).toBeVisible();
    await button(page, 'From photo').click();
    await expect(button(page, 'Subscribe')).toBeVisible();
    expect(await costsOf(owner)).toEqual(before);
  });
});

test('subscribing needs a connection', async ({ page, owner, open }) => {
  await open(owner);
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Subscription/ }).click();
  await page.context().setOffline(true);
  await button(page, 'Subscribe').click();
  await expect(page.getByRole('alert')).toContainText('Needs connection');
});
