import {
  button,
  expect,
  input,
  openList,
  openTab,
  pickDay,
  seed,
  startNew,
  stored,
  test,
  text,
} from './fixtures';

const radio = (page, name) => page.getByRole('radio', { name, exact: true });

test('1. Blank cost list', async ({ open, owner }) => {
  const page = await open(owner);
  await expect(text(page, 'Nothing logged yet')).toBeVisible();
  await openList(page, 'Costs');
  await expect(text(page, 'No costs yet')).toBeVisible();
  expect(await stored(owner, 'costs')).toEqual([]);
});

test('2. Percent split validation', async ({ open, owner }) => {
  const page = await open(owner);
  await startNew(page, 'Cost');
  await input(page, 'Amount').fill('1,000');
  await button(page, 'Payer, link and splits').click();
  await page.getByRole('radio', { name: 'Percent' }).click();
  await input(page, 'Percent 1').fill('60');
  await input(page, 'Percent 2').fill('30');
  await button(page, 'Save').click();
  await expect(text(page, 'Splits must total 100%')).toBeInViewport();
  expect(await stored(owner, 'costs')).toEqual([]);

  await input(page, 'Percent 2').fill('40');
  await expect(text(page, '¥400')).toBeVisible();
  await button(page, 'Save').click();
  await expect
    .poll(() => stored(owner, 'costs'))
    .toMatchObject([{ splits: [{ percent: 60 }, { percent: 40 }] }]);
});

test('a repeat cost takes three taps and the amount, and a double tap saves once', async ({
  open,
  owner,
}) => {
  await seed(owner, {
    costs: [
      { category: 'transport' },
      { category: 'transport' },
      { category: 'fun' },
    ],
  });
  const page = await open(owner);
  await startNew(page, 'Cost');
  await expect(input(page, 'Amount')).toBeFocused();
  await page.keyboard.type('1200+350');
  await expect(text(page, '= ¥1,550')).toBeVisible();
  await button(page, 'Save').evaluate(save => [save.click(), save.click()]);
  await expect(button(page, 'Today ¥1,550')).toBeVisible();
  await expect
    .poll(async () =>
      (await stored(owner, 'costs')).filter(cost => cost.amount === 1550),
    )
    .toMatchObject([
      { category: 'transport', currency: 'JPY', payerId: owner.id },
    ]);
});

test('a known note brings its category, and a category can be added', async ({
  open,
  owner,
}) => {
  await seed(owner, {
    costs: [
      { category: 'home' },
      { category: 'home' },
      { category: 'health', note: 'Pharmacy' },
    ],
  });
  const page = await open(owner);
  await startNew(page, 'Cost');
  await input(page, 'Note').fill('pharmacy');
  await expect(radio(page, 'Health')).toBeChecked();

  await button(page, 'More categories').click();
  await button(page, 'New category').click();
  await input(page, 'Name').fill('Pets');
  await page.keyboard.press('Enter');
  await expect(radio(page, 'Pets')).toBeChecked();
  await expect
    .poll(() => stored(owner, 'categories'))
    .toMatchObject([{ name: 'Pets' }]);
});

test('a bad amount names its cause and loses nothing, and leaving asks first', async ({
  open,
  owner,
}) => {
  const page = await open(owner);
  await startNew(page, 'Cost');
  await input(page, 'Amount').fill('870.5');
  await input(page, 'Note').fill('Lunch');
  await button(page, 'Save').click();
  await expect(
    text(page, 'Use a whole number, with no decimals'),
  ).toBeVisible();

  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(input(page, 'Note')).toHaveValue('Lunch');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(text(page, 'Nothing logged yet')).toBeVisible();
});

test('a period split previews each month', async ({ open, owner }) => {
  const page = await open(owner);
  await startNew(page, 'Cost');
  await input(page, 'Amount').fill('20000');
  await button(page, 'Payer, link and splits').click();
  await page.getByRole('switch', { name: 'Spread over a period' }).click();
  await pickDay(
    page,
    page.getByRole('button', { name: /^First day/ }),
    '2027-01-30',
  );
  await pickDay(
    page,
    page.getByRole('button', { name: /^Last day/ }),
    '2027-02-01',
  );
  await expect(text(page, '¥13,333')).toBeVisible();
  await expect(text(page, '¥6,667')).toBeVisible();
});

test('the list filters, deletes by swipe or menu with Undo, and logs again', async ({
  open,
  owner,
}) => {
  await seed(owner, {
    costs: [
      { note: 'Bus', amount: 220, category: 'transport', date: '2026-11-03' },
      { note: 'Tea', amount: 480, category: 'eating out', date: '2026-11-03' },
      { note: 'Film', amount: 1900, category: 'fun', date: '2026-10-01' },
    ],
  });
  const page = await open(owner);
  await openList(page, 'Costs');
  await expect(text(page, '¥700')).toBeVisible();

  const { y } = await text(page, 'Tea').boundingBox();
  await page.mouse.move(300, y + 8);
  await page.mouse.down();
  await page.mouse.move(40, y + 8, { steps: 12 });
  await page.mouse.up();
  await expect.poll(() => stored(owner, 'costs')).toHaveLength(2);
  await button(page, 'Undo').click();
  await expect.poll(() => stored(owner, 'costs')).toHaveLength(3);

  await button(page, 'Actions for Bus').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'Bus')).toBeHidden();

  await button(page, 'Month: All').click();
  await button(page, 'October 2026').click();
  await expect(text(page, 'Tea')).toBeHidden();
  await button(page, 'Actions for Film').click();
  await button(page, 'Log again').click();
  await expect(radio(page, 'Today')).toBeChecked();
  await button(page, 'Save').click();
  await expect
    .poll(async () =>
      (await stored(owner, 'costs')).filter(cost => cost.note === 'Film'),
    )
    .toHaveLength(2);
});

for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Kiritimati']) {
  test(`a cost keeps its day in ${timezoneId}`, async ({ open, owner }) => {
    await seed(owner, { costs: [{ date: '2027-05-01' }] });
    const page = await open(owner, { timezoneId });
    await openList(page, 'Costs');
    await expect(
      page.getByRole('heading', { name: /Sat, May 1/ }),
    ).toBeVisible();
  });
}

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a new cost is dated by the device', async ({ page, open, owner }) => {
    await page.clock.setSystemTime('2027-02-01T04:30:00Z');
    await open(owner);
    await openTab(page, 'Log');
    await startNew(page, 'Cost');
    await input(page, 'Amount').fill('5');
    await button(page, 'Save').click();
    await expect
      .poll(() => stored(owner, 'costs'))
      .toMatchObject([{ date: '2027-01-31' }]);
  });
});

test('a fault in the amount is named before Save, and goes with the currency that caused it', async ({
  open,
  owner,
}) => {
  const page = await open(owner);
  await startNew(page, 'Cost');
  await input(page, 'Amount').fill('12.5');
  const fault = text(page, 'Use a whole number, with no decimals');
  await expect(fault).toBeVisible();
  await button(page, 'Save').click();
  await button(page, 'Currency: JPY').click();
  await page.getByRole('button', { name: /^EUR/ }).click();
  await expect(text(page, '= €12.50')).toBeVisible();
  await expect(fault).toBeHidden();
});

test('a category guessed from half a note is taken back', async ({
  open,
  owner,
}) => {
  await seed(owner, {
    costs: [
      { note: 'Bus', category: 'transport' },
      { category: 'home' },
      { category: 'home' },
    ],
  });
  const page = await open(owner);
  await startNew(page, 'Cost');
  await input(page, 'Note').pressSequentially('Bus');
  await expect(radio(page, 'Transport')).toBeChecked();
  await page.keyboard.type('hes');
  await expect(radio(page, 'Home')).toBeChecked();
});
