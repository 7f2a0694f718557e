import { UnistylesRuntime } from 'react-native-unistyles';

/*
 * In a browser, Unistyles 3.3 works out an element's class at every render, makes one for every
 * position, and rewrites its whole style sheet for each that comes or goes. That is over half of
 * the time that opening a screen takes. This folder has a class worked out and written once.
 */

export type Css = {
  styleTag: HTMLStyleElement | null;
  add(name: string, values: object): void;
  recreate(): void;
  reset(): void;
  getStyles(): string;
};

type Services = {
  registry: { css: Css };
  shadowRegistry: {
    addStyles(styles: object[]): { hash: string };
    add(): void;
    remove(): void;
  };
};

/** The private parts of Unistyles: its `web/css/state.ts` and `web/shadowRegistry.ts`. */
export const services = (): Services =>
  (UnistylesRuntime as unknown as { services: Services }).services;
