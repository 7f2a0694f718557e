import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeProps,
} from 'react-native';

import type { Theme } from '@config/theme';

import { Announcement, needsAnnouncing } from '../Announcement';
import { styles } from './styles';

export type Tone = keyof Theme['colors'];

type TextProps = NativeProps & {
  variant?:
    'title' | 'figure' | 'heading' | 'strong' | 'body' | 'label' | 'caption';
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
};

export const Text = ({
  variant = 'body',
  tone = 'text',
  align = 'left',
  style,
  children,
  ...rest
}: TextProps): ReactNode => (
  <NativeText
    maxFontSizeMultiplier={
      variant === 'title' || variant === 'figure' ? 1.3 : 2
    }
    style={[styles[variant], styles.ink(tone, align), style]}
    {...rest}>
    {children}
    {needsAnnouncing(rest) && (
      <Announcement atOnce={rest.role === 'alert'}>{children}</Announcement>
    )}
  </NativeText>
);
