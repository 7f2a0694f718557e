import { type ReactNode, useState } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton, OptionSheet, Row, useFeedback } from '@components';
import { changedOn } from '@domain/costs/repeating';
import { countedAmount } from '@domain/costs/shares';
import type { Day } from '@domain/dates/days';
import type { RepeatingCost } from '@domain/entities/repeatingCost';
import { peopleRows } from '@domain/entities/split';
import { useCategories } from '@hooks/useCategories';
import { useFormat } from '@hooks/useFormat';
import { useRecordActions } from '@hooks/useRecordActions';
import { useViewer } from '@hooks/useViewer';

import { costName } from '../costName';
import { rhythmText } from './words';

const ICONS = {
  pause: 'pause-outline',
  resume: 'play-outline',
  end: 'stop-outline',
} as const;

type Action = keyof typeof ICONS;

const ACTIONS = {
  running: ['pause', 'end'],
  paused: ['resume', 'end'],
  ended: ['resume'],
} as const;

type Standing = keyof typeof ACTIONS;

type RepeatingCostRowProps = {
  record: RepeatingCost;
  standing: Standing;
  nextOn?: Day;
};

export const RepeatingCostRow = ({
  record,
  standing,
  nextOn,
}: RepeatingCostRowProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const categories = useCategories();
  const { today } = useViewer();
  const { save } = useRecordActions();
  const { notify } = useFeedback();
  const [openFor, setOpenFor] = useState<string | null>(null);
  const name = costName(record, categories);

  const handleAction = async (action: Action): Promise<void> => {
    const { paused, endsOn } = record;
    const changed = changedOn(today, record, {
      paused: action === 'pause',
      ...(action === 'end' && { endsOn: today }),
      ...(standing === 'ended' && { endsOn: null }),
    });
    if (await save('repeating-costs', changed)) {
      notify(t(`repeating.done.${action}`, { name }), {
        label: t('common.undo'),
        onPress: () => save('repeating-costs', { ...changed, paused, endsOn }),
      });
    }
  };

  return (
    <Row
      icon={categories.icon(record.category)}
      iconColor={categories.color(record.category)}
      title={name}
      subtitle={[
        nextOn && format.day(nextOn),
        rhythmText(record.recurrence),
        peopleRows(record.splits).length > 1 && t('costs.marks.split'),
        record.household && t('partner.household.title'),
      ]
        .filter(Boolean)
        .join(' · ')}
      value={format.money(countedAmount(record), record.currency)}
      onPress={() =>
        navigation.navigate('RepeatingCostEditor', { id: record.id })
      }
      trailing={
        <>
          <IconButton
            icon="ellipsis-vertical"
            tone="muted"
            label={t('costs.actionsFor', { name })}
            onPress={() => setOpenFor(record.id)}
          />
          {openFor === record.id && (
            <OptionSheet<Action>
              title={name}
              options={ACTIONS[standing].map(value => ({
                value,
                label: t(`repeating.actions.${value}`),
                icon: ICONS[value],
              }))}
              onChange={handleAction}
              onClose={() => setOpenFor(null)}
            />
          )}
        </>
      }
    />
  );
};
