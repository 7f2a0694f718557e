import { expect } from '@playwright/test';

import { PASSWORD } from './server';

/** Screens under the top one stay in the page, so these look only at what shows. */
export const text = (page, words) =>
  page.getByText(words, { exact: true }).filter({ visible: true });

export const button = (page, name) =>
  page.getByRole('button', { name, exact: true });

export const input = (page, name) =>
  page.getByRole('textbox', { name, exact: true });

export const openTab = (page, name) =>
  page.getByRole('tab', { name, exact: true }).click();

export const openList = async (page, name) => {
  await openTab(page, 'Lists');
  await button(page, name).click();
};

/** "+" on Log, then a type such as Cost. */
export const startNew = async (page, type) => {
  await button(page, 'Add').click();
  await button(page, type).click();
};

/** Signs in through the form, in any language, and waits for the first download. */
export const signIn = async (page, url, { email }, password = PASSWORD) => {
  await page.goto(`${url}/app/`);
  await page.locator('input').first().fill(email);
  await page.locator('input[type=password]').fill(password);
  const synced = page.waitForResponse(
    async response =>
      response.url().endsWith('/sync') &&
      !(await response.finished()) &&
      !response.headers()['next-cursor'],
  );
  await page.locator('input[type=password]').press('Enter');
  await synced;
  await expect(page.getByRole('tablist')).toBeVisible();
};

/** Loads the page again at Log, where a plain reload would keep the open screens. */
export const relaunch = async page => {
  await page.evaluate(() => window.sessionStorage.clear());
  await page.reload();
};

/** Makes the app sync, as it does on reconnecting. */
export const syncNow = async page => {
  const synced = page.waitForResponse(response =>
    response.url().endsWith('/sync'),
  );
  await page.evaluate(() =>
    ['offline', 'online'].forEach(type =>
      window.dispatchEvent(new Event(type)),
    ),
  );
  await synced;
};

/** Types a day, `2027-01-10`, into the calendar that a control opens. */
export const pickDay = async (page, control, day) => {
  await control.click();
  await page.getByRole('dialog').getByRole('textbox').fill(day);
  await button(page, 'OK').click();
  await expect(button(page, 'OK')).toBeHidden();
};

/** Waits until the first chart in view holds the accent colour. */
export const expectPainted = page =>
  expect(
    page
      .getByTestId('chart')
      .filter({ visible: true })
      .first()
      .locator('path[fill="#EF7E06"], path[stroke="#EF7E06"]')
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
