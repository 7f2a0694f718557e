import { DAY_MS, phoneOf } from '@store/testing';

import { aBlankImage } from '../../../server/media/testing';
import { startServer } from '../../../server/testing';
import { OPEN_FORM } from '../device';
import { selectSyncSummary } from '../sync/summary';

let server, me, phone, bytes;

// Phones and browsers have it, and Node does not.
global.FileReader = class {
  async readAsDataURL(blob) {
    this.result = dataUriOf(Buffer.from(await blob.arrayBuffer()));
    this.onload();
  }
};

const dataUriOf = content =>
  `data:image/png;base64,${content.toString('base64')}`;

const keep = (content = bytes) => phone.photos.keep(dataUriOf(content));

const uploadWaiting = () => phone.photos.sync();

const files = () => [...phone.files.map.keys()];

const waiting = () => files().filter(name => !name.includes('_copy_'));

const summary = () => selectSyncSummary(phone.state());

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
    expect(summary().waitingPhotos).toBe(1);
    expect(await phone.photos.load(imagePath)).toContain(
      bytes.toString('base64'),
    );

    phone.line.state = 'up';
    await uploadWaiting();
    expect((await onServer(imagePath)).body).toEqual(bytes);
    expect(waiting()).toEqual([]);
  },
);

it('keeps a photo for as long as a form that will reopen names it', async () => {
  const imagePath = await keep();
  await phone.device.set(`${OPEN_FORM}cost`, { values: { imagePath } });
  server.skip(8 * DAY_MS);
  await uploadWaiting();
  expect(waiting()).toHaveLength(1);
});

it('counts the photos that wait in another tab', async () => {
  const other = await phone.openTab();
  await phone.add('costs', { imagePath: await keep() });
  expect(await other.photos.countWaiting()).toBe(1);
  await uploadWaiting();
  expect(await other.photos.countWaiting()).toBe(0);
});

it('uploads no photo that no form or record holds, and drops it after a week', async () => {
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

it('counts a photo that the server has no room for as waiting', async () => {
  const quota = server.context.config.PHOTO_QUOTA_MB;
  server.context.config.PHOTO_QUOTA_MB = 0;
  const imagePath = await keep();
  expect(summary().status).toBe('upToDate');
  await phone.add('costs', { imagePath });
  await phone.sync();
  await uploadWaiting();
  expect(summary()).toMatchObject({ status: 'photosFull', waitingPhotos: 1 });

  server.context.config.PHOTO_QUOTA_MB = quota;
  await uploadWaiting();
  expect(summary()).toMatchObject({ status: 'upToDate', waitingPhotos: 0 });
});

it.each(['up', 'down'])(
  'removes a photo that was read and discarded while the line is %s',
  async state => {
    const path = await keep();
    await phone.photos.upload(path);
    expect((await onServer(path)).status).toBe(200);
    phone.line.state = state;
    await phone.photos.discard(path);

    phone.line.state = 'up';
    await uploadWaiting();
    expect((await onServer(path)).status).toBe(404);
    expect(waiting()).toEqual([]);
  },
);

it('keeps a photo whose form closes while it saves', async () => {
  const imagePath = await keep();
  await phone.photos.upload(imagePath);
  await Promise.all([
    phone.add('costs', { imagePath }),
    phone.photos.discard(imagePath),
  ]);
  await uploadWaiting();
  expect((await onServer(imagePath)).status).toBe(200);
});

it('moves a photo that 1.1.0 left in the store to a file, and uploads it', async () => {
  const id = '00000000-0000-4000-8000-000000000001';
  const imagePath = `${me.id}_${id}`;
  const photo = dataUriOf(bytes);
  await phone.add('costs', { imagePath });
  await phone.device.set(`photo/${imagePath}`, { id, photo, keptAt: 0 });

  phone.line.state = 'down';
  phone = await phone.restart();
  await new Promise(resolve => setTimeout(resolve));
  expect(phone.files.map.get(imagePath)).toBe(photo);
  expect([...phone.keys.map.values()].join()).not.toContain('base64');
  expect(summary().waitingPhotos).toBe(1);

  phone.line.state = 'up';
  await uploadWaiting();
  expect((await onServer(imagePath)).body).toEqual(bytes);
});

it('shows an event’s photos offline once they are uploaded, until the event lets them go', async () => {
  const imagePaths = [await keep(), await keep()];
  const event = await phone.add('events', { imagePaths });
  await uploadWaiting();
  expect((await onServer(imagePaths[1])).body).toEqual(bytes);
  expect(summary().waitingPhotos).toBe(0);

  phone.line.state = 'down';
  phone = await phone.restart();
  expect(await phone.photos.load(imagePaths[1])).toContain(
    bytes.toString('base64'),
  );

  await phone.save('events', { ...event, imagePaths: [imagePaths[0]] });
  await uploadWaiting();
  expect(files()).toEqual([expect.stringContaining(imagePaths[0])]);

  await phone.signOut();
  expect(files()).toEqual([]);
});

it('gives a restored server the photos that came after its backup', async () => {
  await server.close();
  server = await startServer({ onDisk: true });
  me = await server.register();
  phone = await phoneOf(server, me);
  const backup = await server.backup();
  const imagePath = await keep();
  await phone.add('costs', { imagePath });
  await phone.sync();
  await uploadWaiting();

  await server.restore(backup);
  expect((await onServer(imagePath)).body).toEqual(bytes);

  // As on a new disk, where only the phone has it.
  await server.context.db.deleteFrom('media').execute();
  await phone.sync();
  await uploadWaiting();
  expect((await onServer(imagePath)).body).toEqual(bytes);
});
