import { type ReactNode, useState } from 'react';

import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { amountFrom, Banner, Button, ChipsField, Stack } from '@components';
import { eventOf } from '@domain/ledger/links';
import type { Editor } from '@hooks/useEditor';
import { useLedger } from '@hooks/useLedger';
import { usePeople } from '@hooks/usePeople';

import { LinkField } from '../../links/LinkField';
import type { Link } from '../../links/links';
import { PercentSplit } from './PercentSplit';
import { PeriodSplit } from './PeriodSplit';
import type { CostValues } from './values';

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
  const { me, partnerId, nameOf } = usePeople();
  const { payerId, link, percents, period, currency, date } = editor.values;
  // A refused cost may reopen with another payer or link, which must be seen.
  const isReopened = 'isUnsaved' in (useRoute().params ?? {});
  const [isUnfolded, setIsUnfolded] = useState(
    isReopened ||
      payerId !== me ||
      link.projectId !== null ||
      percents.length > 0 ||
      period !== null,
  );

  if (!isUnfolded) {
    return (
      <Stack row>
        <Button
          kind="plain"
          icon="chevron-down"
          label={t('costs.details')}
          onPress={() => setIsUnfolded(true)}
        />
      </Stack>
    );
  }

  const amount = amountFrom(editor.values.amount, currency).value;
  const money = amount === undefined ? undefined : { amount, currency };
  const isShared = Boolean(eventOf(ledger, link)?.sharedWith.length);
  const namesPartner =
    partnerId !== null &&
    [payerId, ...percents.map(row => row.userId)].includes(partnerId);

  return (
    <>
      <ChipsField
        {...editor.field('payerId')}
        label={t('costs.payer')}
        options={[...new Set([me, partnerId ?? me, payerId])].map(id => ({
          value: id,
          label: nameOf(id),
        }))}
      />
      <LinkField {...editor.field('link')} unsettledOnly onChange={onLink} />
      <PercentSplit
        {...editor.field('percents')}
        label={t('costs.splitByPercent')}
        hint={
          isShared && percents.length === 0
            ? t('costs.sharedEqually')
            : undefined
        }
        money={money}
      />
      {namesPartner && !isShared && (
        <Banner
          text={t('costs.partnerCannotSee', { name: nameOf(partnerId) })}
        />
      )}
      <PeriodSplit
        {...editor.field('period')}
        label={t('costs.spread')}
        money={money}
        date={date}
      />
    </>
  );
};
