import type { ReactNode } from 'react';

import { TouchableRipple } from 'react-native-paper';

import { labelOf, type Mark } from '../mark';
import type { Box } from '../paths';

type MarkTargetProps = { mark: Mark; box: Box; onPress: () => void };

const TARGET = { position: 'absolute', borderRadius: 6 } as const;

/**
 * The labelled button that lies over a drawn mark. It is Paper's because Unistyles
 * rewrites a browser's whole style sheet for each new position, 365 times for a year.
 */
export const MarkTarget = ({
  mark,
  box,
  onPress,
}: MarkTargetProps): ReactNode => (
  <TouchableRipple
    borderless
    role="button"
    aria-label={labelOf(mark)}
    onPress={onPress}
    style={[TARGET, box]}>
    <></>
  </TouchableRipple>
);

export const markTargets = <Of extends Mark>(
  cells: readonly { mark: Of; box: Box }[],
  pick: (mark: Of) => void,
): ReactNode =>
  cells.map(({ mark, box }) => (
    <MarkTarget
      key={mark.key}
      mark={mark}
      box={box}
      onPress={() => pick(mark)}
    />
  ));
