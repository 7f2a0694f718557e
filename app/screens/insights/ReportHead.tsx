import type { ReactNode } from 'react';

import { Stack } from '@components';
import { RangeControl } from '@components/charts';
import type { Report } from '@hooks/useReport';

import { CountingSwitch } from './CountingSwitch/CountingSwitch';

type ReportHeadProps = {
  report: Report;
  /** Offers "My share" and the currency too. */
  hasMoney?: boolean;
  /** The Lead. */
  children?: ReactNode;
};

export const ReportHead = ({
  report,
  hasMoney = false,
  children,
}: ReportHeadProps): ReactNode => (
  <Stack gap={12}>
    <RangeControl
      period={report.period}
      today={report.viewer.today}
      onChange={period => report.choose({ period })}
    />
    {children}
    {hasMoney && <CountingSwitch report={report} />}
  </Stack>
);
