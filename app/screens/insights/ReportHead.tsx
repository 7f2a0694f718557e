import type { ReactNode } from 'react';

import { Stack } from '@components';
import { RangeControl } from '@components/charts';
import { rangeOf } from '@domain/reports/period';
import type { Report } from '@hooks/useReport';

import { RangeRateOffer } from '../rates/RateOffer';
import { CountingSwitch } from './CountingSwitch/CountingSwitch';

type ReportHeadProps = {
  report: Report;
  /** Offers "My share" and the currency too. */
  hasMoney?: boolean;
  /** The headline. */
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
    {hasMoney && <RangeRateOffer range={rangeOf(report.period)} />}
    {hasMoney && <CountingSwitch report={report} />}
  </Stack>
);
