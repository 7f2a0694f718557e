import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Button, useFeedback } from '@components';
import { eventTitle } from '@components/eventKinds';
import { format } from '@config/format';
import type { Person } from '@domain/costs/people';
import type { LifeEvent } from '@domain/entities/event';
import type { Settlement } from '@domain/sharing/settlement';
import type { Transfer } from '@domain/sharing/transfers';
import { useAccount } from '@hooks/useAccount';
import { usePeople } from '@hooks/usePeople';
import { logError } from '@libs/log';
import { shareText } from '@libs/shareText';

type ShareButtonProps = {
  event: LifeEvent;
  settlements: Settlement[];
  netted: Pick<Settlement, 'currency' | 'transfers'> | null;
};

/** Shares a settlement as text for friends to read, so with the user's name in place of "You". */
export const ShareButton = ({
  event,
  settlements,
  netted,
}: ShareButtonProps): ReactNode => {
  const { t } = useTranslation();
  const { notify } = useFeedback();
  const { id: me, displayName } = useAccount();
  const { nameOfPerson } = usePeople();

  const nameOf = (person: Person): string =>
    person.userId === me ? displayName : nameOfPerson(person);

  const paymentOf = (
    { from, to, amount }: Transfer,
    currency: string,
    mark = '',
  ): string =>
    t(`partner.${event.settled ? 'paid' : 'toPay'}.pays`, {
      from: nameOf(from),
      to: nameOf(to),
      amount: mark + format.money(amount, currency),
    });

  const linesOf = ({
    currency,
    total,
    people,
    transfers,
  }: Settlement): string[] => [
    t('partner.text.total', { amount: format.money(total, currency) }),
    ...people.map(person =>
      t('partner.text.person', {
        name: nameOf(person),
        paid: format.money(person.paid, currency),
        owed: format.money(person.owed, currency),
      }),
    ),
    '',
    ...transfers.map(transfer => paymentOf(transfer, currency)),
    ...(transfers.length > 0 ? [] : [t('partner.even', { currency })]),
  ];

  const handleShare = async (): Promise<void> => {
    const parts = [[eventTitle(event)], ...settlements.map(linesOf)];
    if (netted && netted.transfers.length > 0) {
      parts.push([
        t('rates.netted.title', { currency: netted.currency }),
        ...netted.transfers.map(each => paymentOf(each, netted.currency, '≈ ')),
      ]);
    }
    try {
      const text = parts.map(lines => lines.join('\n')).join('\n\n');
      if ((await shareText(text)) === 'copied') {
        notify(t('partner.text.copied'));
      }
    } catch (error) {
      logError('A settlement could not be shared', error);
      notify(t('partner.text.failed'));
    }
  };

  return (
    <Button
      kind="plain"
      icon="share-outline"
      label={t('partner.text.share')}
      onPress={handleShare}
    />
  );
};
