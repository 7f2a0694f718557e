import { StyleSheet } from 'react-native-unistyles';

import { type Css, services } from './unistyles';

/** Makes a style that takes arguments give one object for the same ones. It must run before any `styles.ts`. */
const rememberStyles = (): void => {
  const { create } = StyleSheet;
  StyleSheet.create = (sheet => {
    const styles: Record<string, unknown> = create(sheet);
    for (const [name, style] of Object.entries(styles)) {
      if (typeof style === 'function') {
        const made: Record<string, object> = {};
        styles[name] = (...args: unknown[]): object =>
          (made[JSON.stringify(args)] ??= style(...args));
      }
    }
    return styles;
  }) as typeof create;
};

/** Unistyles would count the elements of a class, and drop it with the last. */
const keepClasses = (): void => {
  const { shadowRegistry } = services();
  shadowRegistry.add = shadowRegistry.remove = () => {};
};

const writeOneClassAtATime = (): void => {
  const { css } = services().registry;
  const printer: Css = Reflect.construct(css.constructor, [services()]);
  printer.styleTag = null;
  const parser = new CSSStyleSheet();
  const sheet = document.head.appendChild(document.createElement('style'))
    .sheet as CSSStyleSheet;
  /** The class of each rule in the sheet. */
  const names: string[] = [];

  css.add = (name, values) => {
    // A class that depends on the screen's size is written again when that changes.
    for (let at = names.indexOf(name); at >= 0; at = names.indexOf(name)) {
      sheet.deleteRule(at);
      names.splice(at, 1);
    }
    printer.reset();
    printer.add(name, values);
    parser.replaceSync(printer.getStyles());
    for (const rule of parser.cssRules) {
      sheet.insertRule(rule.cssText, names.length);
      names.push(name);
    }
  };
  // The original tag is left with the themes' variables.
  css.recreate();
};

rememberStyles();
keepClasses();
writeOneClassAtATime();
