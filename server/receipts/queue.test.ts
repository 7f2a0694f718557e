import { once } from 'node:events';
import { setImmediate as tick } from 'node:timers/promises';

import { createQueue } from './queue';

it('runs one job at a time, past a failure, and refuses when full', async () => {
  const inTurn = createQueue(2, 60_000);
  const steps = [];
  const job = name => async () => {
    steps.push(`start ${name}`);
    await tick();
    steps.push(`end ${name}`);
    throw new Error(name);
  };
  expect(
    await Promise.allSettled(['a', 'b', 'c'].map(name => inTurn(job(name)))),
  ).toMatchObject([
    { reason: { message: 'a' } },
    { reason: { message: 'b' } },
    { reason: { status: 429, code: 'busy' } },
  ]);
  expect(steps).toEqual(['start a', 'end a', 'start b', 'end b']);
  expect(await inTurn(async () => 'room again')).toBe('room again');
});

it('tells a job when its time is up', async () => {
  const slow = async signal => {
    await once(signal, 'abort');
    throw new Error('stopped');
  };
  await expect(createQueue(1, 20)(slow)).rejects.toMatchObject({
    code: 'aiTimeout',
  });
});
