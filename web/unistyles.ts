/**
 * The browser's twin of the part of Unistyles that the app uses, on react-native-web's own
 * style sheets. Unistyles' web build merges and hashes every element's styles at every render.
 * Here a style is compiled once, and what can change lies in CSS variables.
 */
import { useSyncExternalStore } from 'react';
import { StyleSheet as NativeSheet } from 'react-native';

import type { Theme } from '@config/theme';

type Runtime = {
  insets: { top: number; bottom: number };
  screen: { width: number; height: number };
};
type Style = Record<string, unknown>;
type Sheet = Record<string, Style | ((...args: unknown[]) => Style)>;
type SheetMaker = (theme: Theme, runtime: Runtime) => Sheet;

/** A length that is worked out from these comes out as NaN, which is how it is recognised. */
const UNKNOWN: Runtime = {
  insets: { top: NaN, bottom: NaN },
  screen: { width: NaN, height: NaN },
};

const variables = document.documentElement.style;
const dark = matchMedia('(prefers-color-scheme: dark)');
const listeners = new Set<() => void>();
/** Each writes the variable of one length that depends on the runtime. */
const lengths: (() => void)[] = [];
let themes: { light: Theme; dark: Theme };
let themeOfVariables: Theme;
let runtime: Runtime = {
  insets: { top: 0, bottom: 0 },
  screen: { width: innerWidth, height: innerHeight },
};

const currentTheme = (): Theme => (dark.matches ? themes.dark : themes.light);
let shown: { theme: Theme };

/** Writes each text of a theme to a variable, and answers with the theme that names those. */
const publish = <T>(value: T, name: string = '-'): T => {
  if (typeof value === 'string') {
    variables.setProperty(name, value);
    return `var(${name})` as T;
  }
  if (typeof value !== 'object') {
    return value;
  }
  return Object.fromEntries(
    Object.entries(value as object).map(([key, part]) => [
      key,
      publish(part, `${name}-${key}`),
    ]),
  ) as T;
};

const applyTheme = (): void => {
  shown = { theme: currentTheme() };
  themeOfVariables = publish(shown.theme);
  listeners.forEach(listener => listener());
};

export const setRuntime = (next: Runtime): void => {
  runtime = next;
  lengths.forEach(write => write());
};

const compile = ({ _web, ...style }: Style, styleNow: () => Style): Style => {
  for (const key of Object.keys(style).filter(k => Number.isNaN(style[k]))) {
    const name = `--length-${lengths.length}`;
    const write = (): void =>
      variables.setProperty(name, `${styleNow()[key]}px`);
    lengths.push(write);
    write();
    style[key] = `var(${name})`;
  }
  return NativeSheet.create({ style: { ...style, ...(_web as object) } }).style;
};

const isFraction = (value: unknown): boolean =>
  typeof value === 'number' && !Number.isInteger(value);

const create = (source: Sheet | SheetMaker): Sheet => {
  const sheetAt = (at: Runtime): Sheet =>
    typeof source === 'function' ? source(themeOfVariables, at) : source;
  const sheet: Sheet = {};

  for (const [name, style] of Object.entries(sheetAt(UNKNOWN))) {
    const compiled = new Map<string, Style>();
    const styleFor = (...args: unknown[]): Style => {
      const resolve = (from: Sheet[string]): Style =>
        typeof from === 'function' ? from(...args) : from;
      // A bar's share seldom comes twice, so it gets no class.
      if (args.some(isFraction)) {
        return resolve(sheetAt(runtime)[name]);
      }
      const key = args.join();
      if (!compiled.has(key)) {
        compiled.set(
          key,
          compile(resolve(style), () => resolve(sheetAt(runtime)[name])),
        );
      }
      return compiled.get(key) as Style;
    };
    Object.defineProperty(
      sheet,
      name,
      typeof style === 'function' ? { value: styleFor } : { get: styleFor },
    );
  }
  return sheet;
};

export const StyleSheet = {
  create,
  configure: (config: { themes: typeof themes }): void => {
    themes = config.themes;
    applyTheme();
    dark.addEventListener('change', applyTheme);
  },
};

const subscribe = (listener: () => void): (() => void) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

const snapshot = (): { theme: Theme } => shown;

export const useUnistyles = (): { theme: Theme } =>
  useSyncExternalStore(subscribe, snapshot);
