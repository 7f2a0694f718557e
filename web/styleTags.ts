import { UnistylesRuntime } from 'react-native-unistyles';

/** The part of Unistyles that writes a browser's CSS: its `web/css/state.ts`. */
type Css = {
  styleTag: HTMLStyleElement | null;
  add(name: string, values: object): void;
  remove(name: string): void;
  recreate(): void;
  reset(): void;
  getStyles(): string;
};

type Services = { registry: { css: Css } };

/**
 * Unistyles 3.3 rewrites its whole style sheet for every class that comes or goes, which is
 * half of the time that opening a screen takes. This gives each class a tag of its own.
 */
export const splitStyleSheet = (): void => {
  const { services } = UnistylesRuntime as unknown as { services: Services };
  const { css } = services.registry;
  const printer: Css = Reflect.construct(css.constructor, [services]);
  printer.styleTag = null;
  const tags = new Map<string, HTMLStyleElement>();

  css.add = (name, values) => {
    printer.reset();
    printer.add(name, values);
    const tag =
      tags.get(name) ??
      document.head.appendChild(document.createElement('style'));
    tag.textContent = printer.getStyles();
    tags.set(name, tag);
  };
  css.remove = name => {
    tags.get(name)?.remove();
    tags.delete(name);
  };
  // The original tag is left with the themes' variables.
  css.recreate();
};
