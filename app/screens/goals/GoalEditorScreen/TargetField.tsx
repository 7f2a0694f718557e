import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Hint, AmountField, Button, Stack, TextField } from '@components';
import type { Goal } from '@domain/entities/goal';
import type { Suggestion } from '@domain/goals/suggest';
import type { Editor } from '@hooks/useEditor';

import { goalAmount, perText } from '../words';
import { type GoalValues, targetFrom, typedFigure } from './values';

type TargetFieldProps = {
  editor: Editor<GoalValues>;
  goal: Goal;
  suggestion: Suggestion | null;
  isNew: boolean;
  autoFocus?: boolean;
};

export const TargetField = ({
  editor: { field, set, values },
  goal,
  suggestion,
  isNew,
  autoFocus,
}: TargetFieldProps): ReactNode => {
  const { t } = useTranslation();
  const control = {
    ...field('target'),
    autoFocus,
    label: t(`goals.editor.${goal.kind === 'spend' ? 'atMost' : 'atLeast'}`),
  };

  return (
    <Stack gap={4}>
      {goal.currency ? (
        <AmountField
          {...control}
          currency={goal.currency}
          onCurrencyChange={isNew ? currency => set({ currency }) : undefined}
        />
      ) : (
        <TextField
          {...control}
          inputMode={goal.kind === 'checkIn' ? 'decimal' : 'numeric'}
        />
      )}
      {!isNew && goal.period !== 'once' && (
        <Hint>{t('goals.editor.keepsPast')}</Hint>
      )}
      {suggestion && (
        <Stack row>
          <Stack grow>
            <Hint>
              {t('goals.editor.usual', {
                amount: goalAmount(goal, suggestion.usual),
                per: perText(goal),
              })}
            </Hint>
          </Stack>
          {suggestion.target !== targetFrom(values).value && (
            <Button
              label={t('goals.editor.suggest', {
                amount: goalAmount(goal, suggestion.target),
              })}
              onPress={() =>
                set({ target: typedFigure(suggestion.target, goal.currency) })
              }
            />
          )}
        </Stack>
      )}
    </Stack>
  );
};
