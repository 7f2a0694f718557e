import {
  button,
  expect,
  input,
  openList,
  openTab,
  startNew,
  stored,
  syncNow,
  test,
  text,
} from './fixtures';

const openPartner = async page => {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Partner/ }).click();
};

/** Records the notifications that the page shows, since a headless browser shows none. */
const watchNotifications = page =>
  page.evaluate(() => {
    window.shown = [];
    window.Notification = class extends EventTarget {
      static permission = 'granted';
      static requestPermission = async () => 'granted';
      constructor(title, { body }) {
        super();
        Object.assign(this, { title, body, close: () => {} });
        window.shown.push(this);
      }
    };
  });

const notifications = page =>
  page.evaluate(() =>
    window.shown.map(({ title, body }) => `${title}: ${body}`),
  );

test('two people link by a code in any case, and either can unlink', async ({
  open,
  owner,
  server,
}) => {
  const page = await open(owner);
  const other = await open(
    await server.register({ displayName: 'Partner' }),
    {},
  );
  await openPartner(page);
  await button(page, 'Make a code').click();
  const code = await page.getByTestId('invite-code').textContent();
  await input(page, 'Your partner’s code').fill(code);
  await button(page, 'Link').click();
  await expect(page.getByText('That is your own code')).toBeVisible();

  await openPartner(other);
  await input(other, 'Your partner’s code').fill('ZZZZZZ');
  await button(other, 'Link').click();
  await expect(other.getByText('No invite has this code')).toBeVisible();
  await input(other, 'Your partner’s code').fill(code.toLowerCase());
  await button(other, 'Link').click();
  await expect(text(other, 'Linked with Owner')).toBeVisible();
  await expect(text(page, 'Linked with Partner')).toBeVisible();

  const { partnerId } = (await owner.call('GET', '/account')).body;
  const event = await owner.put('events', {
    title: 'Onsen',
    sharedWith: [partnerId],
  });
  await owner.put('costs', { eventId: event.id });
  await syncNow(other);
  await button(other, 'Unlink').click();
  await expect(
    other.getByText('Each of you keeps a private copy'),
  ).toContainText('Not settled yet: • “Onsen”: You pay Owner ¥500.');
  await other
    .getByRole('dialog')
    .getByRole('button', { name: 'Unlink' })
    .click();
  await expect(button(other, 'Make a code')).toBeVisible();
});

test('4. Event settlement', async ({ open, owner, partner }) => {
  const page = await open(owner);
  await startNew(page, 'Event');
  await input(page, 'Title').fill('Dinner');
  await page.getByRole('switch', { name: 'Share with Partner' }).click();
  await button(page, 'Save').click();
  await text(page, 'Dinner').click();
  await button(page, 'Add cost').click();
  await input(page, 'Amount').fill('2000');
  await input(page, 'Note').fill('Sushi');
  await button(page, 'Save').click();
  await expect(text(page, '+¥1,000')).toBeVisible();
  await expect(text(page, '−¥1,000')).toBeVisible();
  await expect(text(page, 'Partner pays you ¥1,000.')).toBeVisible();

  await expect.poll(() => stored(partner, 'costs')).toHaveLength(1);
  const other = await open(partner, {});
  await text(other, 'Dinner').click();
  await expect(text(other, 'You pay Owner ¥1,000.')).toBeVisible();

  await button(page, 'Mark settled').click();
  await text(page, 'Sushi').click();
  await expect(
    page.getByText('This cost is locked because “Dinner” is settled'),
  ).toBeVisible();
  await expect(button(page, 'Save')).toBeHidden();
  await expect
    .poll(() => stored(owner, 'costs'))
    .toMatchObject([{ locked: true }]);

  await syncNow(other);
  await button(other, 'Unsettle').click();
  await expect
    .poll(() => stored(owner, 'costs'))
    .toMatchObject([{ locked: false }]);
  await syncNow(page);
  await expect(input(page, 'Amount')).toHaveValue('2000');
});

test('6. Wish without partner', async ({ open, owner }) => {
  const page = await open(owner);
  await watchNotifications(page);
  await startNew(page, 'Wish');
  await input(page, 'Title').fill('See the aurora');
  await page.getByRole('radio', { name: 'Proposed' }).click();
  await button(page, 'Save').click();
  await expect(text(page, 'Set a partner in Settings')).toBeVisible();
  await expect
    .poll(() => stored(owner, 'wishes'))
    .toMatchObject([{ phase: 'proposed' }]);
  expect(await notifications(page)).toEqual([]);
});

test('7. Wish approval', async ({ open, owner, partner }) => {
  const page = await open(owner);
  const other = await open(partner, {});
  await Promise.all([page, other].map(watchNotifications));
  await openList(page, 'Wish list');
  await button(page, 'Add wish').click();
  await input(page, 'Title').fill('Pottery class');
  await page.getByRole('radio', { name: 'Proposed' }).click();
  await button(page, 'Save').click();
  await expect(text(page, 'Pottery class')).toBeVisible();
  await expect(button(page, 'Approve')).toBeHidden();

  await expect.poll(() => stored(partner, 'wishes')).toHaveLength(1);
  await syncNow(other);
  await expect
    .poll(() => notifications(other))
    .toEqual(['Owner proposed a wish: Pottery class']);
  await other.evaluate(() => {
    const click = new Event('click');
    window.shown[0].onclick?.(click);
    window.shown[0].dispatchEvent(click);
  });
  await button(other, 'Approve').click();

  await expect
    .poll(() => stored(owner, 'wishes'))
    .toMatchObject([{ approvedBy: partner.id }]);
  await syncNow(page);
  await expect(page.getByRole('group', { name: 'Approved' })).toContainText(
    'Pottery class',
  );
  await syncNow(page);
  expect(await notifications(page)).toEqual([
    'Partner approved your wish: Pottery class',
  ]);
  expect(await notifications(other)).toHaveLength(1);
});

test('several notices all show on Log, and Lists marks what waits', async ({
  open,
  owner,
  partner,
}) => {
  const mine = await owner.put('wishes', { title: 'Boat', phase: 'proposed' });
  const page = await open(owner);
  await partner.put('wishes', { ...mine, phase: 'idea' });
  await partner.put('wishes', { title: 'Opera', phase: 'proposed' });
  await syncNow(page);
  await expect(text(page, 'Partner proposed a wish')).toBeVisible();
  await text(page, 'Partner rejected your wish').click();
  await button(page, 'Back').click();
  await expect(text(page, 'Partner rejected your wish')).toBeHidden();

  await openList(page, 'Wish list 1 to decide');
  await button(page, 'Approve').click();
  await button(page, 'Back').click();
  await expect(button(page, 'Wish list')).toBeVisible();
  await openTab(page, 'Log');
  await expect(text(page, 'Partner proposed a wish')).toBeHidden();
});

test('a reopened cost says what locks it, asks before it is left, and saves once unsettled', async ({
  open,
  owner,
  partner,
}) => {
  const event = await partner.put('events', { sharedWith: [owner.id] });
  await owner.put('costs', {
    note: 'Taxi',
    date: '2026-12-01',
    eventId: event.id,
  });
  const page = await open(owner);
  await page.context().setOffline(true);
  await text(page, 'Taxi').click();
  await input(page, 'Amount').fill('4321');
  await button(page, 'Save').click();
  await partner.put('events', { ...event, settled: true });
  await page.context().setOffline(false);

  await button(page, 'Review').click();
  await button(page, 'Reopen Taxi').click();
  await expect(page.getByText('This cost is locked because')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Open the event').click();
  await button(page, 'Unsettle').click();
  await button(page, 'Back').click();
  await button(page, 'Save').click();
  await expect
    .poll(() => stored(owner, 'costs'))
    .toMatchObject([{ amount: 4321 }]);
});

test('an event shared just before unlinking can be reopened, saved and deleted from Sync', async ({
  open,
  owner,
  partner,
}) => {
  for (const title of ['Onsen', 'Picnic']) {
    await owner.put('events', { title });
  }
  const page = await open(owner);
  await page.context().setOffline(true);
  await openTab(page, 'Events');
  for (const title of ['Onsen', 'Picnic']) {
    await text(page, title).click();
    await button(page, 'Edit event').click();
    await page.getByRole('switch', { name: 'Share with Partner' }).click();
    await input(page, 'Place').fill('Hakone');
    await button(page, 'Save').click();
    await button(page, 'Back').click();
  }
  await partner.call('DELETE', '/partner');
  await page.context().setOffline(false);

  await openTab(page, 'Log');
  await button(page, 'Review').click();
  await button(page, 'Reopen Onsen').click();
  await button(page, 'Save').click();
  await button(page, 'Reopen Picnic').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('heading', { name: 'Sync' })).toBeVisible();
  await expect
    .poll(() => stored(owner, 'events'))
    .toMatchObject([{ title: 'Onsen', place: 'Hakone', sharedWith: [] }]);
});
