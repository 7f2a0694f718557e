import { randomUUID } from 'node:crypto';

import { addDays, localDay } from '../domain/dates/days';
import { seedDemo } from '../domain/demo/seed';
import {
  button,
  expect,
  PASSWORD,
  relaunch,
  seed,
  stored,
  test,
  text,
} from './fixtures';
import { findLayoutFaults } from './inspect';

const today = localDay(Date.now());
const ago = days => addDays(today, -days);
const at = (days, time) => `${ago(days)}T${time}:00+09:00`;
const like = (page, name) => page.getByRole('button', { name });

test.beforeEach(({ page }) =>
  page.clock.install({ time: new Date(at(0, '12:00')) }),
);

test('the demo shows today without scrolling, and the latest costs within a swipe', async ({
  server,
  open,
}) => {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  const life = { seed: 14, today, years: 1 };
  await seedDemo(server.url, { email, password: PASSWORD, ...life });
  const page = await open({ email });
  expect(page.viewportSize()).toEqual({ width: 390, height: 844 });

  const { y: foot } = await page.getByRole('tablist').boundingBox();
  for (const part of [
    like(page, /^Today ¥/),
    page.getByText(/^Usual .*¥/),
    like(page, /^Log .+ ¥/).first(),
    page.getByRole('checkbox', { name: 'Return library books' }),
    like(page, /^Do the laundry, .*this week/),
    like(page, /^Reading, .*Streak/),
    like(page, /^Travel fund, /),
    like(page, /^Eating out, /),
    like(page, /^Two dates a month, /),
  ]) {
    const { y, height } = await part.boundingBox();
    expect(y + height).toBeLessThan(foot);
  }
  await expect(text(page, 'Laundry every week')).toBeHidden();

  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 600);
  await expect(text(page, 'Latest costs')).toBeInViewport();
  await expect(like(page, /^Actions for/).nth(4)).toBeInViewport();
  await expect(text(page, 'Expiring soon')).toBeInViewport();
});

test('a chip logs its cost in 1 tap, also offline, and Undo takes it back', async ({
  open,
  owner,
}) => {
  const coffee = { note: 'Coffee', amount: 480, category: 'eating out' };
  await seed(owner, { costs: [1, 2].map(n => ({ ...coffee, date: ago(n) })) });
  const page = await open(owner);
  await page.context().setOffline(true);
  await button(page, 'Log Coffee ¥480').click();
  await expect(button(page, 'Today ¥480')).toBeVisible();
  await page.context().setOffline(false);
  await expect
    .poll(() => stored(owner, 'costs'))
    .toContainEqual(expect.objectContaining({ ...coffee, date: today }));

  await button(page, 'Undo').click();
  await expect(button(page, 'Today ¥0')).toBeVisible();
  await expect.poll(() => stored(owner, 'costs')).toHaveLength(2);
});

test('during a trip Log leads with it, and its budget leaves a part for today', async ({
  open,
  owner,
}) => {
  const trip = await owner.put('events', {
    title: 'Sapporo',
    kind: 'trip',
    startAt: at(1, '08:00'),
    endAt: at(-1, '20:00'),
  });
  await owner.put('costs', { eventId: trip.id, date: ago(9), amount: 40_000 });
  await owner.put('costs', { eventId: trip.id, date: today, amount: 3000 });
  const page = await open(owner);
  await expect(button(page, 'Sapporo ¥43,000')).toBeVisible();
  await button(page, 'Set a budget').click();
  await expect(page.getByRole('textbox', { name: 'At most' })).toBeFocused();
  await page.keyboard.type('60000');
  await button(page, 'Save').click();
  await expect(button(page, 'Left for today ¥7,000')).toBeVisible();
  await expect(text(page, 'Day 2 of 3 · ¥17,000 left')).toBeVisible();
});

test('today and yesterday are ticked in the grid, and a habit’s name opens every day', async ({
  open,
  owner,
}) => {
  await owner.put('tasks', {
    title: 'Stretch',
    dueAt: at(2, '08:00'),
    recurrence: { type: 'daily' },
  });
  const page = await open(owner);
  const days = page.getByRole('checkbox', { name: /Stretch$/ });
  await expect(days).toHaveCount(2);
  expect(await findLayoutFaults(page)).toEqual([]);
  await days.last().click();
  await expect(like(page, /^Stretch, .*1 in a row/)).toBeVisible();

  await like(page, /^Stretch, /).click();
  await page.getByRole('dialog').getByRole('checkbox').last().click();
  await button(page, 'Skip: Yesterday').click();
  await expect(
    page.getByRole('dialog').getByText('2 in a row', { exact: true }),
  ).toBeVisible();
});

test('Log asks once how an event was', async ({ open, owner }) => {
  await seed(owner, {
    events: ['Picnic', 'Film'].map((title, index) => ({
      title,
      startAt: at(index + 1, '12:00'),
    })),
  });
  const page = await open(owner);
  await expect(text(page, 'How was “Picnic”?')).toBeVisible();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await button(page, 'Leave unrated: Film').click();
  await expect
    .poll(async () => (await stored(owner, 'events')).map(e => e.rating).sort())
    .toEqual([4, null]);
  await relaunch(page);
  await expect(text(page, 'Latest costs')).toBeVisible();
  await expect(page.getByText(/^How was/)).toBeHidden();
});

test('an event’s row repeats neither its heading’s day nor its title’s place', async ({
  open,
  owner,
}) => {
  const picnic = { title: 'Picnic in Ueno', place: 'Ueno' };
  await owner.put('events', { ...picnic, startAt: at(0, '15:00') });
  await expect(button(await open(owner), 'Picnic in Ueno')).toBeVisible();
});
