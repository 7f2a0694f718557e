import { startServer } from '../testing';
import { link } from '../testing/client';
import { sweepImages } from './sweep';
import { aBlankImage, upload } from './testing';

it('removes an image once no cost has held it for 30 days', async () => {
  const server = await startServer();
  try {
    let me = await server.register();
    const stranger = await server.register();
    const png = await aBlankImage().png().toBuffer();
    const paths = {};
    const costs = {};
    for (const name of ['held', 'deleted', 'undone', 'unsaved']) {
      paths[name] = (await upload(me, png)).body.path;
      const writer = name === 'unsaved' ? stranger : me;
      costs[name] = await writer.put('costs', { imagePath: paths[name] });
    }
    const leftAfter = async days => {
      server.skip(days * 86_400_000);
      me = await server.device(me);
      await sweepImages(server.context);
      const rows = await server.context.db
        .selectFrom('media')
        .select('path')
        .execute();
      return Object.keys(paths).filter(name =>
        rows.some(row => row.path === paths[name]),
      );
    };

    expect(await leftAfter(0)).toHaveLength(4);
    expect(await leftAfter(90)).toEqual(['held', 'deleted', 'undone']);
    await me.call('DELETE', `/costs/${costs.deleted.id}`);
    await me.call('DELETE', `/costs/${costs.undone.id}`);
    expect(await leftAfter(1)).toHaveLength(3);
    expect(await leftAfter(29)).toHaveLength(3);
    await me.put('costs', costs.undone);
    expect(await leftAfter(2)).toEqual(['held', 'undone']);
  } finally {
    await server.close();
  }
});

it('keeps each photo of an event, and shows it to the partner while the event is shared', async () => {
  const server = await startServer();
  try {
    const [me, partner] = [await server.register(), await server.register()];
    await link(me, partner);
    const png = await aBlankImage().png().toBuffer();
    const paths = [];
    while (paths.length < 3) {
      paths.push((await upload(me, png)).body.path);
    }
    const seenByPartner = () =>
      Promise.all(
        paths.map(
          async path => (await partner.call('GET', `/media/${path}`)).status,
        ),
      );
    const imagePaths = paths.slice(0, 2);
    await me.put('events', { imagePaths });
    expect(await seenByPartner()).toEqual([404, 404, 404]);
    await me.put('events', { imagePaths, sharedWith: [partner.id] });
    expect(await seenByPartner()).toEqual([200, 200, 404]);
    expect((await me.call('DELETE', `/media/${paths[1]}`)).status).toBe(404);

    await sweepImages(server.context);
    server.skip(31 * 86_400_000);
    await sweepImages(server.context);
    const rows = await server.context.db
      .selectFrom('media')
      .select('path')
      .execute();
    expect(rows.map(row => row.path).sort()).toEqual(imagePaths.sort());
  } finally {
    await server.close();
  }
});
