import type { ReactNode } from 'react';

import { useUnistyles } from 'react-native-unistyles';

import {
  AxisLabel,
  circlePath,
  type Drawing,
  linePath,
  Surface,
} from '@components/charts';
import { format } from '@config/format';
import { daysBetween } from '@domain/dates/days';
import type { Charge } from '@domain/patterns/pattern';

type PaymentBeatsProps = { charge: Charge; color: string };

const HEIGHT = 28;
const INSET = 6;

/** A dot for each payment on a line of time, where even gaps show that it repeats. Its row says as much in words. */
export const PaymentBeats = ({
  charge: { costs, latest },
  color,
}: PaymentBeatsProps): ReactNode => {
  const { colors } = useUnistyles().theme;
  const [first] = costs;
  const span = daysBetween(first.date, latest.date) || 1;

  const drawAt = (width: number): Drawing => {
    const points = costs.map(({ date }) => ({
      x: INSET + ((width - 2 * INSET) * daysBetween(first.date, date)) / span,
      y: INSET,
    }));
    const radius = Math.min(5, width / costs.length / 3);
    const box = { left: 0, top: HEIGHT - 14, width };
    return {
      height: HEIGHT,
      shapes: [
        { path: linePath(...points), color: colors.line, stroke: 2 },
        { path: points.map(each => circlePath(each, radius)).join(''), color },
      ],
      overlay: (
        <>
          <AxisLabel text={format.date(first.date)} align="left" box={box} />
          <AxisLabel text={format.date(latest.date)} align="right" box={box} />
        </>
      ),
    };
  };

  return <Surface height={HEIGHT} drawAt={drawAt} />;
};
