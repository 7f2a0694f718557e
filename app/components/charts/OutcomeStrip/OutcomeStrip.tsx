import type { ReactNode } from 'react';

import { useUnistyles } from 'react-native-unistyles';

import { Stack } from '../../Stack/Stack';
import { type Mark, type Picking, usePicked } from '../mark';
import { markTargets } from '../MarkTarget/MarkTarget';
import { circlePath } from '../paths';
import { Readout } from '../Readout/Readout';
import { type Drawing, Surface } from '../Surface/Surface';
import { type Sign, SIGN_RADIUS, signShapes } from './signs';

type OutcomeMark = Mark & { sign: Sign };

type OutcomeStripProps<M extends OutcomeMark> = Picking<M> & {
  marks: readonly M[];
};

const CELL = 30;

/** A sign for each outcome, oldest first, wrapping like text. */
export const OutcomeStrip = <M extends OutcomeMark>({
  marks,
  initialKey,
  open,
}: OutcomeStripProps<M>): ReactNode => {
  const { theme } = useUnistyles();
  const [picked, pick] = usePicked(marks, initialKey);

  const drawAt = (width: number): Drawing => {
    const across = Math.max(1, Math.floor(width / CELL));
    const size = width / across;
    const rows = Math.ceil(marks.length / across);
    const height = rows > 1 ? size : theme.touch;
    const cells = marks.map((mark, index) => {
      const left = (index % across) * size;
      const top = Math.floor(index / across) * height;
      return {
        mark,
        box: { left, top, width: size, height },
        centre: { x: left + size / 2, y: top + height / 2 },
      };
    });
    return {
      height: Math.ceil(rows * height),
      shapes: cells.flatMap(({ mark, centre }) => [
        ...signShapes(mark.sign, centre, theme),
        ...(mark === picked
          ? [
              {
                path: circlePath(centre, SIGN_RADIUS + 3),
                color: theme.colors.text,
                stroke: 1.5,
              },
            ]
          : []),
      ]),
      overlay: markTargets(cells, picked, pick),
    };
  };

  return (
    <Stack gap={10}>
      <Surface height={theme.touch} drawAt={drawAt} />
      <Readout mark={picked} open={open} steps={{ marks, pick }} />
    </Stack>
  );
};
