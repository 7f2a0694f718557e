import { memo, type ReactNode } from 'react';

import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';

import { Card, Figure, Hint, Icon, Stack, Text } from '@components';
import { type Line, LineChart } from '@components/charts';
import { joined } from '@components/reportWords';
import { format } from '@config/format';
import { milestonesOf } from '@domain/goals/milestones';
import { hasEvenPace, runningTotalOf } from '@domain/goals/runningTotal';
import { daysCounted, marginOf, sumOf } from '@domain/goals/sum';
import { spendingOf } from '@domain/reports/spending';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

import { axisOf, ticksOf } from '../marks';
import { countedText, goalAmount, spanText } from '../words';
import type { HistoryProps } from './history';

/** All that a goal has ever counted: the running total, with the milestones that it passed. */
export const TotalCard = memo(
  ({
    report: { goal, periods, state },
    queryWithin,
  }: HistoryProps): ReactNode => {
    const { t } = useTranslation();
    const { colors } = useUnistyles().theme;
    const ledger = useLedger();
    const viewer = useViewer();
    const { from, to } = daysCounted(periods);
    const sum = sumOf(periods);
    const margin = marginOf(goal, periods, viewer.today);
    const milestones = milestonesOf(goal, periods);
    const { step, points } = runningTotalOf(goal, periods, viewer);
    const isOnce = goal.period === 'once';
    const isLimit = goal.kind === 'spend';

    const nameOf = (value: number): string =>
      milestones?.measure === 'periodsMet'
        ? t('goals.total.periodsMet', { span: spanText(goal, value) })
        : goalAmount(goal, value);
    const pinText = (value: number): string => {
      if (isLimit) {
        return t('goals.total.met', { number: value });
      }
      return goal.currency
        ? format.compactMoney(value, goal.currency)
        : nameOf(value);
    };
    const pins = (milestones?.passed ?? []).map(({ value, day }) => ({
      index: points.findIndex(point => point.day >= day),
      text: pinText(value),
      name: nameOf(value),
      day,
    }));
    const marks = points.map(({ day, total }, index) => {
      const query = queryWithin({ from, to: day });
      const mark = { key: day, ...ticksOf(step, day, points.length) };
      if (total === null) {
        return { ...mark, title: format.date(day), text: t('goals.ahead') };
      }
      const isExact = !sum.approximate && sum.leftOut.length === 0;
      const conversion = isExact ? sum : spendingOf(ledger, viewer, query);
      return {
        ...mark,
        query,
        title: t('goals.total.upTo', { date: format.date(day) }),
        text: countedText(goal, { ...conversion, value: total }),
        detail: joined(
          ...pins
            .slice(0, -1)
            .filter(pin => pin.index === index)
            .map(pin =>
              t('goals.total.passed', {
                name: pin.name,
                date: format.date(pin.day),
              }),
            ),
        ),
      };
    });
    const aim: Line = {
      label: hasEvenPace(goal)
        ? t('goals.pace.even')
        : t(isLimit ? 'goals.limit' : 'goals.target'),
      color: colors.text,
      look: 'dashed',
      values: points.map(point => point.aim),
    };
    const last = pins[pins.length - 1];
    const next = state === 'active' && milestones?.next;

    return (
      <Card>
        <Stack gap={0}>
          <Text variant={isOnce ? 'heading' : 'label'} role="heading">
            {isOnce
              ? t('goals.total.running')
              : t(`goals.total.${isLimit ? 'spent' : 'since'}`, {
                  date: format.date(from),
                })}
          </Text>
          {!isOnce && <Figure>{countedText(goal, sum)}</Figure>}
          {margin && (
            <Hint>
              {t(`goals.total.${margin.value < 0 ? 'above' : 'below'}`, {
                amount: countedText(goal, {
                  ...margin,
                  value: Math.abs(margin.value),
                }),
                span: spanText(goal, margin.count),
              })}
            </Hint>
          )}
        </Stack>
        <LineChart
          initialKey={to}
          height={200}
          axis={axisOf(goal)}
          marks={marks}
          pins={pins}
          lines={[
            {
              label: t('goals.current.once'),
              color: colors.accent,
              look: 'line',
              values: points.map(({ total }) => total),
            },
            ...(isOnce ? [aim] : []),
          ]}
        />
        {last && (
          <Stack row>
            <Icon name="flag" size={18} tone="accentText" />
            <Text variant="label">
              {t('goals.total.passed', {
                name: last.name,
                date: format.date(last.day),
              })}
            </Text>
          </Stack>
        )}
        {!!next && (
          <Stack row>
            <Icon name="flag-outline" size={18} tone="muted" />
            <Text variant="label" tone="muted">
              {t('goals.total.next', {
                name: nameOf(next),
                left: (isLimit ? spanText : goalAmount)(
                  goal,
                  next - milestones.now,
                ),
              })}
            </Text>
          </Stack>
        )}
      </Card>
    );
  },
);
