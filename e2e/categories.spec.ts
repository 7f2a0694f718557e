import { randomUUID } from 'node:crypto';

import { button, expect, openTab, seed, stored, test, text } from './fixtures';
import { input, openList } from './steps';

const date = '2026-03-02';
const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const categoriesOf = async owner =>
  (await stored(owner, 'costs')).map(cost => cost.category).sort();

test('a category is renamed, given a look, merged and parted again', async ({
  page,
  owner,
  open,
}) => {
  await seed(owner, { costs: [{ date, amount: 500, category: 'Cafe' }] });
  await open(owner);
  await openTab(page, 'Settings');
  await button(page, 'Categories').click();
  await button(page, 'Cafe').click();
  await input(page, 'Name').fill('Beans');
  await radio(page, 'Coffee').click();
  await radio(page, 'Teal').click();
  await button(page, 'Save').click();
  await expect
    .poll(() => stored(owner, 'categories'))
    .toContainEqual(
      expect.objectContaining({ name: 'Beans', icon: 'coffee', color: 8 }),
    );

  await button(page, 'Beans').click();
  await button(page, 'Merge into another').click();
  await page.getByRole('dialog').getByText('Eating out').click();
  await button(page, 'Merge').click();
  await expect(button(page, 'Groceries')).toBeVisible();
  await expect(button(page, 'Beans')).toBeHidden();
  await button(page, 'Undo').click();
  await expect(button(page, 'Beans')).toBeVisible();

  await button(page, 'New category').click();
  await input(page, 'Name').fill('cafe');
  await button(page, 'Save').click();
  await expect(
    text(page, 'That name already stands for “Beans”.'),
  ).toBeVisible();
});

test('several costs change together, without the locked one, and one Undo takes it back', async ({
  page,
  owner,
  open,
}) => {
  const event = {
    id: randomUUID(),
    title: 'Dinner',
    startAt: `${date}T18:00:00+09:00`,
  };
  await seed(owner, {
    events: [event],
    costs: [
      { date, amount: 100, category: 'fun', note: 'One' },
      { date, amount: 200, category: 'home', note: 'Two' },
      {
        date,
        amount: 300,
        category: 'other',
        note: 'Three',
        eventId: event.id,
      },
    ],
  });
  const [saved] = await stored(owner, 'events');
  await owner.call('PUT', `/events/${event.id}`, {
    ...saved,
    settled: true,
    updatedAt: undefined,
  });
  await open(owner);
  await openList(page, 'Costs');
  const selectAll = async () => {
    await button(page, 'Select costs').click();
    for (const name of ['One', 'Two', 'Three']) {
      await page.getByRole('checkbox', { name: `Select ${name}` }).click();
    }
  };

  await selectAll();
  await expect(
    text(page, '1 is left out, as its event is settled.'),
  ).toBeVisible();
  await button(page, 'Recategorise').click();
  await page.getByRole('dialog').getByText('Gifts').click();
  await expect
    .poll(() => categoriesOf(owner))
    .toEqual(['gifts', 'gifts', 'other']);
  await button(page, 'Undo').click();
  await expect
    .poll(() => categoriesOf(owner))
    .toEqual(['fun', 'home', 'other']);

  await selectAll();
  await button(page, 'Delete').click();
  await expect.poll(() => categoriesOf(owner)).toEqual(['other']);
  await button(page, 'Undo').click();
  await expect
    .poll(() => categoriesOf(owner))
    .toEqual(['fun', 'home', 'other']);
});

test('selected costs join the Households of their own months', async ({
  page,
  owner,
  partner,
  open,
}) => {
  await seed(owner, {
    costs: [date, date, '2026-04-02'].map(day => ({ date: day, note: 'Milk' })),
  });
  await open(owner);
  await openList(page, 'Costs');
  await button(page, 'Select costs').click();
  for (const index of [0, 1, 2]) {
    await page
      .getByRole('checkbox', { name: 'Select Milk' })
      .nth(index)
      .click();
  }
  await button(page, 'Link').click();
  await page.getByRole('dialog').getByText('Household').click();
  await expect.poll(() => stored(partner, 'costs')).toHaveLength(3);
  expect(await stored(partner, 'events')).toHaveLength(2);
  await button(page, 'Undo').click();
  await expect.poll(() => stored(partner, 'costs')).toEqual([]);
});

test('the language is chosen in Settings, reaches dates, and is kept', async ({
  page,
  owner,
  open,
}) => {
  await open(owner);
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Language/ }).click();
  await button(page, '日本語').click();
  await expect(
    page.getByRole('button', { name: /週の始まり.*曜日/ }),
  ).toBeVisible();
  await page.reload();
  await expect(
    page.getByRole('button', { name: /言語.*日本語/ }),
  ).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'ja');
});
