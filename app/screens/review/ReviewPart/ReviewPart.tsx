import { type ReactElement, type ReactNode, useContext } from 'react';

import { Screen, Stack } from '@components';
import { RangeControl } from '@components/charts';
import { monthOf } from '@domain/dates/days';
import { type ReviewPeriod } from '@domain/review/periods';
import { useViewer } from '@hooks/useViewer';

import { ScopeContext } from '../../insights/ScopeProvider/ScopeProvider';
import { Doors } from '../Doors/Doors';
import { Story } from '../Story/Story';

type ReviewPartProps = { header: ReactElement };

export const ReviewPart = ({ header }: ReviewPartProps): ReactNode => {
  const { today } = useViewer();
  const { choices, choose } = useContext(ScopeContext);
  const { unit = 'month', anchor = monthOf(today) } = choices.period ?? {};
  const period: ReviewPeriod = { unit: unit === 'all' ? 'year' : unit, anchor };

  return (
    <Screen>
      {header}
      <Stack gap={4}>
        <RangeControl
          period={period}
          today={today}
          onChange={next => choose({ period: next })}
        />
        <Doors period={period} />
      </Stack>
      <Story period={period} />
    </Screen>
  );
};
