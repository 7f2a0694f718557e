import AxeBuilder from '@axe-core/playwright';

import { button, expect, input, startNew, test } from './fixtures';
import { enlargeText, findLayoutFaults, goTo } from './inspect';
import { aDemo, tour } from './tour';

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
    const demo = await aDemo(server, width);
    const page = await open(demo, {
      ...options,
      viewport: { width, height: 1400 },
    });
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

    await tour(page, demo, inspect);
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

test('a long amount stays whole on a narrow phone, and so do the names beside it', async ({
  open,
  owner,
}) => {
  const page = await open(owner, { viewport: { width: 320, height: 844 } });
  await startNew(page, 'Cost');
  await input(page, 'Amount').fill('98765432');
  await button(page, 'Payer, link and splits').click();
  await page.getByRole('radio', { name: 'Percent' }).click();
  await input(page, 'Person 2').fill('Kentaro');
  expect.soft(await findLayoutFaults(page)).toEqual([]);

  await button(page, 'Save').click();
  await expect(button(page, 'Today ¥49,382,716')).toBeVisible();
  expect(await findLayoutFaults(page)).toEqual([]);
});
