import {
  button,
  expect,
  input,
  openList,
  openTab,
  seed,
  startNew,
  stored,
  test,
  text,
} from './fixtures';

const RATE = '1 EUR in JPY';
const buttonLike = (page, name) => page.getByRole('button', { name });

const startInEuros = async (page, amount) => {
  await startNew(page, 'Cost');
  await input(page, 'Amount').fill(amount);
  await buttonLike(page, /^Currency/).click();
  await buttonLike(page, /^EUR/).click();
};

test('a first foreign cost sets the rate, and a correction changes no other cost', async ({
  page,
  owner,
  open,
}) => {
  await open(owner);
  await startInEuros(page, '10');
  await expect(page.getByText(/^Reference rate of/)).toBeVisible();
  await input(page, RATE).fill('0');
  await button(page, 'Save').click();
  await expect(text(page, 'The rate must be more than 0')).toBeVisible();
  await input(page, RATE).fill('160');
  await expect(text(page, '≈ ¥1,600')).toBeVisible();
  await button(page, 'Save').click();

  await startInEuros(page, '20');
  await expect(input(page, RATE)).toHaveValue('160');
  await input(page, RATE).fill('170');
  await button(page, 'Save').click();

  await openList(page, 'Costs');
  await expect(text(page, '≈ ¥5,000')).toBeVisible();
  await expect(text(page, '≈ ¥3,400')).toBeVisible();
  await expect
    .poll(() => stored(owner, 'rates'))
    .toMatchObject([{ from: 'EUR', to: 'JPY', rate: 160 }]);
});

test('one tap counts costs with no rate, and Settings says what a change reaches', async ({
  page,
  owner,
  open,
}) => {
  await seed(owner, {
    costs: ['2026-03-01', '2026-04-01'].map(date => ({
      date,
      amount: 1000,
      currency: 'EUR',
    })),
  });
  await open(owner);
  await openTab(page, 'Settings');
  await button(page, 'Exchange rates').click();
  await expect(text(page, 'Count EUR too?')).toBeVisible();
  await button(page, 'Use this rate').click();

  await buttonLike(page, /^1 EUR = .* 2 costs/).click();
  await input(page, RATE).fill('150');
  await expect(page.getByText(/^Saving changes 2 costs/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(text(page, '1 EUR = 150 JPY')).toBeVisible();
  await expect(text(page, 'Count EUR too?')).toBeHidden();
});
