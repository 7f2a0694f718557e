import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { seedDemo } from '../domain/demo/seed';
import { startModel } from '../server/testing/aiStandIn';
import { PHONE } from './browser';
import {
  button,
  expect,
  openTab,
  PASSWORD,
  seed,
  signIn,
  stored,
  test,
  text,
} from './fixtures';
import { goTo } from './inspect';
import { startServer } from './server';
import { expectPainted } from './steps';

const TODAY = '2026-03-10';

const setToday = (page, day) =>
  page.clock.install({ time: `${day}T12:00:00+09:00` });
const part = (page, pattern) =>
  page.getByText(pattern).filter({ visible: true });
const card = (page, name) => page.getByRole('button', { name });

const openReview = async (page, door?) => {
  await openTab(page, 'Insights');
  await page.getByRole('radio', { name: 'Review' }).click();
  if (door) {
    await button(page, door).click();
  }
};

const RECORDS = {
  costs: [
    { date: '2026-02-01', amount: 1000, category: 'fun' },
    { date: '2026-02-20', amount: 9000, category: 'fun' },
    { date: '2026-03-02', amount: 1500, category: 'fun', note: 'Karaoke' },
  ],
  events: [
    {
      title: 'Picnic',
      place: 'Ueno',
      rating: 5,
      startAt: '2026-03-07T11:00:00+09:00',
    },
  ],
};

const savedBy = async client =>
  (await client.call('GET', '/insights')).body.records;

test.beforeEach(({ page }) => setToday(page, TODAY));

test('a fresh account is told what to log', async ({ page, owner, open }) => {
  await open(owner);
  await openReview(page);
  await expect(text(page, 'Nothing to review yet')).toBeVisible();
  await button(page, 'Patterns').click();
  await expect(text(page, 'Too little data so far')).toBeVisible();
});

test('a review compares the same days, and leads to its records', async ({
  page,
  owner,
  open,
}) => {
  await seed(owner, RECORDS);
  await open(owner);
  await openReview(page);
  await expect(
    text(page, '¥500 (50%) more than in the same days of February.'),
  ).toBeVisible();
  await expect(button(page, 'Picnic ★ 5')).toBeVisible();
  await expect(button(page, 'Ueno')).toBeVisible();

  await button(page, 'Sat, Mar 7, 2026, Picnic · ★ 5').click();
  await button(page, 'Records: Sat, Mar 7, 2026').click();
  await expect(text(page, 'Picnic')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Previous month').click();
  await expect(
    part(page, /Not compared: .* was not fully logged/),
  ).toBeVisible();
  await button(page, 'Next month').click();
  await card(page, /Spending so far/).click();
  await expect(text(page, 'Karaoke')).toBeVisible();
});

test('a review names an event once, and no change of 0%', async ({
  page,
  owner,
  open,
}) => {
  const id = randomUUID();
  await seed(owner, {
    events: [
      { ...RECORDS.events[0], id },
      { title: 'Walk', rating: 2, startAt: '2026-03-08T11:00:00+09:00' },
    ],
    costs: [
      { date: '2026-02-01', amount: 10_000 },
      { date: '2026-03-07', amount: 10_010, eventId: id },
    ],
  });
  await open(owner);
  await openReview(page);
  await expect(
    text(page, '¥10 more than in the same days of February.'),
  ).toBeVisible();
  await expect(card(page, /^Picnic/)).toHaveText([
    /Best rated and costliest · ★\s5 · ¥10,010/,
  ]);
  await button(page, 'Share as an image').click();
  await expect(page.getByTestId('share-card')).toContainText('Picnic');
  await expect(page.getByTestId('share-card')).not.toContainText('%');
});

test('the shared image holds amounts only when they are added', async ({
  page,
  owner,
  open,
}) => {
  await seed(owner, RECORDS);
  await open(owner);
  await openReview(page, 'Share as an image');
  const image = page.getByTestId('share-card');
  await expect(image).toContainText('Picnic');
  await expect(image).not.toContainText('¥');
  await page.getByRole('switch', { name: 'Include amounts' }).click();
  await expect(image).toContainText('¥1,500');

  await expectPainted(image);
  const downloading = page.waitForEvent('download');
  await button(page, 'Share image').click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('review-2026-03.png');
  // Only the drawing has the colour of a day rated 5 in the image's upper half.
  const file = sharp(await download.path());
  const { width, height } = await file.metadata();
  expect(width).toBeGreaterThan(1000);
  const pixels = await file
    .extract({ left: 0, top: 0, width, height: Math.floor(height / 2) })
    .raw()
    .toBuffer();
  expect(pixels.includes(Buffer.from('B81D3E', 'hex'))).toBe(true);
});

test('Log offers the month’s and the year’s review in January', async ({
  page,
  owner,
  open,
}) => {
  await page.clock.setSystemTime('2026-01-02T12:00:00+09:00');
  await seed(owner, { costs: [{ date: '2025-12-05', amount: 700 }] });
  await open(owner);
  await button(page, 'Dismiss 2025 in review').click();
  await expect(text(page, '2025 in review')).toBeHidden();
  await page.reload();
  await expect(text(page, 'December 2025 in review')).toBeVisible();
  await expect(text(page, '2025 in review')).toBeHidden();
  await text(page, 'December 2025 in review').click();
  await expect(card(page, /Spending.*¥700/)).toBeVisible();
});

test('one tap makes a charge repeat, and logs the payment that is due', async ({
  page,
  owner,
  open,
}) => {
  await page.clock.setSystemTime('2026-04-14T12:00:00+09:00');
  const costs = [1, 2, 3].map(month => ({
    date: `2026-0${month}-12`,
    amount: 980,
    note: 'Gym',
  }));
  await seed(owner, { costs });
  await open(owner);
  await goTo(page, 'Patterns');
  await button(page, 'Repeat automatically: Gym').dblclick();
  await expect(button(page, 'Repeat automatically: Gym')).toBeHidden();
  await expect
    .poll(async () =>
      (await stored(owner, 'costs')).filter(cost => cost.repeatingId),
    )
    .toMatchObject([{ date: '2026-04-12', amount: 980, note: 'Gym' }]);
  expect(await stored(owner, 'repeating-costs')).toHaveLength(1);
});

test('the demo’s patterns show offline, with their records', async ({
  page,
  server,
  open,
}) => {
  const email = `patterns-${test.info().repeatEachIndex}@example.com`;
  await seedDemo(server.url, {
    email,
    password: PASSWORD,
    seed: 1,
    today: TODAY,
    years: 1,
  });
  await open({ email });
  await page.context().setOffline(true);
  await openReview(page, 'Patterns');
  await expect(text(page, 'You spend more on Saturdays.')).toBeVisible();
  await expect(text(page, 'Video streaming went up in price.')).toBeVisible();
  await expect(
    card(page, /^Rent.*¥1,620,000 a year. Your share is ¥972,000/),
  ).toBeVisible();
  await card(page, /Transport was far above the usual/).click();
  await expect(card(page, /^Night taxi from Narita/)).toBeVisible();
});

test('Analyse shows what it sends, keeps the text, and deletes it', async ({
  page,
  owner,
  open,
}) => {
  await seed(owner, RECORDS);
  await open(owner);
  await openReview(page, 'Analyse');
  await button(page, 'See what is sent').click();
  await expect(text(page, 'You spent ¥1,500.')).toBeVisible();
  const shown = await page.getByRole('dialog').textContent();
  await button(page, 'Close').click();

  const sending = page.waitForRequest('**/ai/analyse?*');
  await button(page, 'Analyse').click();
  const lines = (await sending)
    .postDataJSON()
    .sections.flatMap(section => section.lines);
  expect(lines.filter(line => !shown.includes(line))).toEqual([]);
  await expect(
    part(page, /No AI model wrote this[^]*You spent ¥1,500/),
  ).toBeVisible();
  await expect
    .poll(() => savedBy(owner))
    .toMatchObject([{ rangeStart: '2026-03-01', rangeEnd: TODAY }]);

  await button(page, 'Back').click();
  await button(page, 'Previous month').click();
  await button(page, 'Analyse').click();
  await card(page, /Mar 1 – Mar 10/).click();
  await expect(part(page, /No AI model wrote this/)).toBeVisible();
  await button(page, 'Delete').click();
  await expect.poll(() => savedBy(owner)).toEqual([]);
});

test('Analyse writes in Japanese on a Japanese device', async ({
  owner,
  open,
}) => {
  const date = new Date().toLocaleDateString('sv', {
    timeZone: PHONE.timezoneId,
  });
  await seed(owner, { costs: [{ date, amount: 1500 }] });
  const page = await open(owner, { locale: 'ja-JP' });
  await page.getByRole('tab').nth(3).click();
  await page.getByRole('radio').nth(3).click();
  await button(page, '分析する').click();
  await page.getByRole('heading', { name: '分析する' }).waitFor();
  await button(page, '分析する').click();
  await expect(
    part(page, /AIモデルが書いたものではありません[^]*支出は.1,500でした/),
  ).toBeVisible();
});

test('with a model, failures save nothing and an answer stays text', async ({
  page,
}) => {
  const model = await startModel();
  const server = await startServer(model.env);
  try {
    const owner = await server.register();
    await seed(owner, RECORDS);
    await signIn(page, server.url, owner);
    await openReview(page, 'Analyse');
    await expect(button(page, 'See what is sent')).toBeVisible();
    const failsWith = async (words, meanwhile = async () => {}) => {
      await button(page, 'Analyse').click();
      await meanwhile();
      await expect(page.getByRole('alert')).toContainText(words);
    };

    await page.context().setOffline(true);
    await failsWith('Needs connection');
    await page.context().setOffline(false);
    model.fails(500);
    await failsWith('The analysis failed');
    model.says('');
    await failsWith('The answer was empty');
    model.hangs();
    await failsWith('No answer came within 4 minutes', async () => {
      await expect.poll(() => model.requests.length).toBe(3);
      await button(page, 'Back').click();
      const askedAgain = page.waitForRequest('**/ai/analyse?*');
      await page.clock.fastForward(30_000);
      await askedAgain;
      await button(page, 'Analyse').click();
      await expect(part(page, /^Analysing Mar 1/)).toBeVisible();
      expect(model.requests).toHaveLength(3);
      await page.clock.fastForward(210_000);
    });

    const answer = '<b>Calm</b> **month** {{name}}';
    model.says(answer);
    await button(page, 'Analyse').click();
    await expect(text(page, answer)).toBeVisible();
    await expect.poll(() => savedBy(owner)).toMatchObject([{ text: answer }]);
  } finally {
    await server.stop();
    await model.close();
  }
});
