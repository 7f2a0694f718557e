import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import {
  optionsOf,
  Card,
  ChipsField,
  DateField,
  Field,
  FormScreen,
  Segmented,
  Strip,
  SwitchField,
  Text,
  TextField,
} from '@components';
import type { Draft } from '@domain/entities';
import { type Goal, GOAL_KINDS, GOAL_PERIODS } from '@domain/entities/goal';
import { dateThatCutsThePast, reviseGoal } from '@domain/goals/revise';
import { trackRecordOf } from '@domain/goals/streaks';
import { recentPeriodsAgainst, suggestionFor } from '@domain/goals/suggest';
import { queriesOver } from '@domain/goals/sum';
import { targetNow } from '@domain/goals/terms';
import { findRecord } from '@domain/ledger/table';
import { routinesOf } from '@domain/tasks/routines';
import { type Editor, useEditor } from '@hooks/useEditor';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';
import type { ScreenProps } from '@routes/types';

import { PeriodBars } from '../PeriodBars';
import { Starters } from '../Starters';
import { useRuleText } from '../useRuleText';
import { KIND_ICONS, spanText } from '../words';
import { NarrowingFields, ScopeFields } from './ScopeFields';
import { TargetField } from './TargetField';
import {
  changesForKind,
  goalOf,
  type GoalValues,
  targetFrom,
  valuesOf,
} from './values';

/** A goal's kind, period and currency are set once: its past targets mean nothing in others. */
export const GoalEditorScreen = ({
  navigation,
  route: { params },
}: ScreenProps<'GoalEditor'>): ReactNode => {
  const { t } = useTranslation();
  const ledger = useLedger();
  const viewer = useViewer();
  const existing = findRecord(ledger.goals, params?.id);
  const isNew = !params?.id;
  const isNewBudget = isNew && Boolean(params?.draft?.filter?.eventId);

  const fromDraft = (draft: Partial<Draft<'goals'>> = {}): GoalValues => {
    const values = valuesOf(draft, draft.targets?.[0]?.value, viewer);
    const routine =
      draft.kind === 'tasks' &&
      routinesOf(ledger.tasks).find(
        ({ ended, latest }) => !ended && latest.recurrence?.type === 'weekly',
      );
    return routine && !values.seriesId
      ? { ...values, seriesId: routine.seriesId }
      : values;
  };

  const editor: Editor<GoalValues> = useEditor<'goals', GoalValues>({
    entity: 'goals',
    existing,
    initial: existing
      ? valuesOf(existing, targetNow(existing, viewer), viewer)
      : fromDraft(params?.draft),
    shownAt: { targets: 'target' },
    toDraft: () => {
      if (target.error !== undefined) {
        return { errors: { target: target.error } };
      }
      const edited = {
        ...goal,
        startsOn,
        title: goal.title || defaultTitle(goal),
      };
      if (!existing) {
        const targets = [{ from: startsOn, value: target.value }];
        const { title, kind, period, endsOn, filter, currency, unit } = edited;
        return {
          title,
          kind,
          period,
          startsOn,
          endsOn,
          filter,
          currency,
          unit,
          targets,
        };
      }
      const cut = dateThatCutsThePast(ledger, existing, edited, viewer);
      return cut
        ? { errors: { [cut]: t('goals.editor.cutsPast') } }
        : reviseGoal(ledger, existing, edited, target.value, viewer);
    },
    onSaved: ({ id }) => {
      // A budget made from its event's page is drawn there.
      if (isNew && !isNewBudget) {
        navigation.replace('Goal', { id });
        return 'navigated';
      }
    },
  });
  const { field, set, values } = editor;

  const goal = goalOf(values, existing, viewer);
  const target = targetFrom(values);
  const rule = useRuleText(goal);
  const suggestion = suggestionFor(ledger, goal, viewer);
  const preview =
    target.value === undefined
      ? []
      : recentPeriodsAgainst(ledger, goal, viewer, target.value);
  const { met, missed } = trackRecordOf(preview);
  const offersHistory = values.startsOn === null && met + missed > 0;
  const startsOn =
    offersHistory && values.withHistory ? preview[0].range.from : goal.startsOn;

  const defaultTitle = ({ kind, filter: { eventKind } }: Goal): string => {
    if (kind === 'checkIn') {
      return '';
    }
    const isNamed = eventKind === 'date' || eventKind === 'trip';
    const name = kind === 'events' && isNamed ? eventKind : kind;
    return rule.subject ?? t(`goals.names.${name}`);
  };

  const nameField = (
    <TextField
      {...field('title')}
      label={t('common.name')}
      placeholder={defaultTitle(goal) || t('goals.editor.nameExample')}
    />
  );

  // Its event has settled all but the amount.
  if (isNewBudget) {
    return (
      <FormScreen title={t('insights.event.budget.set')} editor={editor}>
        <Text tone="muted">
          {t('goals.editor.budgetHint', { title: goal.title })}
        </Text>
        <TargetField
          isNew
          autoFocus
          editor={editor}
          goal={goal}
          suggestion={null}
        />
      </FormScreen>
    );
  }

  return (
    <FormScreen title={t(isNew ? 'goals.add' : 'goals.edit')} editor={editor}>
      {isNew && (
        <>
          <Field label={t('goals.editor.starters')}>
            <Strip>
              <Starters onPick={draft => set(fromDraft(draft))} />
            </Strip>
          </Field>
          <ChipsField
            {...field('kind')}
            label={t('goals.editor.kind')}
            hint={t(`goals.kindHints.${values.kind}`)}
            onChange={kind =>
              kind !== values.kind && set(changesForKind(values, kind))
            }
            options={GOAL_KINDS.map(value => ({
              value,
              label: t(`goals.kinds.${value}`),
              icon: KIND_ICONS[value],
            }))}
          />
        </>
      )}
      {values.kind === 'checkIn' && nameField}
      <ScopeFields editor={editor} isNew={isNew} />
      {isNew && (
        <Field label={t('goals.editor.period')}>
          <Segmented
            {...field('period')}
            label={t('goals.editor.period')}
            options={optionsOf(GOAL_PERIODS, 'goals.periods')}
          />
        </Field>
      )}
      <TargetField
        editor={editor}
        goal={goal}
        suggestion={suggestion}
        isNew={isNew}
      />
      {target.value !== undefined && (
        <Card tone="feature">
          <Text variant="heading">{rule.sentence(target.value)}</Text>
          {met + missed > 0 && (
            <Text>
              {t('goals.editor.preview', {
                met,
                span: spanText(goal, met + missed),
              })}
            </Text>
          )}
        </Card>
      )}
      {met + missed > 0 && (
        <Card>
          <PeriodBars
            goal={goal}
            periods={preview}
            queryWithin={queriesOver(ledger, goal, viewer, preview)}
            height={140}
          />
          {offersHistory && (
            <SwitchField
              {...field('withHistory')}
              label={t('goals.editor.withHistory')}
            />
          )}
        </Card>
      )}
      <DateField
        {...field('startsOn')}
        label={t('goals.editor.startsOn')}
        value={startsOn}
      />
      <DateField
        {...field('endsOn')}
        label={t(
          `goals.editor.${values.period === 'once' ? 'deadline' : 'endsOn'}`,
        )}
        placeholder={t('goals.editor.noEnd')}
        onClear={() => set({ endsOn: null })}
      />
      <NarrowingFields editor={editor} isNew={isNew} />
      {values.kind !== 'checkIn' && nameField}
    </FormScreen>
  );
};
