import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Segmented, Stack, Stepper } from '@components';
import { periodName } from '@components/charts';
import type { Month } from '@domain/dates/days';
import { canShift, shiftPeriod } from '@domain/reports/period';
import type { Span } from '@domain/subjects/span';

type SpanControlProps = {
  span: Span;
  now: Month;
  onChange: (span: Span) => void;
};

const UNITS = ['pastYear', 'month', 'year', 'all'] as const;

export const SpanControl = ({
  span,
  now,
  onChange,
}: SpanControlProps): ReactNode => {
  const { t } = useTranslation();
  const period = (span.unit === 'month' || span.unit === 'year') && span;

  return (
    <Stack gap={0}>
      <Stack row>
        <Segmented<(typeof UNITS)[number] | null>
          quiet
          label={t('insights.range.label')}
          options={UNITS.map(value => ({
            value,
            label: t(`insights.range.${value}`),
          }))}
          value={span.unit === 'days' ? null : span.unit}
          onChange={unit =>
            unit && onChange({ unit, anchor: period ? period.anchor : now })
          }
        />
      </Stack>
      {period && (
        <Stepper
          title={periodName(period)}
          back={{
            label: t(`insights.range.back.${period.unit as 'month'}`),
            disabled: !canShift(period, -1),
          }}
          forward={{
            label: t(`insights.range.forward.${period.unit as 'month'}`),
            disabled: !canShift(period, 1),
          }}
          onStep={step => onChange(shiftPeriod(period, step))}
        />
      )}
    </Stack>
  );
};
