import { levelScale, linearTicks, logTicks } from './scale';

it.each([
  [[2200, 900], 10, [0, 500, 1000, 1500, 2000, 2500]],
  [[1], 1, [0, 1]],
  [[], 1, [0, 1]],
  [[-30, 70], 1, [-40, -20, 0, 20, 40, 60, 80]],
])('gives %j a round axis', (values, leastStep, expected) => {
  expect(linearTicks(values, leastStep)).toEqual(expected);
});

it('marks a scale of powers of ten', () => {
  expect(logTicks(600, 40_000)).toEqual([1000, 3000, 10_000, 30_000]);
});

it.each([
  [
    [0, 1, 2, 3, 1000],
    [0, 1, 2, 3, 4],
  ],
  [
    [1, 1, 1, 2],
    [1, 1, 1, 4],
  ],
  [
    [0, 1, 1],
    [0, 4, 4],
  ],
])('shades %j as %j', (values, expected) => {
  expect(values.map(levelScale(values))).toEqual(expected);
});
