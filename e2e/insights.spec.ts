import { randomUUID } from 'node:crypto';

import {
  button,
  expect,
  expectPainted,
  input,
  openTab,
  pickDay,
  seed,
  startNew,
  test,
  text,
} from './fixtures';

const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const buttonLike = (page, name) => page.getByRole('button', { name });

/** The app keeps the server's time, so records are dated from the real day. */
const today = () =>
  new Date(Date.now() + 9 * 3_600_000).toISOString().slice(0, 10);
const daysAgo = count =>
  new Date(Date.parse(today()) - count * 86_400_000).toISOString().slice(0, 10);
const firstOfMonth = back => {
  const [year, month] = today().split('-').map(Number);
  return new Date(Date.UTC(year, month - 1 - back, 1))
    .toISOString()
    .slice(0, 10);
};

const anEvent = (title, ago, fields = {}, nights = 0) => ({
  id: randomUUID(),
  title,
  startAt: `${daysAgo(ago)}T10:00:00+09:00`,
  endAt: `${daysAgo(ago - nights)}T18:00:00+09:00`,
  ...fields,
});
const costOf = (event, amount, fields = {}) => ({
  eventId: event.id,
  amount,
  date: event.startAt.slice(0, 10),
  ...fields,
});

test('3. Prorated cost', async ({ page, owner, open }) => {
  const year = today().slice(0, 4);
  await open(owner);
  await startNew(page, 'Cost');
  await input(page, 'Amount').fill('3,100');
  await button(page, 'Payer, link and splits').click();
  await page.getByRole('switch', { name: 'Spread over a period' }).click();
  await pickDay(page, buttonLike(page, /^First day/), `${year}-01-10`);
  await pickDay(page, buttonLike(page, /^Last day/), `${year}-02-09`);
  await button(page, 'Save').click();

  await openTab(page, 'Insights');
  await expect(button(page, `January ${year}, ¥2,200`)).toBeVisible();
  await radio(page, 'Year').click();
  await expect(button(page, `January ${year}, ¥2,200`)).toBeVisible();
  await expect(button(page, `March ${year}, ¥0`)).toBeVisible();
  await button(page, `February ${year}, ¥900`).click();
  await button(page, `Records: February ${year}`).click();
  await expect(buttonLike(page, /¥900 of ¥3,100/)).toBeVisible();
});

test('Where did the money go, and is this month unusual?', async ({
  page,
  owner,
  open,
}) => {
  const rent = back => ({
    amount: 80_000,
    category: 'home',
    date: firstOfMonth(back),
  });
  await seed(owner, {
    costs: [
      ...[0, 1, 2, 3].map(rent),
      { amount: 20_000, category: 'fun', note: 'Festival', date: today() },
    ],
  });
  await open(owner);
  await openTab(page, 'Insights');
  await button(page, 'This month').click();

  await expect(
    page.getByText(/^¥20,000 \(25%\) more than (a )?usual/),
  ).toBeVisible();
  await expect(button(page, 'Home, ¥80,000, 80% of the total')).toBeVisible();
  await button(page, 'Fun, ¥20,000, 20% of the total').click();
  await expect(buttonLike(page, /Festival/)).toBeVisible();
});

test('What did that trip cost, and how does it compare with our others?', async ({
  page,
  owner,
  open,
}) => {
  const trips = [
    anEvent('Lisbon', 20, { kind: 'trip' }, 3),
    anEvent('Kyoto', 400, { kind: 'trip' }, 1),
  ];
  await seed(owner, {
    events: trips,
    costs: [
      costOf(trips[0], 8000),
      costOf(trips[0], 34_000, { currency: 'EUR', category: 'travel' }),
      costOf(trips[1], 31_200),
    ],
  });
  await open(owner);
  await openTab(page, 'Insights');
  await button(page, 'Trips').click();
  await buttonLike(page, /^Lisbon, ¥8,000 and €340.*Not ranked/).click();

  await buttonLike(page, /this event’s rate for EUR/).click();
  await input(page, '1 EUR in JPY').fill('0');
  await button(page, 'Save').click();
  await expect(text(page, 'The rate must be more than 0')).toBeVisible();
  await input(page, '1 EUR in JPY').fill('１６０');
  await button(page, 'Save').click();

  await expect(text(page, '≈ ¥62,400').first()).toBeVisible();
  await expect(
    text(page, '≈ ¥31,200 (100%) more than a typical trip'),
  ).toBeVisible();
  await expect(button(page, 'Travel, ≈ ¥54,400')).toBeVisible();
  await expect(button(page, 'Lisbon, ≈ ¥15,600 a day')).toBeVisible();
  await expect
    .poll(
      async () =>
        (await owner.call('GET', `/events/${trips[0].id}`)).body.rates,
    )
    .toEqual([{ from: 'EUR', to: 'JPY', rate: 160 }]);
});

test('Which outings did we like best for the money?', async ({
  page,
  owner,
  open,
}) => {
  const events = [
    anEvent('Picnic', 50, { rating: 5 }),
    anEvent('Opera', 40, { rating: 5 }),
    anEvent('Cold chips', 30, { rating: 1 }),
  ];
  await seed(owner, {
    events,
    costs: [1500, 30_000, 200].map((amount, index) =>
      costOf(events[index], amount),
    ),
  });
  await open(owner);
  await openTab(page, 'Insights');
  await button(page, 'Best value').click();
  await expect(text(page, '★ 5 for ¥1,500')).toBeVisible();
  await expect(button(page, 'Open: Picnic')).toBeVisible();

  // A thumb lands beside a dot as often as on it.
  const dot = await button(page, 'Opera, ★ 5 · ¥30,000').boundingBox();
  await page.mouse.click(dot.x - 12, dot.y + 14);
  await button(page, 'Open: Opera').click();
  await expect(page.getByRole('heading', { name: 'Opera' })).toBeVisible();
});

test('When did we last go out?', async ({ page, owner, open }) => {
  await seed(owner, {
    events: [-3, 12, 19, 26].map(ago =>
      anEvent(`Dinner ${ago}`, ago, { kind: 'date', tags: ['food'] }),
    ),
  });
  await open(owner);
  await openTab(page, 'Insights');
  await button(page, 'Time since').click();
  await expect(
    buttonLike(
      page,
      /^Dates, 12 days ago, Longer than the usual gap of 7 days/,
    ),
  ).toBeVisible();
  await button(page, 'Break down by: Kind').click();
  await button(page, 'Tag').click();
  await buttonLike(page, /^food, 12 days ago/).click();
  await expect(text(page, '3 events')).toBeVisible();
});

test('a slice leads to its records, and an edit or deletion shows in every chart', async ({
  page,
  owner,
  open,
}) => {
  const costs = [
    ['Market', 3000, 'groceries'],
    ['Film', 600, 'fun'],
    ['Arcade', 400, 'fun'],
  ];
  await seed(owner, {
    costs: costs.map(([note, amount, category]) => ({
      note,
      amount,
      category,
      date: today(),
    })),
  });
  await open(owner);
  await openTab(page, 'Insights');
  await button(page, 'Fun, ¥1,000').click();
  await button(page, 'Records: Fun').click();
  await expect(text(page, '2 costs')).toBeVisible();

  await buttonLike(page, /Film/).click();
  await input(page, 'Amount').fill('900');
  await button(page, 'Save').click();
  await expect(text(page, '¥1,300')).toBeVisible();
  await buttonLike(page, /Arcade/).click();
  await button(page, 'Delete').click();
  await expect(text(page, '1 cost')).toBeVisible();

  await button(page, 'Back').click();
  await expect(button(page, 'Fun, ¥900')).toBeVisible();
  await expect(buttonLike(page, /^\w+ \d{4}, ¥3,900$/)).toBeVisible();
});

test('the first chart is drawn offline, in the theme’s colours', async ({
  page,
  owner,
  open,
}) => {
  await seed(owner, { costs: [{ date: today(), amount: 500 }] });
  await open(owner);
  await expect(text(page, 'Latest costs')).toBeVisible();
  await page.context().setOffline(true);
  await openTab(page, 'Insights');
  await expect(
    text(page, 'Log costs in another month to see how they compare.'),
  ).toBeVisible();
  await expectPainted(page);
});
