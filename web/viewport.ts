import { setRuntime } from './unistyles';

/** No bar of a browser is this high, and no keyboard is lower. */
const LOWEST_KEYBOARD = 120;

/**
 * Keeps the app within what can be seen. Safari lays its keyboard over the page, where Chrome
 * shortens the page. Styles learn the safe areas and the screen's size from here.
 */
export const fitViewport = (): void => {
  const viewport = visualViewport as VisualViewport;

  const probe = document.body.appendChild(document.createElement('div'));
  probe.style.cssText =
    'position: fixed; padding: env(safe-area-inset-top) 0 env(safe-area-inset-bottom)';

  const fit = (): void => {
    // Zooming in narrows the view too, and the page must then stay as it is.
    const height = viewport.height * viewport.scale;
    const isCovered =
      document.documentElement.clientHeight - height > LOWEST_KEYBOARD;
    Object.assign(document.body.style, {
      height: isCovered ? `${height}px` : '',
      top: isCovered && viewport.scale === 1 ? `${viewport.offsetTop}px` : '0',
    });

    const { paddingTop, paddingBottom } = getComputedStyle(probe);
    setRuntime({
      insets: {
        top: parseFloat(paddingTop),
        bottom: isCovered ? 0 : parseFloat(paddingBottom),
      },
      screen: { width: innerWidth, height: innerHeight },
    });
  };

  viewport.addEventListener('resize', () => {
    fit();
    if (viewport.scale === 1) {
      document
        .querySelector('input:focus, textarea:focus')
        ?.scrollIntoView({ block: 'nearest' });
    }
  });
  viewport.addEventListener('scroll', fit);
  // Fires at once, and whenever a safe area changes.
  new ResizeObserver(fit).observe(probe, { box: 'border-box' });
};
