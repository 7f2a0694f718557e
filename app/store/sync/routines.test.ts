import { check, savingsOf, skip, skipToToday } from '@domain/tasks/changes';
import { outcomeOf } from '@domain/tasks/outcome';
import { routineDays } from '@domain/tasks/routines';

import { startServer } from '../../../server/testing';
import { phoneOf, syncAll } from '../testing';

let server;
beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.close());

/** Two phones that hold one routine. Days are in 2027, and written `03-08`. */
const sharing = async (first, recurrence) => {
  const user = await server.register();
  const phones = [await phoneOf(server, user), await phoneOf(server, user)];
  const { id } = await phones[0].add('tasks', {
    dueAt: `2027-${first}T09:00:00+09:00`,
    recurrence,
  });
  await syncAll(...phones);

  const actOn =
    phone =>
    async (action, due, now = due) => {
      const [day, today] = [`2027-${due}`, `2027-${now}`];
      const { tasks } = phone.state().records.ledger;
      const [{ task }] = routineDays(tasks, today, id, { from: day, to: day });
      const change = action(
        { tasks, today, task: task() },
        `${today}T10:00:00Z`,
      );
      server.skip(60_000);
      expect(await phone.saveAll(savingsOf(change))).toMatchObject({
        ok: true,
      });
    };
  /** What both phones hold, once they have synced. */
  const synced = async (firstToSync, today) => {
    await syncAll(...(firstToSync === 'A' ? phones : [...phones].reverse()));
    expect(phones[1].rows('tasks')).toEqual(phones[0].rows('tasks'));
    return phones[0]
      .rows('tasks')
      .map(task => [
        task.dueAt.slice(5, 10),
        task.skipped ? 'skipped' : outcomeOf(task, `2027-${today}`),
      ])
      .map(words => words.join(' '))
      .sort()
      .join(', ');
  };
  return { a: actOn(phones[0]), b: actOn(phones[1]), synced };
};

describe.each(['A', 'B'])('two offline phones, %s syncing first', first => {
  const MONDAYS = { type: 'weekly', weekdays: [1] };

  it('make one completion and one successor', async () => {
    const { a, b, synced } = await sharing('03-08', MONDAYS);
    await a(check, '03-08');
    await b(check, '03-08');
    expect(await synced(first, '03-08')).toBe('03-08 onTime, 03-15 open');
  });

  it('keep a successor that one of them finished', async () => {
    const { a, b, synced } = await sharing('03-08', MONDAYS);
    await a(check, '03-08');
    await a(check, '03-15', '03-08');
    await b(check, '03-08');
    expect(await synced(first, '03-08')).toBe(
      '03-08 onTime, 03-15 onTime, 03-22 open',
    );
  });

  it.each([
    ['skipped', true],
    ['missed', false],
  ])('keep done days that the other later took as %s', async (_, skips) => {
    const { a, b, synced } = await sharing('01-04', { type: 'daily' });
    await a(check, '01-04');
    await a(check, '01-05');
    if (skips) {
      await b(skipToToday, '01-06');
    }
    await b(check, '01-06');
    expect(await synced(first, '01-06')).toBe(
      '01-04 onTime, 01-05 onTime, 01-06 onTime, 01-07 open',
    );
  });

  it('let the user change a done day to skipped', async () => {
    const { a, synced } = await sharing('03-08', MONDAYS);
    await a(check, '03-08');
    await a(skip, '03-08');
    expect(await synced(first, '03-08')).toBe('03-08 skipped, 03-15 open');
  });
});
