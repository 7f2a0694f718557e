import { button, expect, openList, seed, test, text } from './fixtures';

test('a long list draws no more rows while another screen covers it', async ({
  open,
  owner,
}) => {
  await seed(owner, {
    costs: Array.from({ length: 150 }, () => ({ note: 'Row' })),
  });
  const page = await open(owner);
  await openList(page, 'Costs');
  await text(page, 'Row').first().click();
  await expect(button(page, 'Save')).toBeVisible();
  await page.waitForTimeout(500);
  expect(await page.getByText('Row', { exact: true }).count()).toBeLessThan(50);
});
