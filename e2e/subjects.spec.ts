import { randomUUID } from 'node:crypto';

import { addDays, addMonths, localDay, monthOf } from '../domain/dates/days';
import {
  button,
  expect,
  expectPainted,
  input,
  openTab,
  pickDay,
  seed,
  test,
  text,
} from './fixtures';

const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const buttonLike = (page, name) => page.getByRole('button', { name });

const today = localDay(Date.now());
/** The twelve months before this one, oldest first. */
const MONTHS = Array.from({ length: 12 }, (_, index) =>
  addMonths(monthOf(today), index - 12),
);

const outing = (month, day, fields) => ({
  id: randomUUID(),
  startAt: `${month}-${day}T18:00:00+09:00`,
  endAt: `${month}-${day}T21:00:00+09:00`,
  ...fields,
});

const seedYear = owner => {
  const films = MONTHS.map((month, index) =>
    outing(month, 10, {
      title: `Film ${index + 1}`,
      tags: ['cinema'],
      rating: index < 6 ? 5 : 3,
    }),
  );
  const dinners = [
    ['Trattoria', 5],
    ['Trattoria', 4],
    ['Trattoria', 5],
    ['Noodle bar', 5],
    ['Grill', 2],
  ].map(([place, rating], index) =>
    outing(MONTHS[index], 20, {
      title: 'Dinner',
      tags: ['restaurant'],
      place,
      rating,
    }),
  );
  const costs = MONTHS.flatMap((month, index) => [
    ...['01', '06', '11', '16', '21', '24', '27'].map(day => ({
      date: `${month}-${day}`,
      category: 'groceries',
      note: 'Market',
      amount: 1000 + 100 * index,
    })),
    ...['03', '09', '22'].map(day => ({
      date: `${month}-${day}`,
      note: index % 2 ? 'Coffee' : 'Iced coffee',
      amount: 900 - 50 * index,
    })),
    { date: `${month}-10`, eventId: films[index].id, amount: 1800 },
  ]);
  const streaming = Array.from({ length: 6 }, (_, index) => ({
    date: `${MONTHS[index + 6]}-15`,
    note: 'Streaming',
    amount: 1500,
  }));
  return seed(owner, {
    events: [...films, ...dinners],
    costs: [...costs, ...streaming],
  });
};

test('each question is answered by a drawing, two taps from Insights', async ({
  page,
  owner,
  open,
}) => {
  await seedYear(owner);
  await open(owner);
  await openTab(page, 'Insights');
  const ask = async (words, suggestion, check) => {
    await input(page, 'Look up a shop, tag, place…').fill(words);
    await buttonLike(page, suggestion).click();
    await check();
    await button(page, 'Back').click();
  };

  await ask('grocery', /^Groceries/, async () => {
    await expect(text(page, '¥10,850')).toBeVisible();
    await expect(text(page, '▲ Rising')).toBeVisible();
    await buttonLike(page, /^Records: /).click();
    await expect(text(page, '¥14,700').last()).toBeVisible();
    await expect(text(page, '7 costs')).toBeVisible();
    await button(page, 'Back').click();
  });
  await ask('coffee', /^“coffee”/, async () => {
    await expect(text(page, '▼ Falling')).toBeVisible();
    await expectPainted(page);
    await expect(buttonLike(page, /^Iced coffee, ¥/)).toBeVisible();
  });
  await ask('cinema', /^cinema/, async () => {
    await expect(text(page, '12 events')).toBeVisible();
    await expect(text(page, 'About 1 a month')).toBeVisible();
    await expect(
      text(page, 'You rate them lower than you used to'),
    ).toBeVisible();
    await button(page, 'Film 1, ★ 5 · ¥1,800').click();
    await expect(button(page, 'Open: Film 1')).toBeVisible();
  });
  await ask('restaurants', /^restaurant Tag/, () =>
    expect(buttonLike(page, /^(Trattoria|Noodle bar|Grill), ★/)).toHaveText([
      /^Trattoria/,
      /^Noodle bar/,
      /^Grill/,
    ]),
  );
  await ask('subscriptions', /^Subscriptions/, async () => {
    await expect(text(page, /past 12 months/i)).toHaveCount(1);
    await expect(buttonLike(page, /^Streaming, ¥9,000/)).toBeVisible();
  });
});

test('a search takes dates, outlasts a look at Overview, and opens its page', async ({
  page,
  owner,
  open,
}) => {
  const dates = [40, 3, 1].map(days => addDays(today, -days));
  await seed(owner, {
    costs: dates.map(date => ({ date, note: 'Masło', amount: 1043 })),
  });
  await open(owner);
  await openTab(page, 'Insights');
  await radio(page, 'Timeline').click();
  await input(page, 'Search your log').fill('1,043 maslo');
  await button(page, 'Filters').click();
  await pickDay(page, buttonLike(page, /^From/), addDays(today, -10));
  await button(page, 'Show 2 records').click();

  await radio(page, 'Overview').click();
  await radio(page, 'Timeline').click();
  await button(page, 'Track record').click();
  await expect(
    page.getByRole('heading', { name: '“1,043 maslo”' }),
  ).toBeVisible();
  await expect(text(page, '2 times')).toBeVisible();
});

test('a report in euros leaves Overview in the home currency', async ({
  page,
  owner,
  open,
}) => {
  await seed(owner, {
    costs: [
      { date: today, amount: 500 },
      { date: today, amount: 900, currency: 'EUR' },
    ],
  });
  await open(owner);
  await openTab(page, 'Insights');
  await button(page, 'This month').click();
  await button(page, 'Currency: JPY').click();
  await button(page, 'EUR').click();
  await button(page, 'Back').click();
  await expect(text(page, 'and €9.00')).toBeVisible();
});
