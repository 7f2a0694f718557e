import { inBackground } from './background';

let taken;
beforeEach(() => {
  jest.useFakeTimers();
  taken = [];
});
afterEach(() => jest.useRealTimers());

const slowStep = name => () => {
  jest.setSystemTime(Date.now() + 100);
  taken.push(name);
};

it('lets other work run between slow steps, until it is stopped', () => {
  const stop = inBackground(() => ['a', 'b', 'c'].map(slowStep));
  expect(taken).toEqual([]);
  jest.runOnlyPendingTimers();
  expect(taken).toEqual(['a']);
  jest.runOnlyPendingTimers();
  stop();
  jest.runAllTimers();
  expect(taken).toEqual(['a', 'b']);
});

it('goes on after a step that throws', () => {
  inBackground(() => [() => JSON.parse('[{'), slowStep('next')]);
  jest.runAllTimers();
  expect(taken).toEqual(['next']);
});
