import { t } from 'i18next';

import type { IconName, Tone } from '@components';
import type { Axis, ColumnMark, Mark, Sign } from '@components/charts';
import { format } from '@config/format';
import type { Day } from '@domain/dates/days';
import type { Goal } from '@domain/entities/goal';
import { type GoalPeriod, periodQuery } from '@domain/goals/history';
import type { GoalOutcome } from '@domain/goals/outcome';
import type { Step } from '@domain/goals/steps';
import type { Viewer } from '@domain/ledger/viewer';
import type { StackParams } from '@routes/types';

import { periodName, progressText } from './words';

type Look = { sign: Sign; icon: IconName; tone: Tone };

const UNDECIDED: Look = {
  sign: 'none',
  icon: 'remove-circle',
  tone: 'placeholder',
};

/** How an outcome is drawn, the same everywhere. */
export const LOOKS: Record<GoalOutcome, Look> = {
  met: { sign: 'good', icon: 'checkmark-circle', tone: 'goodFill' },
  missed: { sign: 'bad', icon: 'close-circle-outline', tone: 'danger' },
  open: { sign: 'open', icon: 'ellipse-outline', tone: 'accent' },
  noData: UNDECIDED,
  noRate: { ...UNDECIDED, icon: 'help-circle' },
  partial: UNDECIDED,
  skipped: UNDECIDED,
  paused: UNDECIDED,
};

export const periodMark = (
  goal: Goal,
  viewer: Viewer,
  period: GoalPeriod,
): Mark => ({
  key: period.range.from,
  title:
    period.outcome === 'open'
      ? t(`goals.current.${goal.period}`)
      : `${periodName(goal, period)} · ${t(`goals.outcomes.${period.outcome}`)}`,
  text: progressText(goal, period),
  query: periodQuery(goal, viewer, period),
});

/** Opens the Records screen on what counted in a period. */
export const recordsParams = (
  goal: Goal,
  viewer: Viewer,
  period: GoalPeriod,
): StackParams['Records'] => ({
  title: t('goals.recordsTitle', {
    title: goal.title,
    period: periodName(goal, period),
  }),
  query: periodQuery(goal, viewer, period),
});

/** Beyond these, an axis names months rather than dates, and years rather than months. */
const MOST_DATED_WEEKS = 20;
const MOST_NAMED_QUARTERS = 28;

/** What the foot of a chart of `count` steps says under the one at a day. */
export const ticksOf = (
  step: Step,
  day: Day,
  count: number,
): Pick<ColumnMark, 'tick' | 'era'> => {
  if (step === 'quarter' && count > MOST_NAMED_QUARTERS) {
    return { tick: `’${day.slice(2, 4)}` };
  }
  if (step === 'year') {
    return { tick: day.slice(0, 4) };
  }
  return step === 'day' || (step === 'week' && count <= MOST_DATED_WEEKS)
    ? { tick: String(Number(day.slice(8))), era: format.monthShort(day) }
    : { tick: format.monthShort(day), era: day.slice(0, 4) };
};

export const axisOf = ({ currency }: Goal): Axis => ({
  format: value =>
    currency ? format.compactMoney(value, currency) : format.compact(value),
});
