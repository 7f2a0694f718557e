/* global mountedViews, runTimers */
/** Reads and works the screen that `nativeSide.js` holds. */

const LAYOUT = { x: 0, y: 0, width: 350, height: 700 };

const flatten = views =>
  views.flatMap(view => [view, ...flatten(view.children)]);

const allViews = () => flatten(mountedViews());

export const shownTexts = () =>
  allViews()
    .filter(view => view.type === 'RCTRawText')
    .map(view => view.props.text);

/** The props of the topmost component that matches. */
export const find = (matches, description) => {
  const seen = new Set();
  for (const view of allViews().reverse()) {
    for (
      let fiber = view.fiber();
      fiber && !seen.has(fiber);
      fiber = fiber.return
    ) {
      seen.add(fiber);
      if (fiber.memoizedProps && matches(fiber.memoizedProps)) {
        return fiber.memoizedProps;
      }
    }
  }
  throw new Error(`The screen lacks ${description}`);
};

const laidOut = new Set();

/** Lets timers run out, and tells new views their size, since charts and lists wait for it. */
export const settle = async () => {
  for (let pass = 0; pass < 3; pass += 1) {
    await runTimers(300);
    for (const view of allViews().filter(({ tag }) => !laidOut.has(tag))) {
      laidOut.add(view.tag);
      view
        .fiber()
        .memoizedProps?.onLayout?.({
          nativeEvent: { layout: LAYOUT },
          persist() {},
        });
    }
  }
};

export const press = async label => {
  find(
    props => props.onPress && props.label === label,
    `the ${label} button`,
  ).onPress();
  await settle();
};
