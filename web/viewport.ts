import { UnistyleDependency, UnistylesRuntime } from 'react-native-unistyles';

/** The parts of Unistyles that hold computed styles and announce a change: its `web/services.ts`. */
type Services = {
  registry: { stylesheets: Map<unknown, unknown> };
  listener: { emitChange(what: UnistyleDependency): void };
};

/** No bar of a browser is this high, and no keyboard is lower. */
const LOWEST_KEYBOARD = 120;

/**
 * Keeps the app within what can be seen. Safari lays its keyboard over the page, where Chrome
 * shortens the page, and Unistyles 3.3 reports no safe areas in any browser.
 */
export const fitViewport = (): void => {
  const viewport = visualViewport as VisualViewport;
  const { services } = UnistylesRuntime as unknown as { services: Services };
  let { insets } = UnistylesRuntime;
  Object.defineProperty(UnistylesRuntime, 'insets', { get: () => insets });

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
    const top = parseFloat(paddingTop);
    const bottom = isCovered ? 0 : parseFloat(paddingBottom);
    if (top !== insets.top || bottom !== insets.bottom) {
      insets = { ...insets, top, bottom };
      // A style that has not been used yet does not listen.
      services.registry.stylesheets.clear();
      services.listener.emitChange(UnistyleDependency.Insets);
    }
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
