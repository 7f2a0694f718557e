import { chromium } from '@playwright/test';
import sharp from 'sharp';

import { addMonths, localDay, monthOf } from '../domain/dates/days';
import { seedDemo } from '../domain/demo/seed';
import { LAUNCH, PHONE } from './browser';
import { goTo, whenStill } from './inspect';
import { PASSWORD, startServer } from './server';
import { button, input, openTab, signIn, startNew } from './steps';

const GAP = 24;
const SCALE = 1.5;
const email = 'demo@example.com';
const today = localDay(Date.now());

const lookUp = async (page, words, suggestion) => {
  await openTab(page, 'Insights');
  await input(page, 'Look up a shop, tag, place…').fill(words);
  await page.getByRole('button', { name: suggestion }).first().click();
};

/** Each picture of the README is a row of screens. */
const PICTURES = {
  light: [
    page => openTab(page, 'Log'),
    async page => {
      await startNew(page, 'Cost');
      await input(page, 'Amount').fill('1200+350');
    },
    page =>
      goTo(page, 'Review', {
        period: { unit: 'year', anchor: addMonths(monthOf(today), -12) },
      }),
    page => lookUp(page, 'hiking', /^hiking Tag/),
  ],
  dark: [
    page => lookUp(page, 'groceries', /^Groceries Category/),
    async page => {
      await openTab(page, 'Insights');
      await button(page, 'This month').click();
      await page.getByRole('radio', { name: 'Year', exact: true }).click();
      await button(page, 'Previous year').click();
    },
    page => lookUp(page, 'Kyoto', /^Kyoto temples Trip/),
    page => lookUp(page, 'running', /^Running Goal/),
  ],
};

/** Each screen has a page of its own, since a half-written cost outlasts a relaunch. */
const capture = async (browser, url, colorScheme, show) => {
  const page = await browser.newPage({
    ...PHONE,
    colorScheme,
    // The demo ends on this machine's today.
    timezoneId: undefined,
    deviceScaleFactor: SCALE,
  });
  await signIn(page, url, { email });
  await show(page);
  await page.waitForLoadState('networkidle');
  await whenStill(page, 4000);
  const image = await page.screenshot();
  await page.close();
  return image;
};

const draw = async (browser, url, colorScheme) => {
  const [width, height] = [
    PHONE.viewport.width * SCALE,
    PHONE.viewport.height * SCALE,
  ];
  const screens = [];
  for (const show of PICTURES[colorScheme]) {
    screens.push({
      input: await capture(browser, url, colorScheme, show),
      left: screens.length * (width + GAP),
      top: 0,
    });
  }
  const create = {
    width: screens.length * (width + GAP) - GAP,
    height,
    channels: 4,
    background: 'transparent',
  };
  await sharp({ create })
    .composite(screens)
    .png({ palette: true })
    .toFile(`docs/images/${colorScheme}.png`);
};

const main = async () => {
  const server = await startServer();
  const browser = await chromium.launch(LAUNCH);
  try {
    await seedDemo(server.url, {
      email,
      password: PASSWORD,
      seed: 1,
      today,
    });
    for (const colorScheme of Object.keys(PICTURES)) {
      await draw(browser, server.url, colorScheme);
    }
  } finally {
    await browser.close();
    await server.stop();
  }
};

main();
