import { addDays } from '../domain/dates/days';
import {
  button,
  expect,
  input,
  openList,
  seed,
  stored,
  test,
  text,
} from './fixtures';
import { whenStill } from './inspect';
import { findTabFaults } from './tabbing';
import { aDemo, tour } from './tour';

/** One sheet of each kind, by the screen and button that open it. */
const SHEETS = {
  Log: /^Add$/,
  Settings: /Currency/,
  'Insights-1': /^Filters$/,
  Costs: /^Actions for/,
  EventEditor: /^Start time/,
  Partner: /^Unlink$/,
  Export: /^From: /,
};

const radio = (page, name) => page.getByRole('radio', { name, exact: true });

const isFocused = control =>
  control.evaluate(node => node === document.activeElement);

/** Tabs to a control and presses it. */
const press = async (control, key = 'Enter') => {
  const { keyboard } = control.page();
  for (let tabs = 0; tabs < 60 && !(await isFocused(control)); tabs += 1) {
    await keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await keyboard.press(key);
};

test('Tab reaches every control of every screen and sheet, in order', async ({
  open,
  server,
}) => {
  test.setTimeout(300_000);
  const demo = await aDemo(server, 7);
  const page = await open(demo);
  const faults = [];
  const walk = async name => {
    await whenStill(page, 100);
    faults.push(
      ...(await findTabFaults(page)).map(fault => `${name}: ${fault}`),
    );
  };

  await tour(page, demo, async screen => {
    if (SHEETS[screen]) {
      const opener = page.getByRole('button', { name: SHEETS[screen] }).first();
      await opener.press('Space');
      await expect(page.getByRole('dialog')).toBeVisible();
      await walk(`${screen}, its sheet`);
      await page.keyboard.press('Escape');
      await expect(page.getByRole('dialog')).toBeHidden();
      await expect(opener).toBeFocused();
    }
    await walk(screen);
  });
  expect(faults).toEqual([]);
});

test('a cost can be logged by keyboard alone', async ({ open, owner }) => {
  const page = await open(owner);
  await page.clock.setFixedTime('2027-01-06T12:00:00+09:00');

  await press(button(page, 'Add'));
  await press(button(page, 'Cost'));
  await expect(input(page, 'Amount')).toBeFocused();
  await page.keyboard.type('640');
  await press(radio(page, 'Transport'), 'Space');
  await press(button(page, 'More categories'));
  await press(button(page, 'New category'));
  await expect(page.getByRole('dialog').getByRole('textbox')).toBeFocused();
  // A sheet heeds Escape only once it has faded in.
  await whenStill(page, 100);
  await page.keyboard.press('Escape');
  await expect(button(page, 'New category')).toBeFocused();
  await press(button(page, 'Other day'));
  await expect(button(page, 'Close')).toBeFocused();
  await press(button(page, 'Previous year'));
  await press(button(page, 'Next month'), 'Space');
  await press(radio(page, 'Sat, Feb 28, 2026'));
  await press(button(page, 'Save'));
  await expect(text(page, '¥640')).toBeVisible();
  await expect(button(page, 'Add')).toBeFocused();
  await expect
    .poll(() => stored(owner, 'costs'))
    .toMatchObject([{ category: 'transport', date: '2026-02-28' }]);
});

test('the focus follows from screen to screen, and Undo is one Tab away', async ({
  open,
  owner,
}) => {
  await seed(owner, { costs: [{ note: 'Lunch' }] });
  const page = await open(owner);

  await press(page.getByRole('tab', { name: 'Lists' }));
  await press(button(page, 'Costs'));
  await expect(button(page, 'Back')).toBeFocused();
  await press(button(page, 'Actions for Lunch'));
  await press(page.getByRole('button', { name: 'Delete' }));
  await expect(text(page, 'No costs yet')).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(button(page, 'Undo')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(text(page, 'Lunch')).toBeVisible();
  await press(button(page, 'Back'));
  await expect(button(page, 'Costs')).toBeFocused();

  await press(page.getByRole('tab', { name: 'Insights' }));
  await press(radio(page, 'Goals'), 'Space');
  await expect(radio(page, 'Goals')).toBeChecked();
  await expect(radio(page, 'Goals')).toBeFocused();
});

test('Tab takes the rows of a long list in order, though they are recycled', async ({
  open,
  owner,
}) => {
  const days = Array.from({ length: 40 }, (_, back) =>
    addDays('2026-12-31', -back),
  );
  await seed(owner, { costs: days.map(date => ({ date, note: date })) });
  const page = await open(owner);
  await openList(page, 'Costs');

  await button(page, `Actions for ${days[0]}`).focus();
  for (const day of days.slice(1)) {
    const menu = button(page, `Actions for ${day}`);
    await expect(menu).toBeAttached();
    await page.keyboard.press('Tab');
    await page.keyboard.press('Tab');
    await expect(menu).toBeFocused();
  }
});
