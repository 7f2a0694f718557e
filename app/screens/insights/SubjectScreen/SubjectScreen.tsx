import { type ReactNode, useMemo, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { optionsOf, Screen, Segmented } from '@components';
import { RangeControl } from '@components/charts';
import { firstSpanOf, type Span } from '@domain/subjects/span';
import { conditionsOf, type Side, sidesOf } from '@domain/subjects/subject';
import { useReport } from '@hooks/useReport';
import type { ScreenProps } from '@routes/types';

import { CostSide } from './CostSide';
import { EventSide } from './EventSide';

/** The track record of anything: a search, category, shop, tag, place, detail, kind or project. */
export const SubjectScreen = ({ route }: ScreenProps<'Subject'>): ReactNode => {
  const { t } = useTranslation();
  const report = useReport();
  const { ledger, viewer } = report;
  const { basis, currency } = report.counting;
  const { title, subject } = route.params;

  const sides = useMemo(
    () => sidesOf(ledger, viewer, subject),
    [ledger, viewer, subject],
  );
  const conditions = useMemo(
    () => ({ ...conditionsOf(ledger, viewer, subject), basis, currency }),
    [ledger, viewer, subject, basis, currency],
  );
  const [chosen, setChosen] = useState<Side>(sides[0]);
  const side = sides.includes(chosen) ? chosen : sides[0];
  const [span, setSpan] = useState<Span>(
    () => route.params.span ?? firstSpanOf(ledger, viewer, conditions, side),
  );
  const Side = side === 'costs' ? CostSide : EventSide;

  return (
    <Screen title={title}>
      {sides.length > 1 && (
        <Segmented
          label={t('timeline.type')}
          options={optionsOf(sides, 'timeline.types')}
          value={side}
          onChange={setChosen}
        />
      )}
      <RangeControl
        period={span}
        today={viewer.today}
        onChange={setSpan}
        onPastYear={() => setSpan({ unit: 'pastYear' })}
      />
      <Side view={{ ...route.params, span, conditions, report }} />
    </Screen>
  );
};
