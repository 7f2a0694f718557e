import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';

import { Hint, Text } from '@components';
import { ChartCard, SplitBar, type SplitPart } from '@components/charts';
import { countedName } from '@components/reportWords';
import { format } from '@config/format';
import { hasMoney, sumTotals } from '@domain/money/total';
import { fixedSplitOf } from '@domain/reports/fixed';
import { countedRange } from '@domain/reports/period';
import type { Report } from '@hooks/useReport';

import { useCategoryNames } from '../useCategoryNames';

type FixedAndFlexibleProps = { report: Report };

/** What the repeating costs took, against all that was chosen day by day. */
export const FixedAndFlexible = ({
  report: { ledger, viewer, period, counting },
}: FixedAndFlexibleProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useUnistyles().theme;
  const namesIn = useCategoryNames();

  const query = { ...counting, range: countedRange(period, viewer.today) };
  const split = fixedSplitOf(ledger, viewer, query);
  const { share } = split;
  const { leftOut } = sumTotals(
    [split.fixed, split.flexible],
    counting.currency,
  );
  const parts = (['fixed', 'flexible'] as const).flatMap(
    (key): SplitPart | [] =>
      hasMoney(split[key])
        ? {
            key,
            title: t(`insights.fixed.${key}`),
            text: format.total(split[key]),
            detail: namesIn(split[key]),
            query: { of: 'costs', ...query, fixed: key === 'fixed' },
            value: split[key].amount,
            color: key === 'fixed' ? colors.muted : colors.accent,
          }
        : [],
  );

  return (
    parts.length > 0 && (
      <ChartCard
        title={t('insights.fixed.title')}
        hint={countedName(period, viewer.today)}
        link={{
          label: t('insights.fixed.open'),
          onPress: () => navigation.navigate('RepeatingCosts'),
        }}>
        {hasMoney(split.fixed) ? (
          <>
            {share !== null && (
              <Text variant="strong">
                {t('insights.fixed.share', {
                  percent: format.percent(share),
                })}
              </Text>
            )}
            <SplitBar parts={parts} />
            {leftOut.length > 0 && (
              <Hint>
                {t('insights.costs.notDrawn', {
                  amount: format.moneys(leftOut),
                })}
              </Hint>
            )}
          </>
        ) : (
          <Text tone="muted">{t('insights.fixed.none')}</Text>
        )}
      </ChartCard>
    )
  );
};
