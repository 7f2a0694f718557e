import { randomUUID } from 'node:crypto';

import { callerOf } from '../server/testing/client';
import {
  button,
  expect,
  input,
  openTab,
  PASSWORD,
  signIn,
  startNew,
  syncNow,
  test,
  text,
} from './fixtures';
import { startServer } from './server';

const field = (page, label) => page.getByLabel(label, { exact: true });

const row = (page, start) =>
  page.getByRole('button', { name: new RegExp(`^${start}`) });

const addTask = async (page, title) => {
  await startNew(page, 'Task');
  await input(page, 'Title').fill(title);
  await button(page, 'Save').click();
  await expect(text(page, title)).toBeVisible();
};

/** The page still loads, but the API is out of reach. */
const cutSync = page => page.context().route('**/sync', route => route.abort());
const mendSync = page => page.context().unroute('**/sync');

const titlesOf = async client =>
  (await client.call('GET', '/tasks')).body.records.map(t => t.title).sort();

const storedKeys = page =>
  page.evaluate(
    () =>
      new Promise(resolve => {
        indexedDB.open('life-organizer').onsuccess = ({ target }) => {
          const store = target.result
            .transaction('entries')
            .objectStore('entries');
          store.getAllKeys().onsuccess = keys => resolve(keys.target.result);
        };
      }),
  );

test('12. Offline edit', async ({ open, owner }) => {
  const page = await open(owner);
  const second = await open(owner, {});

  await page.context().setOffline(true);
  await addTask(page, 'Call the dentist');
  await expect(text(page, '1 edit is waiting to sync')).toBeVisible();
  expect(await titlesOf(owner)).toEqual([]);

  await page.context().setOffline(false);
  await expect(text(page, '1 edit is waiting to sync')).toBeHidden();
  await expect(text(second, 'Call the dentist')).toBeVisible({
    timeout: 40_000,
  });
});

test('registers, names each fault, and stays signed in', async ({
  page,
  server,
  owner,
}) => {
  await page.goto(`${server.url}/app/`);
  await page.getByRole('radio', { name: 'I am new' }).click();
  await field(page, 'E-mail').fill('not an address');
  await field(page, 'Password').fill('short');
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toHaveText([
    /Enter an e-mail address/,
    'Use at least 8 characters',
  ]);

  await field(page, 'E-mail').fill(owner.email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toHaveText(/already has an account/);

  const email = `${randomUUID()}@example.com`;
  await field(page, 'E-mail').fill(` ${email.toUpperCase()} `);
  await button(page, 'Create account').click();
  await expect(text(page, 'Nothing logged yet')).toBeVisible();

  await page.reload();
  await openTab(page, 'Settings');
  await expect(text(page, email)).toBeVisible();
});

test('a wrong password shows an error and stays on the screen', async ({
  page,
  server,
  owner,
}) => {
  await page.goto(`${server.url}/app/`);
  await field(page, 'E-mail').fill(owner.email);
  await field(page, 'Password').fill('not the password');
  await button(page, 'Sign in').click();

  await expect(page.getByRole('alert')).toHaveText('Wrong e-mail or password');
  await expect(field(page, 'E-mail')).toHaveValue(owner.email);
});

test('a closed server says whom to ask', async ({ page }) => {
  const closed = await startServer({
    REGISTRATION_OPEN: 'false',
    OPERATOR_CONTACT: 'admin@example.com',
  });
  try {
    await page.goto(`${closed.url}/app/`);
    await button(page, 'Forgot your password?').click();
    await expect(page.getByText('Ask admin@example.com to set')).toBeVisible();
    await page.getByRole('radio', { name: 'I am new' }).click();
    await expect(page.getByText('takes no new accounts')).toBeVisible();
    await expect(button(page, 'Create account')).toBeHidden();
  } finally {
    await closed.stop();
  }
});

test('an app killed right after Save has the record, and syncs it', async ({
  open,
  owner,
}) => {
  const page = await open(owner);
  await cutSync(page);
  await addTask(page, 'Buy stamps');
  const address = page.url();
  const next = await page.context().newPage();
  await page.close();

  await next.goto(address);
  await expect(text(next, 'Buy stamps')).toBeVisible();
  await mendSync(next);
  await expect.poll(() => titlesOf(owner)).toEqual(['Buy stamps']);
});

test('two tabs lose nothing', async ({ open, owner }) => {
  const left = await open(owner);
  const right = await left.context().newPage();
  await right.goto(left.url());
  await cutSync(left);
  await addTask(right, 'From the right');
  await addTask(left, 'From the left');
  await right.close();

  await mendSync(left);
  await expect
    .poll(() => titlesOf(owner))
    .toEqual(['From the left', 'From the right']);
  await cutSync(left);
  await left.reload();
  await expect(text(left, 'From the left')).toHaveCount(1);
  await expect(text(left, 'From the right')).toHaveCount(1);
});

test('two tabs that both sync leave one whole ledger', async ({
  open,
  owner,
}) => {
  const left = await open(owner);
  const right = await left.context().newPage();
  await right.goto(left.url());
  const titles = ['First', 'Second', 'Third'];
  for (const [index, title] of titles.entries()) {
    await addTask(index % 2 ? right : left, title);
    await expect.poll(() => titlesOf(owner)).toContain(title);
  }
  await syncNow(right);

  await cutSync(left);
  await left.reload();
  for (const title of titles) {
    await expect(text(left, title)).toHaveCount(1);
  }
});

test('signing out with unsent edits asks first, and keeps them', async ({
  open,
  owner,
  server,
}) => {
  const page = await open(owner);
  await cutSync(page);
  await addTask(page, 'Unsent');
  await openTab(page, 'Settings');
  await button(page, 'Sign out').click();
  await expect(
    page.getByText('1 edit has not reached the server'),
  ).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Sign out').click();
  await button(page, 'Sign out anyway').click();
  await expect(button(page, 'Sign in')).toBeVisible();

  await mendSync(page);
  await signIn(page, server.url, owner);
  await expect.poll(() => titlesOf(owner)).toEqual(['Unsent']);
});

test('a rejected edit says what and why, and can be reopened or discarded', async ({
  open,
  owner,
  partner,
}) => {
  const event = await partner.put('events', { sharedWith: [owner.id] });
  const today = new Date().toISOString().slice(0, 10);
  for (const fields of [{ note: 'Taxi' }, { category: 'Lunch' }]) {
    await owner.put('costs', { ...fields, date: today, eventId: event.id });
  }
  const page = await open(owner);
  await cutSync(page);
  for (const note of ['Taxi', 'Lunch']) {
    await text(page, note).click();
    await input(page, 'Amount').fill('4321');
    await button(page, 'Save').click();
  }
  await expect(text(page, '2 edits are waiting to sync')).toBeVisible();
  await partner.put('events', { ...event, settled: true });
  await mendSync(page);

  await button(page, 'Review').click();
  await expect(page.getByText('The event is settled')).toHaveCount(2);
  await button(page, 'Discard Lunch').click();
  await button(page, 'Discard').click();

  await partner.put('events', { ...event, settled: false });
  await syncNow(page);
  await button(page, 'Reopen Taxi').click();
  await expect(input(page, 'Amount')).toHaveValue('4321');
  await button(page, 'Save').click();
  await expect(text(page, 'Everything is synced').last()).toBeVisible();
  const { records } = (await owner.call('GET', '/costs')).body;
  expect(
    records.map(cost => `${cost.note || cost.category} ${cost.amount}`).sort(),
  ).toEqual(['Lunch 1000', 'Taxi 4321']);
});

test('currency and week start reach another device', async ({
  open,
  owner,
}) => {
  const page = await open(owner);
  await openTab(page, 'Settings');
  await row(page, 'Currency').click();
  await row(page, 'EUR').click();
  await row(page, 'Week starts on').click();
  await button(page, 'Saturday').click();
  await expect(row(page, 'Sync')).toContainText('Everything is synced');

  const second = await open(owner, {});
  await openTab(second, 'Settings');
  await expect(row(second, 'Currency')).toContainText('EUR');
  await expect(row(second, 'Week starts on')).toContainText('Saturday');
});

for (const [locale, currency, weekStart] of [
  ['en-GB', 'GBP', 1],
  ['ja', 'JPY', 0],
  ['de', 'EUR', 1],
]) {
  test(`a browser in ${locale} starts an account in ${currency}`, async ({
    open,
    server,
  }) => {
    const email = `${randomUUID()}@example.com`;
    const { body } = await callerOf(server.url)('POST', '/auth/register', {
      email,
      password: PASSWORD,
    });
    const call = callerOf(server.url, body.accessToken);
    await open({ email }, { locale });
    await expect
      .poll(async () => (await call('GET', '/preferences')).body.records)
      .toMatchObject([{ currency, weekStart }]);
  });
}

test('a new password signs the other device out, with its edits kept', async ({
  open,
  owner,
}) => {
  const page = await open(owner);
  const second = await open(owner, {});
  await cutSync(second);
  await addTask(second, 'Kept');

  await openTab(page, 'Settings');
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('not the password');
  await field(page, 'New password').fill('a new password');
  await button(page, 'Save').click();
  await expect(text(page, 'That is not your current password')).toBeVisible();
  await field(page, 'Current password').fill(PASSWORD);
  await button(page, 'Save').click();
  await expect(text(page, 'Password changed')).toBeVisible();

  await mendSync(second);
  await expect(second.getByText('Please sign in again')).toBeVisible();
  await field(second, 'Password').fill('a new password');
  await button(second, 'Sign in').click();
  await openTab(page, 'Log');
  await expect(text(page, 'Kept')).toBeVisible({ timeout: 40_000 });
});

test('deleting the account clears the device, and the partner carries on', async ({
  open,
  owner,
  partner,
  server,
}) => {
  const event = await owner.put('events', {
    title: 'Shared trip',
    sharedWith: [partner.id],
  });
  await partner.put('costs', {
    note: 'Ferry',
    date: '2026-01-01',
    eventId: event.id,
  });
  const page = await open(owner);
  const theirs = await open(partner, {});
  await openTab(theirs, 'Events');
  await expect(text(theirs, 'Shared trip')).toBeVisible();

  await openTab(page, 'Settings');
  await button(page, 'Delete account').click();
  const deleteWith = async password => {
    await page.getByLabel('Password', { exact: true }).fill(password);
    await button(page, 'Delete my account').click();
    await button(page, 'Delete').click();
  };
  await deleteWith('not the password');
  await expect(text(page, 'That is not your current password')).toBeVisible();
  await deleteWith(PASSWORD);
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await storedKeys(page)).toEqual(['#identity', 'session']);
  const login = await page.request.post(`${server.url}/auth/login`, {
    data: { email: owner.email, password: PASSWORD },
  });
  expect(login.status()).toBe(401);

  await syncNow(theirs);
  await openTab(theirs, 'Log');
  await expect(text(theirs, /are no longer linked/)).toBeVisible();
  await text(theirs, 'Ferry').click();
  await input(theirs, 'Amount').fill('700');
  await button(theirs, 'Save').click();
  await expect
    .poll(async () => (await partner.call('GET', '/costs')).body.records)
    .toMatchObject([{ note: 'Ferry', amount: 700 }]);
});

test('no screen calls an account empty before its records have come', async ({
  page,
  server,
  owner,
}) => {
  await owner.put('costs', { note: 'Taxi', date: '2026-12-01' });
  await cutSync(page);
  await page.goto(`${server.url}/app/`);
  await page.locator('input').first().fill(owner.email);
  await page.locator('input[type=password]').fill(PASSWORD);
  await page.keyboard.press('Enter');
  await expect(text(page, 'Your records are on their way')).toBeVisible();
  await expect(text(page, 'Nothing logged yet')).toBeHidden();
  for (const tab of ['Events', 'Insights', 'Log']) {
    await openTab(page, tab);
    await expect(
      page.getByRole('heading', { name: tab, exact: true }),
    ).toBeVisible();
    await expect(
      text(page, 'Your records are on their way').and(
        page.locator(':not([aria-hidden=true] *)'),
      ),
    ).toBeVisible();
  }

  await mendSync(page);
  await syncNow(page);
  await expect(text(page, 'Taxi')).toBeVisible();
});
