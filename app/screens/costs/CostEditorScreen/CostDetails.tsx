import { type ReactNode, useState } from 'react';

import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { amountFrom, Banner, Button, Chip, Field, Stack } from '@components';
import { distinctPeople, userWith } from '@domain/costs/people';
import { costsByEvent, eventOf } from '@domain/ledger/links';
import { isShared } from '@domain/sharing/events';
import { householdOn, usesHousehold } from '@domain/sharing/household';
import { guestsOf } from '@domain/sharing/settlement';
import { useAccount } from '@hooks/useAccount';
import type { Editor } from '@hooks/useEditor';
import { useLedger } from '@hooks/useLedger';
import { usePeople } from '@hooks/usePeople';

import { LinkField } from '../../links/LinkField';
import type { Link } from '../../links/links';
import { PayerField } from './PayerField';
import { PeopleSplit } from './PeopleSplit';
import { PeriodSplit } from './PeriodSplit';
import { type CostValues, linkedEventOf } from './values';

type CostDetailsProps = {
  editor: Editor<CostValues>;
  onLink: (link: Link) => void;
};

/** Payer, link and splits: folded away until they are wanted or in use. */
export const CostDetails = ({
  editor,
  onLink,
}: CostDetailsProps): ReactNode => {
  const { t } = useTranslation();
  const ledger = useLedger();
  const account = useAccount();
  const { me, partnerId, nameOf } = usePeople();
  const { payer, link, split, period, currency, date } = editor.values;
  const event = linkedEventOf(ledger, account, editor.values);
  const isSeen = event !== undefined && isShared(event);
  const isHousehold = isSeen && event.household;
  const guests = event
    ? guestsOf(costsByEvent(ledger.costs).get(event.id) ?? [])
    : [];
  // A refused cost may reopen with another payer or link, which must be seen.
  const isReopened = 'isUnsaved' in (useRoute().params ?? {});
  const [wasUnfolded, setWasUnfolded] = useState(
    isReopened ||
      payer.userId !== me ||
      link.projectId !== null ||
      split.mode !== null ||
      period !== null,
  );
  // On an outing with friends, each cost is split or not by choice.
  if (!wasUnfolded && guests.length > 0 && !isHousehold) {
    setWasUnfolded(true);
  }

  const toggleHousehold = (): void =>
    onLink({
      ...link,
      eventId: isHousehold
        ? null
        : (householdOn(ledger, account, date)?.id ?? null),
    });
  const householdChip = partnerId !== null && (!event || isHousehold) && (
    <Chip
      role="checkbox"
      icon={isHousehold ? 'checkmark' : 'home-outline'}
      label={t('partner.household.title')}
      selected={isHousehold}
      onPress={toggleHousehold}
    />
  );

  if (!wasUnfolded) {
    return (
      <Stack row wrap justify="space-between">
        <Button
          kind="plain"
          icon="chevron-down"
          label={t('costs.details')}
          onPress={() => setWasUnfolded(true)}
        />
        {(isHousehold || usesHousehold(ledger, date)) && householdChip}
      </Stack>
    );
  }

  const amount = amountFrom(editor.values.amount, currency).value;
  const couple = [me, partnerId ?? me].map(userWith);
  const users = event
    ? [event.ownerId, ...event.sharedWith].map(userWith)
    : couple;
  const named = split.rows.filter(row => row.userId || row.name?.trim());
  const namesPartner =
    partnerId !== null &&
    [payer, ...split.rows].some(({ userId }) => userId === partnerId);

  return (
    <>
      {householdChip && (
        <Field label={t('events.shareWith', { name: nameOf(partnerId) })}>
          <Stack row>{householdChip}</Stack>
        </Field>
      )}
      {!isHousehold && (
        <LinkField {...editor.field('link')} unsettledOnly onChange={onLink} />
      )}
      <PayerField
        {...editor.field('payer')}
        label={t(editor.values.refund ? 'costs.receiver' : 'costs.payer')}
        known={[...couple, ...guests, ...named]}
      />
      <PeopleSplit
        {...editor.field('split')}
        label={t('costs.split')}
        hint={
          isSeen && split.mode === null
            ? t('costs.sharedEqually', { name: nameOf(partnerId) })
            : undefined
        }
        amount={amount}
        currency={currency}
        party={distinctPeople([
          ...users,
          ...(isHousehold ? [] : guests),
          ...(payer.userId || payer.name?.trim() ? [payer] : []),
        ])}
        known={distinctPeople([...couple, ...guests])}
      />
      {namesPartner && !isSeen && (
        <Banner
          text={t(event ? 'costs.eventNotShared' : 'costs.partnerCannotSee', {
            name: nameOf(partnerId),
          })}
          action={
            eventOf(ledger, link)
              ? undefined
              : { label: t('costs.addToHousehold'), onPress: toggleHousehold }
          }
        />
      )}
      <PeriodSplit
        {...editor.field('period')}
        label={t('costs.spread')}
        money={amount === undefined ? undefined : { amount, currency }}
        date={date}
      />
    </>
  );
};
