import { memoryKeys } from '@store/testing/keys';

import { withJournal } from './journal';

const BEFORE = { 'a/1': 'one', 'a/2': 'two', 'b/1': 'old' };
const AFTER = { 'a/1': 'uno', 'a/3': 'tres', 'b/2': 'new' };
const BATCH = {
  clear: ['b/'],
  entries: new Map([...Object.entries(AFTER), ['a/2', null]]),
};

const contentsOf = async storage =>
  Object.fromEntries([
    ...(await storage.list('a/')),
    ...(await storage.list('b/')),
  ]);

it('stores all of a batch or none of it, wherever it crashes', async () => {
  const outcomes = new Set();
  for (let steps = 0, hasCrashed = true; hasCrashed; steps += 1) {
    const keys = memoryKeys(Object.entries(BEFORE));
    keys.crashAfter(steps);
    const isWritten = await withJournal(keys)
      .write(BATCH)
      .catch(() => false);
    hasCrashed = keys.hasCrashed;
    outcomes.add(isWritten);

    const reopened = withJournal(memoryKeys(keys.map));
    const expected = isWritten ? AFTER : BEFORE;
    expect(await contentsOf(reopened)).toEqual(expected);
    expect(await reopened.get('a/2')).toBe(expected['a/2']);
    await reopened.write({ entries: new Map([['a/1', 'later']]) });
    expect(await contentsOf(reopened)).toEqual({ ...expected, 'a/1': 'later' });
  }
  expect(outcomes).toEqual(new Set([false, true]));
});

it('leaves nothing of its own behind', async () => {
  const keys = memoryKeys(Object.entries(BEFORE));
  await withJournal(keys).write(BATCH);
  expect(Object.fromEntries(keys.map)).toEqual(AFTER);
});

it('never takes a value that a crash left staged for a later batch’s', async () => {
  const left = [['#staged/a/2', 'stale'], ...Object.entries(BEFORE)];
  for (let steps = 0, hasCrashed = true; hasCrashed; steps += 1) {
    const keys = memoryKeys(left);
    keys.crashAfter(steps);
    await withJournal(keys)
      .write(BATCH)
      .catch(() => false);
    hasCrashed = keys.hasCrashed;
    expect([BEFORE, AFTER]).toContainEqual(
      await contentsOf(withJournal(memoryKeys(keys.map))),
    );
  }
});

it('writes nothing when the fence has moved', async () => {
  const storage = withJournal(memoryKeys(Object.entries(BEFORE)));
  const fence = { key: 'a/1', value: 'other' };
  expect(await storage.write({ ...BATCH, fence })).toBe(false);
  expect(await contentsOf(storage)).toEqual(BEFORE);
});
