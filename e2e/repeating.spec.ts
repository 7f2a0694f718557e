import {
  button,
  expect,
  input,
  openList,
  pickDay,
  startNew,
  stored,
  test,
  text,
} from './fixtures';

const setToday = (page, day) =>
  page.clock.setSystemTime(`${day}T12:00:00+09:00`);
const paid = async owner =>
  (await stored(owner, 'costs'))
    .map(({ date, amount }) => `${date} ${amount}`)
    .sort();
const trip = {
  title: 'Kyoto',
  kind: 'trip',
  startAt: '2026-03-08T09:00:00+09:00',
  endAt: '2026-03-12T18:00:00+09:00',
};

test.beforeEach(({ page }) => setToday(page, '2026-03-10'));

test('rent logs itself, at the amount of its day, until it is paused', async ({
  page,
  open,
  owner,
}) => {
  const flat = await owner.put('projects', { name: 'Flat' });
  await open(owner);
  await startNew(page, 'Cost');
  await input(page, 'Amount').fill('90000');
  await input(page, 'Note').fill('Rent');
  await button(page, 'Repeat or refund').click();
  await page.getByRole('button', { name: /^Repeat:/ }).click();
  await text(page, 'Every month').click();
  await expect(text(page, 'Next on Apr 10, 2026')).toBeVisible();
  await button(page, 'Save').click();

  await openList(page, 'Repeating costs');
  await expect(text(page, '¥1,080,000 a year')).toBeVisible();
  await setToday(page, '2026-04-11');
  await page.reload();
  await text(page, 'Rent').click();
  await input(page, 'Amount').fill('95000');
  await page.getByRole('button', { name: /^Project:/ }).click();
  await text(page, 'Flat').click();
  await button(page, 'Save').click();
  await expect(text(page, '¥1,140,000 a year')).toBeVisible();

  await setToday(page, '2026-05-11');
  await page.reload();
  await button(page, 'Actions for Rent').click();
  await text(page, 'Pause').click();
  await expect(text(page, 'Paused')).toBeVisible();
  await setToday(page, '2026-06-11');
  await page.reload();
  await button(page, 'Actions for Rent').click();
  await text(page, 'Resume').click();
  await expect(text(page, 'Coming next')).toBeVisible();
  await expect
    .poll(() => paid(owner))
    .toEqual(['2026-03-10 90000', '2026-04-10 90000', '2026-05-10 95000']);
  expect(
    (await stored(owner, 'costs')).filter(cost => cost.projectId === flat.id),
  ).toMatchObject([{ date: '2026-05-10' }]);
});

test('a trip’s cost with a note takes four taps, and the next keeps its day, currency and link', async ({
  page,
  open,
  owner,
}) => {
  const { id } = await owner.put('events', trip);
  await owner.put('costs', {
    date: '2026-03-08',
    currency: 'EUR',
    eventId: id,
  });
  await open(owner);
  await button(page, 'Add').click();
  await button(page, 'Cost').click();
  await expect(input(page, 'Amount')).toBeFocused();
  await page.keyboard.type('12');
  await input(page, 'Note').click();
  await page.keyboard.type('Tea');
  await button(page, 'Save').click();

  await startNew(page, 'Cost');
  await input(page, 'Amount').fill('13');
  await page.getByRole('radio', { name: 'Yesterday' }).click();
  await button(page, 'Save and add another').click();
  await expect(input(page, 'Amount')).toHaveValue('');
  await expect(input(page, 'Amount')).toBeFocused();
  await page.keyboard.type('14');
  await button(page, 'Save').click();

  await startNew(page, 'Cost');
  await input(page, 'Amount').fill('15');
  await pickDay(page, button(page, 'Other day'), '2072-03-10');
  await button(page, 'Save').click();
  await expect(text(page, 'Save this cost in 2072?')).toBeVisible();
  await button(page, 'Save anyway').click();

  const onTrip = { currency: 'EUR', eventId: id };
  await expect
    .poll(async () =>
      (await stored(owner, 'costs')).sort((a, b) => a.amount - b.amount),
    )
    .toMatchObject([
      onTrip,
      { ...onTrip, date: '2026-03-10', note: 'Tea' },
      { ...onTrip, date: '2026-03-09' },
      { ...onTrip, date: '2026-03-09' },
      { date: '2072-03-10', eventId: null },
    ]);
});

test('a partial refund unsettles its event, and is shared as its cost was', async ({
  page,
  open,
  owner,
}) => {
  const event = await owner.put('events', trip);
  await owner.put('costs', {
    amount: 9000,
    date: '2026-03-08',
    note: 'Tickets',
    eventId: event.id,
    splits: [
      { mode: 'exact', userId: owner.id, amount: 6000 },
      { mode: 'exact', name: 'Ken', amount: 3000 },
    ],
  });
  await owner.put('events', { ...trip, id: event.id, settled: true });
  await open(owner);
  await openList(page, 'Costs');
  await button(page, 'Actions for Tickets').click();
  await text(page, 'Log a refund').click();
  await button(page, 'Unsettle').click();
  await input(page, 'Amount').fill('3000');
  await input(page, 'Share 1').fill('1500');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('¥500 is left to share.');
  await input(page, 'Share 1').fill('2000');
  await button(page, 'Save').click();
  await expect(
    page.getByRole('button', { name: /Refund.*−¥3,000/ }),
  ).toBeVisible();
  await expect
    .poll(async () => (await stored(owner, 'costs')).find(cost => cost.refund))
    .toMatchObject({
      eventId: event.id,
      splits: [{ amount: 2000 }, { name: 'Ken', amount: 1000 }],
    });
});

test('a cost added from a filtered list passes the filter, and the month outlives its last cost', async ({
  page,
  open,
  owner,
}) => {
  await owner.put('costs', { date: '2026-01-05', note: 'Old' });
  await open(owner);
  await openList(page, 'Costs');
  await button(page, 'Month: All').click();
  await text(page, 'January 2026').click();
  await button(page, 'Actions for Old').click();
  await text(page, 'Delete').click();
  await expect(button(page, 'Month: January 2026')).toBeVisible();
  await button(page, 'Add cost').click();
  await input(page, 'Amount').fill('700');
  await input(page, 'Amount').press('Enter');
  await expect.poll(() => paid(owner)).toEqual(['2026-01-31 700']);
});
