/** The stack's `navigation`, from the props that React holds for the Home screen. */
const navigationOf = page =>
  page.evaluateHandle(() => {
    const tabs = document.querySelector('[role=tablist]');
    let fiber =
      tabs[Object.keys(tabs).find(key => key.startsWith('__reactFiber'))];
    while (
      fiber.memoizedProps?.route?.name !== 'Home' ||
      !fiber.memoizedProps.navigation
    ) {
      fiber = fiber.return;
    }
    return fiber.memoizedProps.navigation;
  });

export const routeNames = async page =>
  (await navigationOf(page)).evaluate(
    navigation => navigation.getState().routeNames,
  );

/** Opens a route over Home, without the taps that lead to it. */
export const goTo = async (page, name, params) => {
  await (
    await navigationOf(page)
  ).evaluate(
    (navigation, route) =>
      route.name === 'Home'
        ? navigation.popTo('Home', route.params)
        : navigation.reset({
            index: 1,
            routes: [navigation.getState().routes[0], route],
          }),
    { name, params },
  );
};

export const whenStill = (page, ms = 350) =>
  page.evaluate(async pause => {
    let before;
    while (before !== document.body.innerHTML) {
      before = document.body.innerHTML;
      await new Promise(resolve => setTimeout(resolve, pause));
    }
  }, ms);

/** Scales text as a phone's setting does, with the app's lower ceiling for titles, tabs and charts. */
export const enlargeText = async (page, scale) => {
  await whenStill(page);
  await page.evaluate(factor => {
    const texts = [
      ...document.querySelectorAll(
        '[dir=auto]:not([data-scaled]), input:not([data-scaled])',
      ),
    ];
    const sizes = texts.map(node =>
      ['fontSize', 'lineHeight'].map(key =>
        parseFloat(getComputedStyle(node)[key]),
      ),
    );
    texts.forEach((node, index) => {
      const [size, height] = sizes[index];
      if (factor !== 1 && !/Icon/i.test(getComputedStyle(node).fontFamily)) {
        const isCapped =
          size >= 24 || size < 13 || node.closest('[role=tab], [role=radio]');
        const by = isCapped ? Math.min(factor, 1.3) : factor;
        Object.assign(node.style, {
          fontSize: `${size * by}px`,
          lineHeight: height ? `${height * by}px` : '',
        });
        node.dataset.scaled = '';
      }
    });
  }, scale);
  await whenStill(page);
};

/** Text that leaves the page or its own box, numbers broken over lines, and controls too small for a thumb. */
export const findLayoutFaults = page =>
  page.evaluate(() => {
    const shown = selector =>
      [...document.querySelectorAll(selector)].filter(node =>
        node.checkVisibility(),
      );
    const scrollsSideways = node =>
      node &&
      (/auto|scroll/.test(getComputedStyle(node).overflowX) ||
        scrollsSideways(node.parentElement));
    const nameOf = node => node.ariaLabel ?? node.textContent;

    const cutOff = shown('[dir=auto]').filter(node => {
      const { left, right } = node.getBoundingClientRect();
      const leavesPage =
        left > -10_000 &&
        (left < -1 || right > innerWidth + 1) &&
        !scrollsSideways(node);
      // A long name may end in an ellipsis, since its own page shows it whole.
      const mayShorten = getComputedStyle(node).whiteSpace === 'nowrap';
      return (
        leavesPage || (!mayShorten && node.scrollWidth > node.clientWidth + 1)
      );
    });
    const broken = shown('[dir=auto]').filter(({ firstChild: words }) =>
      [...(words?.data ?? '').matchAll(/\d[\d,.]*\d/g)].some(found => {
        const range = new Range();
        range.setStart(words, found.index);
        range.setEnd(words, found.index + found[0].length);
        return new Set([...range.getClientRects()].map(({ y }) => y)).size > 1;
      }),
    );
    // A mark is as narrow as its data. It is excused where the readout's arrows, which are
    // measured here, step to it, or where a tap anywhere on the drawing brings those arrows.
    const hasLargerWay = node => {
      const drawing = node.parentElement;

      return (
        node.dataset.testid === 'mark' &&
        (drawing.parentElement.querySelector('[data-testid=steps]') ||
          (drawing.querySelector('[tabindex="0"]') &&
            drawing.offsetHeight >= 44))
      );
    };
    const small = shown(
      'button, input, [role=radio], [role=checkbox], [role=switch], [role=tab]',
    ).filter(node => {
      const { width, height } = node.getBoundingClientRect();
      return Math.min(width, height) < 43.5 && !hasLargerWay(node);
    });
    return [
      ...cutOff.slice(0, 3).map(node => `cut off: ${nameOf(node)}`),
      ...broken.map(node => `broken: ${nameOf(node)}`),
      ...small
        .slice(0, 3)
        .map(
          node => `${node.offsetWidth}×${node.offsetHeight}: ${nameOf(node)}`,
        ),
    ];
  });
