import { randomUUID } from 'node:crypto';

import { addDays } from '../domain/dates/days';
import {
  button,
  expect,
  input,
  openTab,
  pickDay,
  relaunch,
  seed,
  startNew,
  syncNow,
  test,
  text,
} from './fixtures';

const at = day => `${day}T10:00:00+09:00`;
const choose = (page, name) =>
  page.getByRole('radio', { name, exact: true }).click();
const figure = (page, name) => page.getByRole('group', { name, exact: true });
const row = (page, name) => page.getByRole('button', { name });

// A Monday.
test.beforeEach(({ page }) => page.clock.setSystemTime(at('2027-03-15')));

test('a spending limit: suggested, previewed, told after a save, and raised', async ({
  owner,
  open,
}) => {
  const category = 'eating out';
  await seed(owner, {
    costs: [
      { date: '2026-12-05', amount: 23_000, category },
      { date: '2027-01-05', amount: 18_000, category },
      { date: '2027-02-05', amount: 20_000, category },
      { date: '2027-02-06', amount: 70_000, category: 'home' },
    ],
  });
  const page = await open(owner);

  await startNew(page, 'Goal');
  await button(page, 'Eat out less').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Enter a number')).toBeVisible();
  await button(page, 'Use ¥20,000').click();
  await expect(
    text(page, 'You would have met it in 2 of 3 months'),
  ).toBeVisible();
  await button(page, 'Save').click();
  await expect(figure(page, 'Current streak: 2 months')).toBeVisible();
  await expect(figure(page, '2 of 3 met: 67%')).toBeVisible();

  await button(page, 'Edit').click();
  await input(page, 'At most').fill('２６，０００');
  await button(page, 'Save').click();
  await expect(text(page, '¥26,000 left')).toBeVisible();
  await choose(page, 'History');
  await row(
    page,
    'December 2026 ¥23,000 of ¥20,000 · Missed by ¥3,000',
  ).click();
  await expect(row(page, /^Eating out.*¥23,000$/)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();

  await startNew(page, 'Cost');
  await input(page, 'Amount').fill('21800');
  await choose(page, 'Eating out');
  await button(page, 'Save').click();
  await expect(
    page.getByText('Eating out: ¥4,200 left this month'),
  ).toBeVisible();
});

test('a past period marks what it converts, and names what it leaves out', async ({
  owner,
  open,
}) => {
  const eventId = randomUUID();
  await seed(owner, {
    events: [
      {
        id: eventId,
        startAt: at('2027-01-05'),
        rates: [{ from: 'EUR', to: 'JPY', rate: 160 }],
      },
    ],
    costs: [
      { date: '2027-01-05', amount: 1000, currency: 'EUR', eventId },
      { date: '2027-02-05', amount: 2000, currency: 'USD' },
    ],
    goals: [
      {
        title: 'Thrift',
        kind: 'spend',
        period: 'month',
        currency: 'JPY',
        startsOn: '2027-01-01',
        targets: [{ from: '2027-01-01', value: 5000 }],
      },
    ],
  });
  const page = await open(owner);
  await openTab(page, 'Insights');
  await choose(page, 'Goals');
  await row(page, /^Thrift/).click();
  await choose(page, 'History');
  await expect(
    row(page, /^January 2027 ≈\s¥1,600 of ¥5,000 · Met/),
  ).toBeVisible();
  await expect(
    row(page, 'February 2027 ¥0 of ¥5,000, not counting $20.00 · Needs a rate'),
  ).toBeVisible();
});

test('two dates a month, archived and resumed without a miss', async ({
  owner,
  open,
}) => {
  const days = ['2027-01-09', '2027-01-23', '2027-02-06', '2027-02-14'];
  await seed(owner, {
    events: [...days, '2027-03-06', '2027-03-27'].map(day => ({
      kind: 'date',
      startAt: at(day),
    })),
  });
  const page = await open(owner);

  await openTab(page, 'Insights');
  await choose(page, 'Goals');
  await expect(text(page, 'No goals yet')).toBeVisible();
  await button(page, 'Two dates a month').click();
  await button(page, 'Save').click();
  await expect(text(page, '1 date to go')).toBeVisible();
  await expect(figure(page, 'Current streak: 2 months')).toBeVisible();

  await button(page, 'Archive').click();
  await expect(button(page, 'Resume')).toBeVisible();
  await page.clock.setSystemTime(at('2027-07-10'));
  await relaunch(page);
  await openTab(page, 'Insights');
  await choose(page, 'Goals');
  await button(page, 'Archived (1)').click();
  await row(page, /^Dates/).click();
  await button(page, 'Resume').click();
  await expect(text(page, '2 dates to go')).toBeVisible();
  await expect(figure(page, '2 of 2 met: 100%')).toBeVisible();
});

test('a weekly routine, whose streak grows when its task is checked', async ({
  owner,
  open,
}) => {
  const routine = {
    title: 'Laundry',
    seriesId: randomUUID(),
    recurrence: { type: 'weekly', weekdays: [1] },
  };
  await seed(owner, {
    tasks: [
      { ...routine, dueAt: at('2027-03-01'), doneAt: at('2027-03-01') },
      { ...routine, dueAt: at('2027-03-08'), doneAt: at('2027-03-11') },
      { ...routine, dueAt: at('2027-03-15') },
    ],
  });
  const page = await open(owner);

  await startNew(page, 'Goal');
  await choose(page, 'Keep a routine');
  await button(page, 'Routine: Any task').click();
  await button(page, 'Laundry').click();
  await choose(page, 'Week');
  await input(page, 'At least').fill('1');
  await button(page, 'Save').click();
  await expect(figure(page, 'Current streak: 2 weeks')).toBeVisible();

  await button(page, 'Back').click();
  await page.getByRole('checkbox', { name: 'Laundry', exact: true }).click();
  await row(page, /^Laundry, .*Reached this week/).click();
  await button(page, 'Open goal').click();
  await expect(figure(page, 'Current streak: 3 weeks')).toBeVisible();
});

test('daily check-ins made offline: backdated, one tap, undone, edited and synced', async ({
  owner,
  open,
}) => {
  const page = await open(owner);
  await page.context().setOffline(true);

  await startNew(page, 'Goal');
  await choose(page, 'Build up a number');
  await input(page, 'Name').fill('Walking');
  await input(page, 'Unit').fill('km');
  await choose(page, 'Day');
  await input(page, 'At least').fill('2.5');
  await button(page, 'Save').click();

  await button(page, 'Check in').click();
  await input(page, 'Amount (km)').fill('3');
  await pickDay(page, row(page, /^Date:/), '2027-03-16');
  await button(page, 'Save').click();
  await expect(text(page, 'Choose today or an earlier day')).toBeVisible();
  await pickDay(page, row(page, /^Date:/), '2027-03-14');
  await button(page, 'Save').click();
  await expect(figure(page, 'Current streak: 1 day')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Check in 3 km: Walking').click();
  await expect(text(page, 'Reached')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(text(page, '2.5 km to go')).toBeVisible();
  await button(page, 'Check in 3 km: Walking').click({ delay: 600 });
  await row(page, /^Walking, Reached today/).click();
  await button(page, 'Open goal').click();
  await expect(figure(page, 'Current streak: 2 days')).toBeVisible();

  await choose(page, 'History');
  await row(page, 'Today +3 km').click();
  await input(page, 'Amount (km)').fill('1');
  await button(page, 'Save').click();
  await expect(text(page, '1.5 km to go')).toBeVisible();

  await page.context().setOffline(false);
  await syncNow(page);
  await expect
    .poll(async () => {
      const { body } = await owner.call('GET', '/goal-entries');
      return body.records.map(({ date, value }) => [date, value]).sort();
    })
    .toEqual([
      ['2027-03-14', 3],
      ['2027-03-15', 1],
    ]);
});

test('money put aside and taken out, with a likely finishing date', async ({
  owner,
  open,
}) => {
  const page = await open(owner);
  const checkIn = async (direction, amount) => {
    await button(page, 'Check in').click();
    await choose(page, direction);
    await input(page, 'Amount').fill(amount);
    await button(page, 'Save').click();
  };

  await startNew(page, 'Goal');
  await button(page, 'Put money aside').click();
  await input(page, 'At least').fill('300,000');
  await pickDay(page, row(page, /^Starts:/), '2027-03-06');
  await expect(text(page, 'Put aside ¥300,000 by Aug 31, 2027')).toBeVisible();
  await button(page, 'Save').click();

  await checkIn('Put aside', '120000');
  await checkIn('Take out', '20000');
  await expect(text(page, '¥100,000 of ¥300,000')).toBeVisible();
  await expect(
    text(page, 'At this rate you get there on Apr 4, 2027'),
  ).toBeVisible();

  await choose(page, 'History');
  await row(page, 'Today −¥20,000').click();
  await button(page, 'Delete').click();
  await expect(text(page, '¥120,000 of ¥300,000')).toBeVisible();

  await button(page, 'Edit').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('tablist')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(row(page, /^Savings, ¥[\d,]+ to go/)).toBeVisible();
});

test("a long goal's whole life: its total, a milestone, all of its weeks and their records", async ({
  owner,
  open,
}) => {
  const goalId = randomUUID();
  const startsOn = addDays('2027-03-15', -70 * 7);
  await seed(owner, {
    goals: [
      {
        id: goalId,
        title: 'Running',
        kind: 'checkIn',
        period: 'week',
        unit: 'km',
        startsOn,
        targets: [{ from: startsOn, value: 15 }],
      },
    ],
    'goal-entries': Array.from({ length: 70 }, (_, week) => ({
      goalId,
      date: addDays(startsOn, week * 7),
      value: 16,
    })),
  });
  const page = await open(owner);
  await openTab(page, 'Insights');
  await choose(page, 'Goals');
  await row(page, /^Running/).click();
  await expect(text(page, '1,000 km on Jan 18, 2027')).toBeVisible();
  await expect(text(page, 'Next: 1,250 km, 130 km to go')).toBeVisible();

  await page.mouse.wheel(0, 500);
  await choose(page, 'All');
  await row(page, 'Nov 10 – Nov 16, 2025 · Met, 16 of 15 km').click();
  await row(page, /^Records: Nov 10 –/).click();
  await expect(text(page, '1 check-in')).toBeVisible();
});

test("a trip's budget counts its flight, and takes no name from a starter", async ({
  owner,
  open,
}) => {
  const eventId = randomUUID();
  await seed(owner, {
    events: [
      {
        id: eventId,
        title: 'Lisbon',
        startAt: at('2027-04-01'),
        endAt: at('2027-04-05'),
      },
    ],
    costs: [{ date: '2027-01-10', amount: 30_000, eventId }],
  });
  const page = await open(owner);

  await startNew(page, 'Goal');
  await button(page, 'Run 20 km a week').click();
  await choose(page, 'Limit spending');
  await input(page, 'At most').fill('80000');
  await button(page, 'One event: Any').click();
  await row(page, /^Lisbon/).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Lisbon' })).toBeVisible();
  await expect(text(page, '¥10,000 a day for the 5 days left')).toBeVisible();
});
