/** A long job that can be paused. It yields how far it has come, from 0 to 1. */
export type Work<Result> = Generator<number, Result, void>;

const ITEMS_PER_STEP = 200;

export function* forEachOf<Item>(
  items: readonly Item[],
  visit: (item: Item, index: number) => void,
): Work<void> {
  for (let index = 0; index < items.length; index += 1) {
    visit(items[index], index);
    if (index % ITEMS_PER_STEP === 0) {
      yield index / items.length;
    }
  }
}

/** Work as the stretch of a larger job between two shares of it. */
export function* between<Result>(
  from: number,
  to: number,
  work: Work<Result>,
): Work<Result> {
  let step = work.next();
  for (; !step.done; step = work.next()) {
    yield from + step.value * (to - from);
  }
  return step.value;
}

/** Does all of it at once. */
export const finish = <Result>(work: Work<Result>): Result => {
  let step = work.next();
  while (!step.done) {
    step = work.next();
  }
  return step.value;
};
