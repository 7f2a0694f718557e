import type { ReactNode } from 'react';
import { Platform, Text } from 'react-native';

import { Below } from '../../Below';
import { labelOf, type Mark } from '../mark';
import type { Box } from '../paths';
import { styles } from './styles';

type MarkTargetProps = {
  mark: Mark;
  box: Box;
  isTabStop: boolean;
  onPress: () => void;
};

/**
 * The labelled button that lies over a drawn mark. A year has 365, so it is a text, the lightest
 * thing that takes a press. Being picked shows the press.
 */
const MarkTarget = ({
  mark,
  box,
  isTabStop,
  onPress,
}: MarkTargetProps): ReactNode => (
  <Text
    {...(Platform.OS === 'web' && { tabIndex: isTabStop ? 0 : -1 })}
    suppressHighlighting
    testID="mark"
    role="button"
    aria-label={labelOf(mark)}
    onPress={onPress}
    style={[styles.target, box]}>
    {''}
  </Text>
);

/** Tab passes over the marks to the readout's arrows. Until one is picked there is no readout, so it stops at the last. */
export const markTargets = <Of extends Mark>(
  cells: readonly { mark: Of; box: Box }[],
  picked: Of | undefined,
  pick: (mark: Of) => void,
): ReactNode => (
  // Nothing of them shows, so they follow the drawing.
  <Below key="targets">
    {cells.map(({ mark, box }, index) => (
      <MarkTarget
        key={mark.key}
        mark={mark}
        box={box}
        isTabStop={!picked && index === cells.length - 1}
        onPress={() => pick(mark)}
      />
    ))}
  </Below>
);
