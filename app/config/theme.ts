import { StyleSheet } from 'react-native-unistyles';

const shape = {
  radius: { input: 10, row: 12, panel: 20, card: 30, pill: 999 },
  /** Side padding, and the widest that a page grows. */
  gutter: 20,
  maxWidth: 640,
  touch: 44,
  fadeMs: 300,
};

const light = {
  ...shape,
  isDark: false,
  /** The picture of a month or year. `band` runs from the outside in. */
  sun: {
    band: ['#FED29D', '#FEB261', '#EF7E06'],
    day: '#E8D6B8',
    trip: '#2578B5',
    tripDays: '#B5DFF3',
  },
  shadow: '0 2px 12px rgba(0, 0, 0, 0.05)',
  lift: '0 4px 16px rgba(0, 0, 0, 0.18)',
  colors: {
    page: '#FFF2D9',
    surface: '#FFFFFF',
    feature: '#FEB261',
    group: '#FED29D',
    /** A faint fill inside a white card: tracks, empty days. */
    well: '#FBEFDC',
    line: '#E8D6B8',
    divider: 'rgba(0, 0, 0, 0.07)',
    accent: '#EF7E06',
    gold: '#F7B327',
    onAccent: '#000000',
    accentText: '#964600',
    text: '#000000',
    muted: '#5C4B38',
    placeholder: '#80705C',
    good: '#1B6134',
    /** `good` as an area of a chart, where the colour of text would be heavy. */
    goodFill: '#44964F',
    danger: '#A11D14',
    onDanger: '#FFFFFF',
    scrim: 'rgba(0, 0, 0, 0.4)',
    toast: '#2C2218',
    onToast: '#FFF5E6',
    toastAction: '#FFB869',
  },
  /** For five, four, three and fewer stars. The first three differ in lightness, so they read without colour. */
  ratings: ['#B81D3E', '#F0800C', '#F5CB45', '#8A8F9C'],
  /** For the built-in categories in their order, then for the user's own. */
  series: [
    '#4C9A52',
    '#EF7E06',
    '#3A82C4',
    '#9A6B45',
    '#E0A800',
    '#D4568F',
    '#8A63C9',
    '#D9483B',
    '#149E9A',
    '#E58F8F',
    '#8C8478',
    '#5560C8',
    '#8FA01E',
    '#A8409F',
    '#58B4DC',
    '#2F6F5E',
  ],
};

export type Theme = typeof light;

const dark: Theme = {
  ...shape,
  isDark: true,
  sun: {
    band: ['#6B3B0E', '#B0611A', '#F79431'],
    day: '#5E4C37',
    trip: '#6FBDEB',
    tripDays: '#27587A',
  },
  shadow: '0 2px 12px rgba(0, 0, 0, 0.2)',
  lift: '0 4px 16px rgba(0, 0, 0, 0.5)',
  colors: {
    page: '#1B140D',
    surface: '#2C2218',
    feature: '#6B3B0E',
    group: '#3D2912',
    well: '#3A2E21',
    line: '#4A3B2A',
    divider: 'rgba(255, 255, 255, 0.08)',
    accent: '#F79431',
    gold: '#F7B327',
    onAccent: '#000000',
    accentText: '#FFB869',
    text: '#FFF5E6',
    muted: '#D2C0A8',
    placeholder: '#A39279',
    good: '#8FDBA5',
    goodFill: '#6DBE73',
    danger: '#FFADA3',
    onDanger: '#000000',
    scrim: 'rgba(0, 0, 0, 0.6)',
    toast: '#FFF2D9',
    onToast: '#000000',
    toastAction: '#964600',
  },
  ratings: ['#FFA9B8', '#E67C14', '#857026', '#8A8F9C'],
  series: [
    '#6DBE73',
    '#F79431',
    '#62A5E3',
    '#BE9069',
    '#F0C53A',
    '#EA7DAE',
    '#AB8BE3',
    '#F07064',
    '#3CC2BD',
    '#F2B3B3',
    '#A9A195',
    '#838CE8',
    '#B4C63F',
    '#CF6CC6',
    '#8FD3F0',
    '#57A08B',
  ],
};

/** What a project can be coloured with. The value is stored, so both themes share it. */
export const PROJECT_COLORS = {
  orange: '#EF7E06',
  red: '#D9483B',
  pink: '#D4568F',
  purple: '#8A63C9',
  blue: '#3A82C4',
  teal: '#149E9A',
  green: '#4C9A52',
  brown: '#9A6B45',
};

declare module 'react-native-unistyles' {
  export interface UnistylesThemes {
    light: Theme;
    dark: Theme;
  }
}

StyleSheet.configure({
  themes: { light, dark },
  settings: { adaptiveThemes: true },
});
