import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { labelOf, type Mark } from '../mark';
import type { Box } from '../paths';
import { styles } from './styles';

type MarkTargetProps = { mark: Mark; box: Box; onPress: () => void };

/** The labelled button that lies over a drawn mark. */
export const MarkTarget = ({
  mark,
  box,
  onPress,
}: MarkTargetProps): ReactNode => (
  <Pressable
    role="button"
    aria-label={labelOf(mark)}
    onPress={onPress}
    style={({ pressed }) => [styles.target, pressed && styles.pressed, box]}
  />
);
