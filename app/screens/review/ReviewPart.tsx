import { type ReactElement, type ReactNode } from 'react';

import { Screen, Stack } from '@components';
import { RangeControl } from '@components/charts';
import { REVIEW_UNITS, type ReviewPeriod } from '@domain/review/periods';
import { useReport } from '@hooks/useReport';

import { ReviewLinks } from './ReviewLinks';
import { Story } from './Story';

type ReviewPartProps = { header: ReactElement };

export const ReviewPart = ({ header }: ReviewPartProps): ReactNode => {
  const {
    viewer,
    period: { unit, anchor },
    choose,
  } = useReport();
  const period: ReviewPeriod = { unit: unit === 'all' ? 'year' : unit, anchor };

  return (
    <Screen>
      {header}
      <Stack gap={4}>
        <RangeControl
          units={REVIEW_UNITS}
          period={period}
          today={viewer.today}
          onChange={next => choose({ period: next })}
        />
        <ReviewLinks period={period} />
      </Stack>
      <Story period={period} />
    </Screen>
  );
};
