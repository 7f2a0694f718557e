import { TOAST_ACTION } from './offerUndo';

const CONTROLS = '[tabindex="0"], input, textarea';

const isShown = (node: Element): boolean =>
  node.checkVisibility({ visibilityProperty: true });

const controlsIn = (node: Node): HTMLElement[] =>
  node instanceof Element
    ? [...node.querySelectorAll<HTMLElement>(CONTROLS)]
    : [];

const isAlike = (a: Element, b: Element): boolean =>
  a.role === b.role &&
  a.ariaLabel === b.ariaLabel &&
  a.textContent === b.textContent;

/**
 * A browser drops the focus when its control is removed or covered. From a press of Tab to
 * the next click, this hands it on: to the same control drawn anew, else to the last one
 * that had it and still shows, else to the first of the screen. A busy button gets it back.
 */
export const keepFocus = (): void => {
  let trail: HTMLElement[] = [];
  const added: Node[] = [];

  const remember = ({ target }: FocusEvent): void => {
    trail = [
      target as HTMLElement,
      ...trail.filter(node => node !== target && node.isConnected),
    ];
  };

  const handOn = (): void => {
    const [lost] = trail;
    const drawn = added.splice(0);
    if (!lost || isShown(lost)) {
      return;
    }
    const top =
      [...document.querySelectorAll('[aria-modal]')].pop() ?? document.body;
    const twins = lost.isConnected
      ? []
      : drawn.flatMap(controlsIn).filter(node => isAlike(node, lost));
    // Never to Undo, where a second Enter would take a change back.
    [...twins, ...trail, ...controlsIn(top)]
      .find(
        node =>
          top.contains(node) && isShown(node) && !node.matches(TOAST_ACTION),
      )
      ?.focus();
  };

  const observer = new MutationObserver(changes => {
    added.push(...changes.flatMap(({ addedNodes }) => [...addedNodes]));
    const wasBusy = changes.some(
      ({ target, attributeName }) =>
        target === trail[0] && attributeName === 'disabled',
    );
    if (wasBusy && document.activeElement === document.body) {
      trail[0].focus({ preventScroll: true });
    }
    requestAnimationFrame(handOn);
  });

  const start = ({ key }: KeyboardEvent): void => {
    if (key === 'Tab') {
      document.addEventListener('focusin', remember);
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributeFilter: ['style', 'disabled'],
      });
    }
  };

  const stop = (): void => {
    document.removeEventListener('focusin', remember);
    observer.disconnect();
    trail = [];
  };

  document.addEventListener('keydown', start, true);
  document.addEventListener('pointerdown', stop, true);
};
