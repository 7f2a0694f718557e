import { useTranslation } from 'react-i18next';

import type { Goal } from '@domain/entities/goal';
import { isBudget } from '@domain/goals/dates';
import { findRecord } from '@domain/ledger/table';
import { routinesOf } from '@domain/tasks/routines';
import { useCategories } from '@hooks/useCategories';
import { useLedger } from '@hooks/useLedger';

import { goalAmount, perText } from './words';

type RuleText = {
  /** What the goal counts, by name: its category, routine, event, tag or project. */
  subject: string | undefined;
  /** `Spend at most ¥30,000 a month on Eating out` */
  sentence: (target: number) => string;
};

export const useRuleText = (goal: Goal): RuleText => {
  const { t } = useTranslation();
  const ledger = useLedger();
  const categories = useCategories();
  const { category, seriesId, tag, eventId, projectId } = goal.filter;
  const routine = seriesId
    ? routinesOf(ledger.tasks).find(row => row.seriesId === seriesId)
    : undefined;
  const project = findRecord(ledger.projects, projectId)?.name;
  const event = findRecord(ledger.events, eventId)?.title;
  const name = category
    ? categories.label(category)
    : (routine?.latest.title ?? event);

  const keyOf = () => {
    if (goal.kind === 'spend') {
      return name ? 'spendOn' : 'spend';
    }
    if (goal.kind === 'tasks') {
      return name ? 'routine' : 'tasks';
    }
    return goal.currency ? 'save' : 'atLeast';
  };

  return {
    subject: name || tag || project,
    sentence: target =>
      [
        t(`goals.rule.${keyOf()}`, {
          name,
          count: target,
          amount: goalAmount(goal, target),
          per: isBudget(goal) ? t('goals.per.once') : perText(goal),
        }),
        event !== name && event,
        tag && `#${tag}`,
        project,
      ]
        .filter(Boolean)
        .join(' · '),
  };
};
