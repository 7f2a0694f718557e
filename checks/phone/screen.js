/* global mountedViews, runTimers */
/** Reads and works the screen that `nativeSide.js` holds. */

const LAYOUT = { x: 0, y: 0, width: 350, height: 700 };

const flatten = views =>
  views.flatMap(view => [view, ...flatten(view.children)]);

const allViews = () => flatten(mountedViews());

export const viewsOf = type => allViews().filter(view => view.type === type);

export const shownTexts = () =>
  viewsOf('RCTRawText').map(view => view.props.text);

/** The props of the topmost component that matches, among those that hold the views. */
export const find = (matches, description, views = allViews()) => {
  for (const view of views.reverse()) {
    for (let fiber = view.fiber; fiber; fiber = fiber.return) {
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
      view.fiber.memoizedProps?.onLayout?.({
        nativeEvent: { layout: LAYOUT },
        persist() {},
      });
    }
  }
};

export const press = async (role, text) => {
  const views = viewsOf('RCTRawText').filter(view => view.props.text === text);
  find(
    props => props.role === role && props.onPress,
    `a ${role} "${text}"`,
    views,
  ).onPress();
  await settle();
};
