import { useRef } from 'react';

import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@components';
import { format } from '@config/format';
import { isFarOff } from '@domain/costs/suggest';
import type { Day } from '@domain/dates/days';
import type { Cost } from '@domain/entities/cost';
import { useCategories } from '@hooks/useCategories';
import { useRecordActions } from '@hooks/useRecordActions';
import { useViewer } from '@hooks/useViewer';

import { useGoalEffect } from '../../goals/useGoalEffect';

type CostSubmit = {
  /** Whether to save a cost of this day. It asks about a far-off one, which may be a mistyped year. */
  begin: (date: Day, then: 'close' | 'addAnother') => Promise<boolean>;
  onSaved: (saved: Cost) => void | 'navigated';
};

/** What comes before and after the cost editor's save. `firstDate` is the one that it opened with. */
export const useSubmitCost = (firstDate: Day): CostSubmit => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useViewer();
  const categories = useCategories();
  const { notify, confirm } = useFeedback();
  const { remove, offerUndo } = useRecordActions();
  const goalEffectOf = useGoalEffect();
  const addsAnother = useRef(false);

  return {
    begin: async (date, then) => {
      addsAnother.current = then === 'addAnother';
      return (
        date === firstDate ||
        !isFarOff(date, today) ||
        confirm({
          title: t('costs.farOff.title', { year: date.slice(0, 4) }),
          message: t(`costs.farOff.${date > today ? 'ahead' : 'ago'}`, {
            date: format.date(date),
          }),
          confirmLabel: t('costs.farOff.confirm'),
        })
      );
    },
    onSaved: saved => {
      const category = categories.label(saved.category);
      const text = goalEffectOf(saved) ?? t('costs.saved', { category });
      if (!addsAnother.current) {
        return notify(text);
      }
      // A snackbar with an action stays on over the next form.
      offerUndo(text, () => remove('costs', saved));
      const { date, currency, eventId, projectId } = saved;
      navigation.dispatch(
        StackActions.replace('CostEditor', {
          draft: { date, currency, eventId, projectId },
        }),
      );
      return 'navigated';
    },
  };
};
