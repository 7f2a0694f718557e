import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { spawnServer } from './testing/command';
import { createStorage } from './testing/storage';

const BODY = JSON.stringify({ refreshToken: 'unknown' });
const HEAD = [
  'POST /auth/refresh HTTP/1.1',
  'host: localhost',
  'content-type: application/json',
  `content-length: ${BODY.length}`,
  'expect: 100-continue',
  '\r\n',
].join('\r\n');

it('answers the call under way, then stops though a browser keeps its connections', async () => {
  const storage = await createStorage();
  const server = await spawnServer(storage.env);
  try {
    const { hostname, port } = new URL(server.url);
    const spare = connect(Number(port), hostname).resume();
    await once(spare, 'connect');
    const busy = connect(Number(port), hostname);
    busy.write(HEAD);
    await once(busy, 'data');

    const stopped = server.stop('SIGTERM');
    await sleep(500);
    busy.write(BODY);
    expect(String(await once(busy, 'data'))).toMatch(/^HTTP\/1.1 401/);
    expect(
      await Promise.race([stopped, sleep(20_000, 'running', { ref: false })]),
    ).toBe(0);
  } finally {
    await server.stop('SIGKILL');
    await storage.remove();
  }
}, 60_000);
