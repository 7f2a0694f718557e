import { useState } from 'react';

import type { Period } from '@domain/reports/period';
import { type Report, useReport } from '@hooks/useReport';

/** A report with a range of its own, all time at first, which leaves the others' range alone. */
export const useOwnRange = (initial?: Period): Report => {
  const report = useReport();
  const [period, setPeriod] = useState<Period>(
    initial ?? { ...report.period, unit: 'all' },
  );
  return {
    ...report,
    period,
    choose: ({ period: next = period, ...counting }) => {
      setPeriod(next);
      report.choose(counting);
    },
  };
};
