import AxeBuilder from '@axe-core/playwright';

import { PARAMS, SHOWS, TABS, today } from '../app/testing/routes';
import { seedDemo } from '../domain/demo/seed';
import { clientOf } from '../server/testing/client';
import {
  button,
  expect,
  input,
  PASSWORD,
  stored,
  test,
  text,
} from './fixtures';
import { enlargeText, findLayoutFaults, goTo, routeNames } from './inspect';

const DEVICES = {
  'narrow, dark, in Japanese': {
    width: 320,
    colorScheme: 'dark',
    locale: 'ja-JP',
    textScale: 1,
  },
  'wide, light, in large text': {
    width: 430,
    colorScheme: 'light',
    locale: 'en-US',
    textScale: 1.5,
  },
};

for (const [name, { width, textScale, ...options }] of Object.entries(
  DEVICES,
)) {
  test(`every screen is sound: ${name}`, async ({ open, server }, {
    outputDir,
  }) => {
    test.setTimeout(900_000);
    const email = `demo-${width}@example.com`;
    const { life, user } = await seedDemo(server.url, {
      email,
      password: PASSWORD,
      // Record ids follow from the seed, and tests share a server.
      seed: width,
      today,
      years: 1,
    });
    life.insights = [await clientOf(server.url, user).put('insights')];
    const page = await open(
      { email },
      { ...options, viewport: { width, height: 1400 } },
    );
    const faults = [];

    const inspect = async screen => {
      await enlargeText(page, textScale);
      const { violations } = await new AxeBuilder({ page }).analyze();
      await page.screenshot({ path: `${outputDir}/${screen}.png` });
      const found = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(
          ({ id, nodes }) =>
            `${id}: ${nodes[0].html.replace(/class="[^"]*"/, '')}`,
        );
      faults.push(
        ...[...found, ...(await findLayoutFaults(page))].map(
          fault => `${screen}: ${fault}`,
        ),
      );
    };

    for (const screen of TABS) {
      await goTo(page, 'Home', { screen });
      await inspect(screen);
    }
    await goTo(page, 'Home', { screen: 'Insights' });
    for (const part of [1, 2, 3]) {
      await page.getByRole('radio').nth(part).click();
      await inspect(`Insights-${part}`);
    }
    for (const route of (await routeNames(page)).filter(
      other => other !== 'Home',
    )) {
      const record = life[SHOWS[route]]
        ?.filter(({ ownerId }) => ownerId === user.user.id)
        .at(-1);
      await goTo(page, route, record ? { id: record.id } : PARAMS[route]);
      await inspect(route);
    }
    await goTo(page, 'EventEditor');
    const pickers = page.getByRole('button', { name: /^(Start|開始).*: / });
    for (const index of [0, 1]) {
      await pickers.nth(index).click();
      await inspect(`picker-${index}`);
      await page.keyboard.press('Escape');
    }
    expect(faults).toEqual([]);
  });
}

test('a cost can be logged by keyboard alone', async ({ open, owner }) => {
  const page = await open(owner);
  const tabTo = async control => {
    for (
      let presses = 0;
      presses < 40 &&
      !(await control.evaluate(node => node === document.activeElement));
      presses += 1
    ) {
      await page.keyboard.press('Tab');
    }
    await expect(control).toBeFocused();
  };

  await tabTo(button(page, 'Add'));
  await page.keyboard.press('Enter');
  await tabTo(button(page, 'Cost'));
  await page.keyboard.press('Enter');
  await expect(input(page, 'Amount')).toBeFocused();
  await page.keyboard.type('640');
  await tabTo(page.getByRole('radio', { name: 'Transport' }));
  await page.keyboard.press('Space');
  await tabTo(button(page, 'Save'));
  await page.keyboard.press('Enter');
  await expect(text(page, '¥640')).toBeVisible();
  await expect
    .poll(() => stored(owner, 'costs'))
    .toMatchObject([{ category: 'transport' }]);
});
