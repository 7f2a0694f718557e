import { DAY_MS, phoneOf } from '@store/testing';

import { aBlankImage } from '../../../server/media/testing';
import { startServer } from '../../../server/testing';
import { createPhotos } from './photos';

let server, me, phone, bytes;

const photosOf = ({ call, device, state, now }) =>
  createPhotos({
    call,
    device: { ...device, keys: () => Object.keys(state().account.device) },
    toFormFile: photo => new Blob([Buffer.from(photo.split(',')[1], 'base64')]),
    now,
  });

const keep = (content = bytes) =>
  photosOf(phone).keep(
    me.id,
    `data:image/png;base64,${content.toString('base64')}`,
  );

const uploadWaiting = () =>
  photosOf(phone).uploadWaiting(phone.state().records.ledger);

const waiting = () =>
  [...phone.keys.map.keys()].filter(key => key.includes('photo/'));

const onServer = async path =>
  (await server.device(me)).call('GET', `/media/${path}`);

beforeEach(async () => {
  server = await startServer();
  me = await server.register();
  phone = await phoneOf(server, me);
  bytes = await aBlankImage().png().toBuffer();
});

afterEach(() => server.close());

it.each(['down', 'losesAnswers'])(
  'keeps a photo through a restart when the line is %s, and uploads it later',
  async state => {
    phone.line.state = state;
    const imagePath = await keep();
    await phone.add('costs', { imagePath });
    await uploadWaiting();
    phone = await phone.restart();
    expect(await photosOf(phone).load(imagePath)).toContain(
      bytes.toString('base64'),
    );

    phone.line.state = 'up';
    await uploadWaiting();
    expect((await onServer(imagePath)).body).toEqual(bytes);
    expect(waiting()).toEqual([]);
  },
);

it('uploads no photo of a discarded form, and drops it after a week', async () => {
  const path = await keep();
  await uploadWaiting();
  expect(waiting()).toHaveLength(1);

  server.skip(8 * DAY_MS);
  await uploadWaiting();
  expect(waiting()).toEqual([]);
  expect((await onServer(path)).status).toBe(404);
});

it('is not held up by a file that the server refuses', async () => {
  const paths = [await keep(Buffer.from('no image')), await keep()];
  for (const imagePath of paths) {
    await phone.add('costs', { imagePath });
  }
  await uploadWaiting();
  expect(waiting()).toEqual([]);
  expect((await onServer(paths[1])).status).toBe(200);
});

it('keeps a waiting photo over a sign-out, and clears it with the account', async () => {
  await keep();
  await phone.signOut();
  await phone.signInAs(me);
  expect(waiting()).toHaveLength(1);

  await phone.deleteAccount();
  expect(waiting()).toEqual([]);
});
