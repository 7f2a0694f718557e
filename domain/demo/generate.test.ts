import { checkRecord, ENTITY_PATHS } from '../entities';
import { WISH_PHASES } from '../entities/wish';
import { ME, PARTNER } from '../testing';
import { generateLife } from './generate';

const options = {
  seed: 1,
  today: '2027-03-15',
  userId: ME,
  partnerId: PARTNER,
};
const life = generateLife(options);
const all = records => ENTITY_PATHS.flatMap(entity => records[entity]);
const distinct = values => [...new Set(values)].sort();

it('gives the same life for a seed, and another for the next', () => {
  expect(generateLife(options)).toEqual(life);
  expect(generateLife({ ...options, seed: 2 }).costs).not.toEqual(life.costs);
});

it.each(ENTITY_PATHS.filter(entity => entity !== 'insights'))(
  'makes valid %s',
  entity => {
    expect(life[entity].length).toBeGreaterThan(0);
    expect(life[entity].filter(row => !checkRecord(entity, row).ok)).toEqual(
      [],
    );
  },
);

it('spans three years and does nothing after today', () => {
  const days = distinct([
    ...life.costs.map(cost => cost.date),
    ...life['goal-entries'].map(entry => entry.date),
    ...life.tasks.flatMap(task => task.doneAt?.slice(0, 10) ?? []),
  ]);
  expect(days[0]).toMatch(/^2024-03/);
  expect(days.at(-1) <= options.today).toBe(true);
});

it('has every kind of goal and every phase of wish', () => {
  expect(distinct(life.goals.map(goal => goal.kind))).toHaveLength(4);
  expect(distinct(life.wishes.map(wish => wish.phase))).toEqual(
    distinct(WISH_PHASES),
  );
});

it.each([0, 50, 2_000, 12_000])('makes exactly %i records', size => {
  const ids = all(generateLife({ ...options, size })).map(row => row.id);
  expect([ids.length, new Set(ids).size]).toEqual([size, size]);
});
