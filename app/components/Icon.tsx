import type { ReactNode } from 'react';

import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import { useUnistyles } from 'react-native-unistyles';

import type { Tone } from './Text/Text';

export type IconName = IoniconsIconName;

type IconProps = {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** In place of a tone: a category's colour. */
  color?: string;
};

export const Icon = ({
  name,
  size = 22,
  tone = 'text',
  color,
}: IconProps): ReactNode => {
  const { theme } = useUnistyles();
  return (
    <Ionicons
      name={name}
      size={size}
      color={color ?? theme.colors[tone]}
      aria-hidden
    />
  );
};
