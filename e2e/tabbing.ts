/** A list may have no end, so the walk ends after this many stops in its rows. */
const ROW_STOPS = 24;
const MOST_STOPS = 200;

/** Judges each stop of a walk through the top sheet, or else the page. */
const watchStops = rowStops => {
  const sheet = [...document.querySelectorAll('[aria-modal]')].pop();
  const stops = [];
  const faults = [];
  const nameOf = node => (node.ariaLabel ?? node.textContent).slice(0, 40);
  const isShown = node =>
    node.checkVisibility({ visibilityProperty: true }) &&
    !node.closest('[aria-hidden=true]');
  const rowOf = node => node.closest('[data-testid=cell]');
  const scrollerOf = node =>
    node &&
    (/auto|scroll/.test(getComputedStyle(node).overflowY)
      ? node
      : scrollerOf(node.parentElement));
  const isCut = () => stops.filter(rowOf).length >= rowStops;

  const faultOf = (node, before) => {
    const box = node.getBoundingClientRect();
    const { outlineStyle, outlineWidth } = getComputedStyle(node);
    if (!isShown(node) || (sheet && !sheet.contains(node))) {
      return 'covered';
    }
    if (box.bottom < 0 || box.top > innerHeight || box.left > innerWidth) {
      return 'out of view';
    }
    if (outlineStyle === 'none' || parseFloat(outlineWidth) === 0) {
      return 'no ring';
    }
    const scroller = scrollerOf(node);
    return (
      before &&
      scroller &&
      scroller === scrollerOf(before) &&
      box.bottom <= before.getBoundingClientRect().top &&
      'above the stop before it'
    );
  };

  if (!sheet) {
    document.body.tabIndex = -1;
    document.body.focus();
    document.body.removeAttribute('tabindex');
  }

  return {
    /** Says whether the walk is over: it has left the page, come round, or been cut short. */
    note: () => {
      const node = document.activeElement;
      if (node === document.body || (stops.includes(node) && !rowOf(node))) {
        if (node !== document.body && node !== stops[0]) {
          faults.push(`trapped: ${nameOf(node)}`);
        }
        return true;
      }
      const fault = faultOf(node, stops.at(-1));
      faults.push(...(fault ? [`${fault}: ${nameOf(node)}`] : []));
      stops.push(node);
      return isCut();
    },
    faults: () => {
      const last = stops.at(-1);
      const isFurtherDown = node =>
        isCut() &&
        scrollerOf(last).contains(node) &&
        node.getBoundingClientRect().top >= last.getBoundingClientRect().top;
      // A readout's arrows lead to the marks, and a habit's name to its past days.
      const missed = [
        ...(sheet ?? document).querySelectorAll(
          'button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]',
        ),
      ].filter(
        node =>
          isShown(node) &&
          !node.matches('[aria-disabled=true], [data-testid=mark]') &&
          !stops.includes(node) &&
          !isFurtherDown(node),
      );
      return [...faults, ...missed.map(node => `missed: ${nameOf(node)}`)];
    },
  };
};

/** Presses Tab through what is open: controls that it misses, and stops that are wrong. */
export const findTabFaults = async page => {
  const watcher = await page.evaluateHandle(watchStops, ROW_STOPS);
  for (let presses = 0; presses < MOST_STOPS; presses += 1) {
    await page.keyboard.press('Tab');
    if (await watcher.evaluate(({ note }) => note())) {
      break;
    }
  }
  return watcher.evaluate(({ faults }) => faults());
};
