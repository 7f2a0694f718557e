import { type ReactNode, useMemo, useState } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Figure,
  IconButton,
  OptionSheet,
  Row,
  Screen,
  Section,
  Text,
} from '@components';
import { joined } from '@components/reportWords';
import { repeatingOverview } from '@domain/costs/planned';
import { changedOn } from '@domain/costs/repeating';
import { countedAmount } from '@domain/costs/shares';
import type { Day } from '@domain/dates/days';
import type { RepeatingCost } from '@domain/entities/repeatingCost';
import { peopleRows } from '@domain/entities/split';
import { useCategories } from '@hooks/useCategories';
import { useFormat } from '@hooks/useFormat';
import { useLedger } from '@hooks/useLedger';
import { useRecordActions } from '@hooks/useRecordActions';
import { useViewer } from '@hooks/useViewer';
import type { ScreenProps } from '@routes/types';

import { NothingYet } from '../../NothingYet';
import { RateOffer } from '../../rates/RateOffer';
import { costName, rhythmText } from '../words';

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

const RepeatingCostRow = ({
  record,
  standing,
  nextOn,
}: RepeatingCostRowProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const categories = useCategories();
  const { today } = useViewer();
  const { save, offerUndo } = useRecordActions();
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
      offerUndo(t(`repeating.done.${action}`, { name }), () =>
        save('repeating-costs', { ...changed, paused, endsOn }),
      );
    }
  };

  return (
    <Row
      icon={categories.icon(record.category)}
      iconColor={categories.color(record.category)}
      title={name}
      subtitle={joined(
        nextOn && format.day(nextOn),
        rhythmText(record.recurrence),
        peopleRows(record.splits).length > 1 && t('costs.marks.split'),
        record.household && t('partner.household.title'),
      )}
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

const STOPPED = ['paused', 'ended'] as const;

export const RepeatingCostsScreen = ({
  navigation,
}: ScreenProps<'RepeatingCosts'>): ReactNode => {
  const { t } = useTranslation();
  const ledger = useLedger();
  const viewer = useViewer();
  const format = useFormat();
  const overview = useMemo(
    () => repeatingOverview(ledger, viewer),
    [ledger, viewer],
  );
  const { aMonth, aYear, running } = overview;
  const stopped = STOPPED.filter(standing => overview[standing].length > 0);

  return (
    <Screen
      title={t('repeating.title')}
      add={{
        label: t('repeating.add'),
        onPress: () =>
          navigation.navigate('CostEditor', {
            rhythm: 'month',
            draft: { eventId: null },
          }),
      }}>
      {running.length > 0 && (
        <>
          <Card tone="feature">
            <Text variant="label">
              {t(
                aMonth.isShared ? 'repeating.shareAMonth' : 'repeating.aMonth',
              )}
            </Text>
            <Figure>{format.total(aMonth)}</Figure>
            <Text variant="strong">
              {t('repeating.aYear', { amount: format.total(aYear) })}
            </Text>
          </Card>
          <RateOffer total={aYear} />
          <Section title={t('repeating.running')}>
            {running.map(({ record, nextOn }) => (
              <RepeatingCostRow
                key={record.id}
                record={record}
                standing="running"
                nextOn={nextOn}
              />
            ))}
          </Section>
        </>
      )}
      {stopped.map(standing => (
        <Section key={standing} title={t(`repeating.${standing}`)}>
          {overview[standing].map(record => (
            <RepeatingCostRow
              key={record.id}
              record={record}
              standing={standing}
            />
          ))}
        </Section>
      ))}
      {running.length + stopped.length === 0 && (
        <NothingYet
          icon="repeat-outline"
          title={t('repeating.empty')}
          hint={t('repeating.emptyHint')}
        />
      )}
    </Screen>
  );
};
