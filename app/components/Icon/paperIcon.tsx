import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';

const NAMES: Record<string, IconName> = {
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'menu-up': 'chevron-up',
  'chevron-up': 'chevron-up',
};

type PaperIconProps = { name: string; size: number; color?: string };

/** Draws the arrows of Paper's calendar, the only icons that Paper shows here, in Ionicons. */
export const paperIcon = ({ name, size, color }: PaperIconProps): ReactNode => (
  <Icon name={NAMES[name] ?? 'chevron-down'} size={size} color={color} />
);
