import { chromium } from '@playwright/test';
import sharp from 'sharp';

import { localDay } from '../domain/dates/days';
import { seedDemo } from '../domain/demo/seed';
import { LAUNCH, PHONE } from './browser';
import { goTo, whenStill } from './inspect';
import { PASSWORD, startServer } from './server';
import { button, input, openTab, relaunch, signIn, startNew } from './steps';

const GAP = 24;
const SCALE = 1.5;
const email = 'demo@example.com';

const openPart = async (page, name) => {
  await openTab(page, 'Insights');
  await page.getByRole('radio', { name, exact: true }).click();
};

/** Each picture of the README is a row of screens. */
const PICTURES = {
  light: [
    page => openTab(page, 'Log'),
    async page => {
      await startNew(page, 'Cost');
      await input(page, 'Amount').fill('1200+350');
    },
    page => openPart(page, 'Overview'),
    page => openPart(page, 'Goals'),
  ],
  dark: [
    async page => {
      await openPart(page, 'Overview');
      await button(page, 'This month').click();
    },
    async page => {
      await openPart(page, 'Overview');
      await button(page, 'Best value').click();
    },
    page => openPart(page, 'Timeline'),
    page => goTo(page, 'Patterns'),
  ],
};

const draw = async (browser, url, colorScheme) => {
  const page = await browser.newPage({
    ...PHONE,
    colorScheme,
    deviceScaleFactor: SCALE,
  });
  await signIn(page, url, { email });
  const [width, height] = [
    PHONE.viewport.width * SCALE,
    PHONE.viewport.height * SCALE,
  ];
  const screens = [];
  for (const show of PICTURES[colorScheme]) {
    await relaunch(page);
    await page.getByRole('tablist').waitFor();
    await show(page);
    await page.waitForLoadState('networkidle');
    await whenStill(page, 2000);
    screens.push({
      input: await page.screenshot(),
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
      today: localDay(Date.now()),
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
