import {
  button,
  expect,
  input,
  openList,
  PASSWORD,
  pickDay,
  relaunch,
  seed,
  startNew,
  stored,
  syncNow,
  test,
  text,
} from './fixtures';

const inDays = days =>
  new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);

const underWay = {
  startAt: `${inDays(-1)}T00:00:00Z`,
  endAt: `${inDays(1)}T23:00:00Z`,
};

const tapTwice = async (page, control) => {
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  await page.mouse.dblclick(x + width / 2, y + height / 2, { delay: 100 });
};

test('a form outlives a reload, a relaunch and an ended session, but not Discard', async ({
  open,
  owner,
}) => {
  const page = await open(owner);
  await startNew(page, 'Cost');
  await input(page, 'Amount').fill('12+30');
  await input(page, 'Note').fill('Stamps');
  await syncNow(page);
  await page.reload();
  await expect(input(page, 'Amount')).toHaveValue('12+30');

  await relaunch(page);
  await expect(input(page, 'Note')).toHaveValue('Stamps');

  await input(page, 'Amount').fill('77');
  await owner.call('POST', '/account/password', {
    currentPassword: PASSWORD,
    newPassword: `${PASSWORD}!`,
  });
  await syncNow(page);
  await page.locator('input[type=password]').fill(`${PASSWORD}!`);
  await page.locator('input[type=password]').press('Enter');
  await expect(input(page, 'Amount')).toHaveValue('77');
  await expect(input(page, 'Note')).toHaveValue('Stamps');

  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await syncNow(page);
  await relaunch(page);
  await openList(page, 'Costs');
  await expect(text(page, 'No costs yet')).toBeVisible();
});

test('a second tab leaves the first its form, and takes it over once that is closed', async ({
  open,
  owner,
}) => {
  const first = await open(owner);
  await startNew(first, 'Cost');
  await input(first, 'Amount').fill('64');
  await syncNow(first);

  const second = await first.context().newPage();
  await second.goto(first.url());
  await openList(second, 'Costs');
  await expect(text(second, 'No costs yet')).toBeVisible();

  await first.close();
  await relaunch(second);
  await expect(input(second, 'Amount')).toHaveValue('64');
});

test('a double tap acts once, and one Undo restores several deletions', async ({
  open,
  owner,
}) => {
  await seed(owner, {
    costs: ['Bus', 'Tea'].map(note => ({ note, date: inDays(-1) })),
    'expiry-items': [
      { name: 'Eggs', expiresOn: inDays(1) },
      { name: 'Fish', expiresOn: inDays(2) },
    ],
  });
  const page = await open(owner);
  await tapTwice(page, button(page, 'Mark Eggs used'));
  await expect(button(page, 'Mark Eggs used')).toBeHidden();

  await startNew(page, 'Cost');
  await input(page, 'Amount').fill('5');
  await tapTwice(page, button(page, 'Save'));
  await expect.poll(() => stored(owner, 'costs')).toHaveLength(3);
  await expect(button(page, 'Mark Fish used')).toBeVisible();

  for (const note of ['Bus', 'Tea']) {
    await button(page, new RegExp(`for ${note}$`)).click();
    await text(page, 'Delete').click();
  }
  await expect(text(page, '2 deleted')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(text(page, /^(Bus|Tea)$/)).toHaveCount(2);
});

test('a refusal shows on the event, and after an unlink Reopen saves', async ({
  open,
  owner,
  partner,
}) => {
  const event = await partner.put('events', {
    ...underWay,
    title: 'Dinner',
    sharedWith: [owner.id],
  });
  const page = await open(owner);
  await text(page, 'Dinner').click();
  await button(page, 'Add cost').click();
  await input(page, 'Amount').fill('900');
  await input(page, 'Note').fill('Wine');
  await button(page, 'Payer, link and splits').click();
  await page.getByRole('radio', { name: 'Partner' }).click();
  await partner.put('events', { ...event, settled: true });
  await button(page, 'Save').click();
  await expect(
    text(page, /^Not saved: Wine\. The event is settled/),
  ).toHaveCount(2);

  await button(page, 'Review').click();
  await partner.call('DELETE', '/partner');
  await syncNow(page);
  await button(page, 'Reopen Wine').click();
  await button(page, 'Save').click();
  await expect
    .poll(() => stored(owner, 'costs'))
    .toMatchObject([{ note: 'Wine', amount: 900, payerId: owner.id }]);
});

test('the cost editor guesses only what was not entered', async ({
  open,
  owner,
}) => {
  const project = await owner.put('projects', { name: 'Garden' });
  const trip = await owner.put('events', {
    ...underWay,
    title: 'London',
    kind: 'trip',
  });
  await owner.put('costs', { currency: 'GBP', eventId: trip.id });
  await owner.put('costs', {
    note: 'Seeds',
    date: inDays(0),
    projectId: project.id,
  });
  const page = await open(owner);
  const partOfTrip = page.getByRole('checkbox', { name: 'Part of London' });

  await text(page, 'Seeds').click();
  await partOfTrip.click();
  await partOfTrip.click();
  await expect(text(page, 'Garden')).toBeVisible();
  await button(page, 'Back').click();

  await startNew(page, 'Cost');
  await partOfTrip.click();
  await input(page, 'Amount').fill('200');
  await partOfTrip.click();
  await button(page, 'Payer, link and splits').click();
  await page.getByRole('switch', { name: /^Spread/ }).click();
  await pickDay(page, button(page, 'Other day'), inDays(-1));
  await button(page, 'Save').click();
  await expect
    .poll(async () =>
      (await stored(owner, 'costs')).find(cost => cost.amount === 200),
    )
    .toMatchObject({ currency: 'JPY', splits: [{ periodStart: inDays(-1) }] });
});

test('an offered check-in is typed over', async ({ open, owner }) => {
  const goal = await owner.put('goals', {
    title: 'Savings',
    kind: 'checkIn',
    startsOn: inDays(-3),
    currency: 'JPY',
  });
  await owner.put('goal-entries', {
    goalId: goal.id,
    date: inDays(-1),
    value: 50_000,
  });
  const page = await open(owner);
  await button(page, /^Savings/).click();
  await button(page, 'Check in').click();
  await expect(input(page, 'Amount')).toHaveValue('50000');
  await expect(input(page, 'Amount')).toBeFocused();
  await page.keyboard.type('3000', { delay: 30 });
  await expect(input(page, 'Amount')).toHaveValue('3000');
});
