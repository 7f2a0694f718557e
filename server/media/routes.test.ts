import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { LIMITS } from '@domain/limits';
import { photoPathOf } from '@domain/photos';

import { positions } from '../database/migrations/0004-positions';
import { startServer } from '../testing';
import { aBlankImage, upload } from './testing';

let server, me, png;

beforeAll(async () => {
  server = await startServer();
  me = await server.register();
  png = await aBlankImage().png().toBuffer();
});

afterAll(() => server.close());

const statusFor = async (user, path) =>
  (await user.call('GET', `/media/${path}`)).status;

it.each(['jpeg', 'png', 'webp'])(
  'gives a %s back as it came, under its true type',
  async format => {
    const bytes = await aBlankImage().toFormat(format).toBuffer();
    const { path } = (await upload(me, bytes)).body;
    const { body, headers } = await me.call('GET', `/media/${path}`);
    expect(body).toEqual(bytes);
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': `image/${format}`,
      'x-content-type-options': 'nosniff',
      'content-security-policy': "default-src 'none'; sandbox",
    });
  },
);

it.each([
  ['text', async () => 'not a picture'],
  ['nothing', async () => ''],
  [
    'SVG',
    async () =>
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  ],
  ['half an image', async () => png.subarray(0, png.length / 2)],
])('says that %s is no image', async (_, make) => {
  expect(await upload(me, await make())).toMatchObject({
    status: 415,
    body: { error: 'notAnImage' },
  });
});

it('takes 10 MB, and names the limit past that', async () => {
  const padded = size => Buffer.concat([png], size);
  expect((await upload(me, padded(LIMITS.imageBytes))).status).toBe(200);
  expect(await upload(me, padded(LIMITS.imageBytes + 1))).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining('10 MB') },
  });
});

it('refuses a small file that holds a huge image', async () => {
  const huge = await aBlankImage(8_100, 8_000).png().toBuffer();
  expect(await upload(me, huge)).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining('64 megapixels') },
  });
});

it('says how to send a file', async () => {
  const noFile = { status: 400, body: { error: 'noFile' } };
  expect(await upload(me, png, '', 'photo')).toMatchObject(noFile);
  expect(await me.call('POST', '/media', {})).toMatchObject(noFile);
});

it("stores a repeated upload once, under its sender's own path", async () => {
  const id = randomUUID();
  const other = await server.register();
  for (const user of [other, me, me]) {
    expect((await upload(user, png, `?id=${id}`)).body).toEqual({
      path: photoPathOf(user.id, id),
    });
  }
});

it('shows an image to the partner only while they see its cost', async () => {
  const [owner, partner] = await server.partners();
  const { path } = (await upload(owner, png)).body;
  const cost = await owner.put('costs', { imagePath: path });
  expect(await statusFor(partner, path)).toBe(404);

  const event = await owner.put('events', { sharedWith: [partner.id] });
  await owner.put('costs', { ...cost, eventId: event.id });
  expect(await statusFor(partner, path)).toBe(200);

  await owner.put('events', { ...event, sharedWith: [] });
  expect(await statusFor(partner, path)).toBe(404);
  expect(await statusFor(owner, path)).toBe(200);
});

it('shows nothing to a stranger who names the path in a cost', async () => {
  const { path } = (await upload(me, png)).body;
  const stranger = await server.register();
  await stranger.put('costs', { imagePath: path });
  expect(await statusFor(stranger, path)).toBe(404);
  expect(await statusFor(server, path)).toBe(401);
});

it("bounds each account's photos, and still takes a repeat", async () => {
  const small = await startServer({ env: { PHOTO_QUOTA_MB: '1' } });
  try {
    const user = await small.register();
    const photo = Buffer.concat([png], 600_000);
    const query = `?id=${randomUUID()}`;
    expect((await upload(user, photo, query)).status).toBe(200);
    expect(await upload(user, photo)).toMatchObject({
      status: 413,
      body: { error: 'photosFull', message: expect.stringContaining('1 MB') },
    });
    expect((await upload(user, photo, query)).status).toBe(200);
    expect((await upload(await small.register(), photo)).status).toBe(200);
  } finally {
    await small.close();
  }
});

describe.each(['jpeg', 'png', 'webp'])('a %s with a GPS position', format => {
  const taken = () =>
    aBlankImage(40, 60)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 41/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .toFormat(format)
      .toBuffer();

  const expectClean = async path => {
    const { body } = await me.call('GET', `/media/${path}`);
    const metadata = await sharp(body).metadata();
    expect(metadata).toMatchObject({ format, width: 60, height: 40 });
    expect(metadata.exif).toBeUndefined();
  };

  it('is stored upright and without it', async () => {
    await expectClean((await upload(me, await taken())).body.path);
  });

  it('loses it on an upgrade', async () => {
    const { path } = (await upload(me, png)).body;
    const { db } = server.context;
    await db
      .updateTable('media')
      .set({ bytes: await taken() })
      .where('path', '=', path)
      .execute();
    await positions.up(db);
    await expectClean(path);
  });
});

it('removes an image for its uploader alone, and only while no record holds it', async () => {
  const { path } = (await upload(me, png)).body;
  const remove = async user =>
    (await user.call('DELETE', `/media/${path}`)).status;
  expect(await remove(await server.register())).toBe(404);
  const cost = await me.put('costs', { imagePath: path });
  expect(await remove(me)).toBe(404);
  expect(await statusFor(me, path)).toBe(200);

  await me.put('costs', { ...cost, imagePath: null });
  expect(await remove(me)).toBe(204);
  expect(await statusFor(me, path)).toBe(404);
});
