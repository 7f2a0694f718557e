import { randomUUID } from 'node:crypto';

import {
  button,
  expect,
  input,
  openTab,
  pickDay,
  seed,
  test,
  text,
} from './fixtures';

const at = day => `${day}T10:00:00+09:00`;
const row = (page, name) => page.getByRole('button', { name });
const choose = (page, name) =>
  page.getByRole('radio', { name, exact: true }).click();
const toggle = (page, name) =>
  page.getByRole('checkbox', { name, exact: true }).click();

const openTimeline = async page => {
  await openTab(page, 'Insights');
  await choose(page, 'Timeline');
};

const seedLife = owner => {
  const [eventId, goalId] = [randomUUID(), randomUUID()];
  return seed(owner, {
    events: [
      {
        id: eventId,
        title: 'Hot springs',
        kind: 'trip',
        startAt: at('2027-02-12'),
        endAt: at('2027-02-14'),
        place: 'Hakone',
        rating: 5,
        tags: ['winter'],
      },
      { title: 'Plum blossoms', startAt: at('2026-03-15') },
    ],
    costs: [
      { date: '2027-02-13', amount: 18_000, note: 'Ryokan', eventId },
      { date: '2027-02-13', amount: 700, note: 'Café au lait' },
      { date: '2027-03-02', amount: 500, note: 'Cafe', category: 'fun' },
    ],
    tasks: [
      { title: 'Postcards', dueAt: at('2027-01-30'), doneAt: at('2027-02-13') },
    ],
    goals: [
      {
        id: goalId,
        title: 'Running',
        kind: 'checkIn',
        unit: 'km',
        startsOn: '2027-02-08',
        targets: [{ from: '2027-02-08', value: 5 }],
      },
    ],
    'goal-entries': [{ goalId, date: '2027-02-13', value: 6 }],
  });
};

test.beforeEach(({ page }) => page.clock.setSystemTime(at('2027-03-15')));

test('What did I do on any given day?', async ({ owner, open }) => {
  await seedLife(owner);
  const page = await open(owner);
  await openTimeline(page);

  await pickDay(page, button(page, 'Go to a day'), '2027-02-13');
  await expect(text(page, '¥18,700')).toBeVisible();
  for (const name of [
    /^Hot springs.*★.5.*¥18,000/,
    /^Ryokan/,
    /^Café au lait/,
    'Running Goal reached · 6 of 5 km',
    'Running +6 km',
    'Postcards, Done',
  ]) {
    await expect(row(page, name)).toBeVisible();
  }

  await button(page, 'Next day').click();
  await expect(text(page, '1 event')).toBeVisible();
  await button(page, 'Next day').click();
  await expect(text(page, 'Nothing logged on this day')).toBeVisible();
});

test('a day of the year calendar opens in the timeline', async ({
  owner,
  open,
}) => {
  await seedLife(owner);
  const page = await open(owner);
  await openTimeline(page);

  await toggle(page, 'Calendar');
  await expect(button(page, 'Sat, Feb 13, 2027, ¥18,700')).toBeVisible();
  await choose(page, 'Events');
  await expect(row(page, /, 1 event$/)).toHaveCount(3);
  await button(page, 'Sat, Feb 13, 2027, 1 event').click();
  await button(page, 'Open: Sat, Feb 13, 2027').click();
  await expect(text(page, 'Total · 1 event · 4 other records')).toBeVisible();
});

test('search and filters total their matches, and follow an edit', async ({
  owner,
  open,
}) => {
  await seedLife(owner);
  const page = await open(owner);
  await openTimeline(page);

  await input(page, 'Search your log').pressSequentially('cafe');
  await expect(text(page, '¥1,200')).toBeVisible();
  await row(page, /^Café au lait/).click();
  await input(page, 'Amount').fill('900');
  await button(page, 'Save').click();
  await expect(text(page, '¥1,400')).toBeVisible();

  await button(page, 'Filters').click();
  await toggle(page, '#winter');
  await button(page, 'Show 0 records').click();
  await button(page, 'Clear filters').click();

  await input(page, 'Search your log').fill('hakone');
  await expect(text(page, 'Total · 1 event')).toBeVisible();
  await button(page, 'Filters').click();
  await toggle(page, 'Events');
  await button(page, 'Show 1 record').click();
  await expect(row(page, /^Ryokan/)).toBeHidden();
});

test('a shared event shows your share, as its day does', async ({
  owner,
  partner,
  open,
}) => {
  const id = randomUUID();
  await seed(owner, {
    events: [
      {
        id,
        title: 'Concert',
        startAt: at('2027-03-01'),
        sharedWith: [partner.id],
      },
    ],
    costs: [{ date: '2027-03-01', amount: 9000, note: 'Tickets', eventId: id }],
  });
  const page = await open(owner);
  await openTimeline(page);
  await expect(row(page, /^Concert.*¥4,500 of ¥9,000$/)).toBeVisible();
  await expect(row(page, /^Tickets.*¥4,500 of ¥9,000$/)).toBeVisible();
});

test('scrolling reaches the oldest record', async ({ owner, open }) => {
  const costs = Array.from({ length: 240 }, (_, index) => ({
    date: `2026-0${1 + (index % 4)}-20`,
  }));
  await seed(owner, {
    costs: [...costs, { date: '2019-05-01', note: 'The first one' }],
  });
  const page = await open(owner);
  await openTimeline(page);

  await page.mouse.move(200, 600);
  await expect(async () => {
    await page.mouse.wheel(0, 6_000);
    await expect(row(page, /^The first one/)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
});

test('Log remembers this day in an earlier year', async ({ owner, open }) => {
  await seedLife(owner);
  const page = await open(owner);

  await row(page, 'On this day · A year ago Plum blossoms').click();
  await expect(
    page.getByRole('heading', { name: 'Sun, Mar 15, 2026' }),
  ).toBeVisible();
});
