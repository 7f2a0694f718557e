import { type ReactNode, useCallback, useMemo } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Card, Stack, Text, Touch, useFittedSize } from '@components';
import { format } from '@config/format';
import { budgetFor } from '@domain/goals/dates';
import { goalPaceOf } from '@domain/goals/pace';
import {
  costsThisMonth,
  spendingNow,
  todaysCosts,
  usualMonthNow,
} from '@domain/log/spending';
import { sumTotals } from '@domain/money/total';
import { useLater } from '@hooks/useLater';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

import { RateOffer } from '../../rates/RateOffer';
import { Gauge } from './Gauge';
import { styles } from './styles';
import { leadOf, notesOf } from './words';

/** What today has cost, beside the month or the trip under way. */
export const SpendingCard = (): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ledger = useLedger();
  const viewer = useViewer();
  const now = useMemo(() => spendingNow(ledger, viewer), [ledger, viewer]);
  const { today, whole, limit, trip } = now;
  const needsUsual = !trip && !limit;
  const usual = useLater(
    useCallback(
      () => (needsUsual ? usualMonthNow(ledger, viewer) : undefined),
      [needsUsual, ledger, viewer],
    ),
  );

  const notes = notesOf(now, usual);
  const lead = leadOf(now);
  const name = trip ? trip.event.title : format.monthName(viewer.today);
  const total = format.total(whole);
  const size = useFittedSize(lead.figure + total, { least: 16, most: 30 });

  const openToday = (): void =>
    navigation.navigate('Records', {
      title: t('common.today'),
      query: todaysCosts(viewer),
    });

  const openWhole = (): void => {
    if (trip) {
      navigation.navigate('EventDetail', { id: trip.event.id });
    } else if (limit) {
      navigation.navigate('Goal', { id: limit.goal.id });
    } else {
      const title = format.month(viewer.today);
      navigation.navigate('Records', { title, query: costsThisMonth(viewer) });
    }
  };

  const renderGauge = (): ReactNode => {
    if (!limit) {
      return (
        <Gauge
          spent={whole.amount}
          today={today.amount}
          against={usual?.whole}
          mark={usual?.byToday}
          isOver={false}
        />
      );
    }
    const { value, target, added } = limit.period;
    const { evenShare } = goalPaceOf(limit.goal, limit.period);
    return (
      <Gauge
        spent={value}
        today={added.find(({ day }) => day === viewer.today)?.amount ?? 0}
        against={target}
        mark={evenShare === null ? undefined : evenShare * target}
        isOver={value > target}
      />
    );
  };

  return (
    <>
      <Card tone="feature" style={styles.card}>
        <Stack row gap={12} align="flex-start">
          <Touch onPress={openToday} style={styles.side}>
            <Text variant="label">{lead.label}</Text>
            <Text variant="figure" style={styles.figure(size)}>
              {lead.figure}
            </Text>
          </Touch>
          <Touch onPress={openWhole} style={[styles.side, styles.right]}>
            <Text variant="label" align="right" numberOfLines={1}>
              {name}
            </Text>
            <Text
              variant="figure"
              align="right"
              style={[styles.figure(Math.min(size, 20)), styles.whole(size)]}>
              {total}
            </Text>
          </Touch>
        </Stack>
        {(limit || (!trip && usual !== null)) && renderGauge()}
        <Stack row wrap gap={0} justify="space-between" style={styles.notes}>
          <Text variant="caption">{notes.standing}</Text>
          {!!notes.against && <Text variant="caption">{notes.against}</Text>}
          {trip && !limit && (
            <Button
              label={t('insights.event.budget.set')}
              onPress={() =>
                navigation.navigate('GoalEditor', {
                  draft: { ...budgetFor(trip.event), title: trip.event.title },
                })
              }
            />
          )}
        </Stack>
      </Card>
      <RateOffer
        total={sumTotals([whole, today], viewer.currency)}
        event={trip?.event}
      />
    </>
  );
};
