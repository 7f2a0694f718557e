import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Row } from '@components';
import { joined } from '@components/reportWords';
import { payerOf } from '@domain/costs/people';
import { periodOf } from '@domain/costs/prorate';
import { countedAmount } from '@domain/costs/shares';
import type { Cost } from '@domain/entities/cost';
import { peopleRows } from '@domain/entities/split';
import type { Money } from '@domain/money/currency';
import { useCategories } from '@hooks/useCategories';
import { useFormat } from '@hooks/useFormat';
import { useLedger } from '@hooks/useLedger';
import { usePeople } from '@hooks/usePeople';

import { linkName } from '../links/links';
import { useConvertedText } from '../rates/useConvertedText';

type CostRowProps = {
  cost: Cost;
  /** What of the cost is counted here: "¥900 of ¥3,100". */
  part?: Money & { approximate?: boolean };
  showDate?: boolean;
  showLink?: boolean;
  trailing?: ReactNode;
  /** In place of opening the cost. */
  onPress?: () => void;
};

export const CostRow = ({
  cost,
  part,
  showDate = false,
  showLink = true,
  trailing,
  onPress,
}: CostRowProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ledger = useLedger();
  const format = useFormat();
  const categories = useCategories();
  const { me, nameOfPerson } = usePeople();
  const converted = useConvertedText(cost);

  const category = categories.label(cost.category);
  const note = cost.note.trim();
  const whole = format.money(countedAmount(cost), cost.currency);
  const shown = part
    ? `${part.approximate ? '≈ ' : ''}${format.money(part.amount, part.currency)}`
    : whole;
  const isWhole = shown === whole || shown === converted;
  const details = [
    showDate && format.day(cost.date),
    cost.refund && t('costs.refund'),
    note && category,
    cost.repeatingId && t('costs.marks.repeating'),
    peopleRows(cost.splits).length > 1 && t('costs.marks.split'),
    periodOf(cost) && t('costs.marks.spread'),
    cost.payerId !== me &&
      t(cost.refund ? 'costs.receivedBy' : 'costs.paidBy', {
        name: nameOfPerson(payerOf(cost)),
      }),
    showLink && linkName(ledger, cost),
  ];

  return (
    <Row
      icon={categories.icon(cost.category)}
      iconColor={categories.color(cost.category)}
      title={note || category}
      subtitle={joined(...details)}
      value={isWhole ? whole : shown}
      valueNote={isWhole ? converted : t('costs.partOf', { whole })}
      trailing={trailing}
      onPress={
        onPress ?? (() => navigation.navigate('CostEditor', { id: cost.id }))
      }
    />
  );
};
