import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Icon, type IconName, Stack, Text } from '@components';
import { countText } from '@components/reportWords';
import type { CostSummary } from '@domain/reports/costs';
import { rangeOf } from '@domain/reports/period';
import { pastEvents } from '@domain/reports/records';
import { countDone } from '@domain/reports/tasks';
import type { Report } from '@hooks/useReport';

import { Headline } from '../Headline';
import { spendingHeadline } from '../spendingHeadline';

type GlanceProps = { report: Report; summary: CostSummary };

/** The range at a glance: what was spent, and what was done. */
export const Glance = ({ report, summary }: GlanceProps): ReactNode => {
  const { t } = useTranslation();
  const { ledger, viewer, period } = report;
  const { change, ahead, ...headline } = spendingHeadline(report, summary);
  const range = rangeOf(period);
  const done = countDone(ledger, range);
  const facts: [IconName, string][] = [
    [
      'calendar-outline',
      countText('events', pastEvents(ledger, viewer, { range }).length),
    ],
    [
      'checkmark-circle-outline',
      t('insights.tasks.done', { tasks: countText('tasks', done) }),
    ],
  ];

  return (
    <Headline {...headline} lines={[change, ahead]}>
      <Stack row wrap gap={14}>
        {facts.map(([icon, text]) => (
          <Stack key={icon} row gap={5}>
            <Icon name={icon} size={18} />
            <Text variant="label">{text}</Text>
          </Stack>
        ))}
      </Stack>
    </Headline>
  );
};
