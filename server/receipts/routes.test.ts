import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import sharp from 'sharp';

import { startModel } from '../testing/aiStandIn';
import { aBlankImage, upload } from '../media/testing';
import { PASSWORD, startServer } from '../testing';
import { callerOf, clientOf } from '../testing/client';
import { spawnServer } from '../testing/command';
import { createStorage } from '../testing/storage';
import { readWithOcr } from './ocr';

const [ENGLISH, JAPANESE] = ['english', 'japanese'].map(name =>
  readFileSync(join(__dirname, `testing/${name}.png`)),
);

const CAFE = {
  amount: 2035,
  currency: 'GBP',
  date: '2026-11-03',
  category: 'eating out',
  note: 'CORNER CAFE',
};

let server, me;

const start = async env => {
  server = await startServer({ env, now: () => Date.parse('2027-03-01') });
  me = await server.register();
  await me.call('POST', '/subscription');
};

const read = async (bytes, hints = {}, user = me) =>
  user.call('POST', '/ai/receipt', {
    ...(await upload(user, bytes)).body,
    ...hints,
  });

describe('with no model', () => {
  beforeAll(() => start({}));
  afterAll(() => server.close());

  it('answers 403 without a subscription', async () => {
    expect(await read(ENGLISH, {}, await server.register())).toMatchObject({
      status: 403,
      body: { error: 'subscriptionRequired' },
    });
  });

  it("does not read someone else's photo", async () => {
    const { body } = await upload(await server.register(), ENGLISH);
    expect((await me.call('POST', '/ai/receipt', body)).status).toBe(404);
  });

  it.each(['USD', 'JPY'])(
    'reads English and Japanese for someone who pays in %s',
    async currency => {
      expect((await read(ENGLISH, { currency })).body).toEqual(CAFE);
      expect((await read(JAPANESE, { currency })).body).toEqual({
        amount: 1274,
        currency: 'JPY',
        date: '2026-12-28',
        category: 'groceries',
        note: 'さくらマート',
      });
    },
  );

  it('reads a dim, crooked photo on a table, stored on its side', async () => {
    const crooked = await sharp(ENGLISH)
      .rotate(5, { background: '#432' })
      .linear(0.7, 10)
      .toBuffer();
    const photo = await sharp(crooked)
      .rotate(-90)
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    expect((await read(photo)).body).toMatchObject({
      amount: CAFE.amount,
      date: CAFE.date,
    });
  });

  it.each([
    [400, 600],
    [1, 1],
    [5000, 2],
    [2, 5000],
  ])('leaves every field empty for a blank %i × %i image', async (...size) => {
    const { body } = await read(
      await aBlankImage(...size)
        .png()
        .toBuffer(),
    );
    expect(Object.values(body)).toEqual([null, null, null, null, null]);
  });

  it('stops reading when its time is up', async () => {
    const stop = new AbortController();
    const reading = readWithOcr(ENGLISH, { today: '2027-03-01' }, stop.signal);
    stop.abort();
    await expect(reading).rejects.toThrow(/abort/i);
  });
});

it('is read by the real command, in a process of its own', async () => {
  const storage = await createStorage();
  const { url, stop } = await spawnServer(storage.env);
  try {
    const { body: grant } = await callerOf(url)('POST', '/auth/register', {
      email: 'you@example.com',
      password: PASSWORD,
    });
    const user = clientOf(url, grant);
    await user.call('POST', '/subscription');
    expect((await read(ENGLISH, {}, user)).body.amount).toBe(CAFE.amount);
  } finally {
    await stop('SIGTERM');
    await storage.remove();
  }
});

describe('with a model', () => {
  let model;

  beforeAll(async () => {
    model = await startModel();
    await start({ ...model.env, ALLOW_LOCAL_PURCHASE: 'true' });
  });
  afterAll(() => Promise.all([server.close(), model.close()]));

  it('sends the photo, checks the answer and saves no cost', async () => {
    model.says(JSON.stringify({ ...CAFE, total: 20.35, date: 'Tuesday' }));
    expect((await read(ENGLISH)).body).toEqual({ ...CAFE, date: null });
    const [, image] = model.requests[0].body.messages[1].content;
    expect(image.image_url.url).toMatch(/^data:image\/jpeg;base64,\/9j\//);
    expect((await me.call('GET', '/costs')).body.records).toEqual([]);
  });

  it('refuses an answer that is not JSON', async () => {
    model.says('That is a lovely receipt.');
    expect(await read(ENGLISH)).toMatchObject({
      status: 424,
      body: { error: 'aiFailed' },
    });
  });
});
