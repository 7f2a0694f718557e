import { randomUUID } from 'node:crypto';

import { addDays } from '../domain/dates/days';
import {
  button,
  expect,
  expectPainted,
  input,
  openTab,
  seed,
  test,
  text,
} from './fixtures';

const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const buttonLike = (page, name) => page.getByRole('button', { name });

/** The app keeps the server's time, so records are dated from the real day. */
const today = new Date(Date.now() + 9 * 3_600_000).toISOString().slice(0, 10);
const year = Number(today.slice(0, 4));
const first = back => `${year - back}${today.slice(4, 8)}01`;

/** Two years logged alike, but for a rise in rent and a festival that was not repeated. */
const twoYears = () => ({
  'repeating-costs': [
    {
      note: 'Rent',
      category: 'home',
      amount: 90_000,
      startsOn: addDays(today, 40),
      recurrence: { type: 'monthly', interval: 1, monthDay: 1 },
    },
  ],
  costs: [
    ...[0, 1].flatMap(back =>
      Array.from({ length: 12 }, (_, index) =>
        String(index + 1).padStart(2, '0'),
      )
        .flatMap(month =>
          ['01', '11', '21'].map(day => `${year - back}-${month}-${day}`),
        )
        .filter(date => date <= today || back)
        .map(date => ({ date, amount: 100, category: 'groceries' })),
    ),
    { date: first(0), amount: 90_000, category: 'home', note: 'Rent' },
    { date: first(1), amount: 80_000, category: 'home', note: 'Rent' },
    { date: first(1), amount: 4000, category: 'fun', note: 'Festival' },
  ],
});

test('This month and this year against last, what changed, and how much is fixed', async ({
  page,
  owner,
  open,
}) => {
  await seed(owner, twoYears());
  await open(owner);
  await openTab(page, 'Insights');
  const answer = page
    .getByText(new RegExp(`^¥6,000 \\(7%\\) more than .*${year - 1}$`))
    .filter({ visible: true });

  await button(page, 'This month').click();
  await radio(page, 'Last year').click();
  await expect(answer).toBeVisible();
  await expect(
    page.getByText(new RegExp(`^By then: \\w+\\s${year - 1}\\s¥84,`)),
  ).toBeVisible();
  await expectPainted(page);

  await radio(page, 'Year').click();
  await expect(answer).toBeVisible();
  await expect(text(page, 'Year by year')).toBeVisible();
  await expect(button(page, 'Home, +¥10,000')).toBeVisible();
  await button(page, 'Fun, −¥4,000').click();
  await buttonLike(page, /^Records: Fun/).click();
  await expect(buttonLike(page, /Festival/)).toBeVisible();

  await button(page, 'Back').click();
  await buttonLike(page, /^Fixed, ¥90,000/).click();
  await expect(text(page, '1 cost')).toBeVisible();
});

test('Was the trip worth it? Its days stand apart from the flight, against a budget', async ({
  page,
  owner,
  open,
}) => {
  const aTrip = (title, ago, rating) => ({
    id: randomUUID(),
    kind: 'trip',
    title,
    rating,
    startAt: `${addDays(today, -ago)}T10:00:00+09:00`,
    endAt: `${addDays(today, 1 - ago)}T18:00:00+09:00`,
  });
  const [lisbon, kyoto] = [aTrip('Lisbon', 20, 5), aTrip('Kyoto', 90, 3)];
  const paid = ({ id }, ago, amount, category) => ({
    eventId: id,
    date: addDays(today, -ago),
    amount,
    category,
  });
  await seed(owner, {
    events: [lisbon, kyoto],
    costs: [
      paid(lisbon, 60, 90_000, 'travel'),
      paid(lisbon, 20, 6000, 'fun'),
      paid(kyoto, 90, 30_000, 'travel'),
    ],
  });
  await open(owner);
  await openTab(page, 'Events');
  await buttonLike(page, /Lisbon/).click();
  await expect(button(page, 'Paid beforehand, ¥90,000, Travel')).toBeVisible();
  await expect(button(page, 'Kyoto, ★ 3 · ¥15,000 a day')).toBeVisible();
  await expect(text(page, 'Kyoto')).toBeVisible();

  await button(page, 'Set a budget').click();
  await input(page, /^At most/).fill('100000');
  await button(page, 'Save').click();
  await expect(text(page, '¥4,000 under budget')).toBeVisible();
  await expect(text(page, 'The budget’s ¥5,000 a day')).toBeVisible();
});
