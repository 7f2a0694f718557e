import { type ReactNode, useRef, useState } from 'react';

import isEqual from 'fast-deep-equal';
import { useTranslation } from 'react-i18next';

import { amountFrom, FormScreen, TextField } from '@components';
import { nameToday } from '@domain/costs/categories';
import type { Rhythm } from '@domain/costs/rhythms';
import {
  categoryOfNote,
  lastCurrencyOf,
  notesLike,
  offeredCategories,
} from '@domain/costs/suggest';
import { type Day, monthOf } from '@domain/dates/days';
import type { Draft } from '@domain/entities';
import type { Cost } from '@domain/entities/cost';
import type { Split } from '@domain/entities/split';
import { tripOn } from '@domain/events/list';
import { eventOf } from '@domain/ledger/links';
import { isShared } from '@domain/sharing/events';
import { householdOn } from '@domain/sharing/household';
import { useAccount } from '@hooks/useAccount';
import { useCategories } from '@hooks/useCategories';
import { type Editor, useEditor } from '@hooks/useEditor';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

import type { Link } from '../../links/links';
import { CostRateField } from '../../rates/CostRateField/CostRateField';
import { ReceiptField } from '../../receipts/ReceiptField/ReceiptField';
import { AmountCard } from '../AmountCard/AmountCard';
import { CategoryField } from './CategoryField';
import { CostDetails } from './CostDetails';
import { DayChips } from './DayChips';
import { EventChips } from './EventChips';
import { LockBanner } from './LockedCost';
import { RepeatOrRefund } from './RepeatOrRefund';
import { rescaledSplit } from './shareRows';
import { useReceiptFill } from './useReceiptFill';
import { useSaveCost } from './useSaveCost';
import { useSubmitCost } from './useSubmitCost';
import {
  type CostValues,
  draftOf,
  linkedEventOf,
  monthFrom,
  rateOf,
  valuesOf,
} from './values';

type CostFormProps = {
  cost?: Cost;
  draft?: Partial<Draft<'costs'>>;
  rhythm?: Rhythm;
};

export const CostForm = ({ cost, draft, rhythm }: CostFormProps): ReactNode => {
  const { t } = useTranslation();
  const ledger = useLedger();
  const viewer = useViewer();
  const account = useAccount();
  const categories = useCategories();
  const given = { ...cost, ...draft };
  const save = useSaveCost(cost);
  // A new cost that names no link is part of the trip that its day falls in.
  const followsTrip = given.eventId === undefined && !given.projectId;
  const tripIdOn = (day: Day): string | null =>
    tripOn(ledger.events, day)?.id ?? null;
  const [ranked] = useState(() => offeredCategories(ledger));
  const [initial] = useState(() => {
    const eventId = followsTrip
      ? tripIdOn(given.date ?? viewer.today)
      : given.eventId;
    return {
      ...valuesOf(ledger, viewer, { ...given, eventId }, ranked[0] ?? ''),
      rhythm: rhythm ?? null,
    };
  });
  const { begin, onSaved } = useSubmitCost(initial.date);
  const editor: Editor<CostValues> = useEditor({
    entity: 'costs',
    existing: cost,
    initial,
    toDraft: entered => draftOf(entered, rateOf(ledger, viewer, entered)),
    save: entered => save(entered, editor.values.rhythm),
    shownAt: {
      splits: 'split',
      payerName: 'payer',
      periodStart: 'period',
      periodEnd: 'period',
      eventId: 'link',
      projectId: 'link',
    },
    onSaved,
  });
  const { values, set } = editor;
  const [firstNote] = useState(values.note);
  // A guess never overrides what the user chose.
  const chosen = useRef({
    category:
      given.category !== undefined || values.category !== initial.category,
    currency:
      given.currency !== undefined || values.currency !== initial.currency,
    link: !followsTrip || !isEqual(values.link, initial.link),
  });
  const rate = rateOf(ledger, viewer, values);
  const linked = linkedEventOf(ledger, account, values);
  const settled = [linked, cost && eventOf(ledger, cost)].find(
    event => event?.settled,
  );

  const handleCategory = (category: string): void => {
    chosen.current.category = true;
    set({ category });
  };

  // The amount is set too, since what was wrong with it may be right in this currency.
  const handleCurrency = (currency: string): void => {
    chosen.current.currency = true;
    set({ currency, amount: values.amount });
  };

  const handleNote = (note: string): void => {
    const guess = categoryOfNote(ledger.costs, note);
    set({
      note,
      ...(!chosen.current.category &&
        !receiptForm.isFilled('category') && {
          category:
            guess === undefined || categories.isHidden(guess)
              ? initial.category
              : nameToday(ledger, guess),
        }),
    });
  };

  const setLink = (link: Link): void =>
    set({
      link,
      ...(!chosen.current.currency &&
        !values.amount.trim() && {
          currency:
            lastCurrencyOf(ledger.costs, link.eventId) ?? viewer.currency,
        }),
    });

  const handleLink = (link: Link): void => {
    chosen.current.link = true;
    setLink(link);
  };

  // A partial refund is shared as its cost was.
  const handleAmount = (amount: string): void => {
    const { value } = amountFrom(amount, values.currency);
    const isExact = [initial, values].every(
      ({ split }) => split.mode === 'exact',
    );
    set({
      amount,
      ...(draft?.refund &&
        isExact &&
        value && {
          split: rescaledSplit(draft.splits as Split[], value, values.currency),
        }),
    });
  };

  const submit = async (then: 'close' | 'addAnother'): Promise<void> => {
    if (await begin(values.date, then)) {
      await editor.submit();
    }
  };

  // A trip, a Household and a period that is still as it was offered, follow the date.
  const handleDate = (date: Day): void => {
    if (!chosen.current.link) {
      setLink({ ...values.link, eventId: tripIdOn(date) });
    }
    set({
      date,
      ...(linked?.household &&
        isShared(linked) &&
        monthOf(date) !== monthOf(values.date) && {
          link: {
            ...values.link,
            eventId: householdOn(ledger, account, date)?.id ?? null,
          },
        }),
      ...(!initial.period &&
        isEqual(values.period, monthFrom(values.date)) && {
          period: monthFrom(date),
        }),
    });
  };

  const receiptForm = useReceiptFill({
    editor,
    onDate: handleDate,
    guessed: () => ({
      currency: !chosen.current.currency,
      category:
        !chosen.current.category && values.category === initial.category,
      date: given.date === undefined && values.date === initial.date,
    }),
  });

  // A photo moves up beside the amount, to check it against. The key keeps its state.
  const hasPhoto = values.imagePath !== null;
  const receipt = <ReceiptField key="receipt" form={receiptForm} />;

  return (
    <FormScreen
      title={t(
        rhythm && values.rhythm
          ? 'repeating.one'
          : `costs.${cost ? 'edit' : 'new'}${values.refund ? 'Refund' : ''}`,
      )}
      editor={{ ...editor, submit: () => submit('close') }}
      otherSave={
        cost
          ? undefined
          : {
              label: t('costs.addAnother'),
              onPress: () => submit('addAnother'),
            }
      }>
      {settled && <LockBanner lock="settled" event={settled} />}
      <AmountCard
        {...editor.field('amount')}
        label={t('costs.amount')}
        currency={values.currency}
        onCurrencyChange={handleCurrency}
        autoFocus={!cost}
        onChange={handleAmount}
        onSubmit={() => submit('close')}
      />
      {rate && (
        <CostRateField
          {...editor.field('typedRate')}
          rate={rate}
          paid={{
            amount: amountFrom(values.amount, values.currency).value ?? 0,
            currency: values.currency,
          }}
        />
      )}
      {hasPhoto && receipt}
      <EventChips
        date={values.date}
        firstId={initial.link.eventId}
        linked={linked}
        onChange={eventId => handleLink({ ...values.link, eventId })}
      />
      <CategoryField
        {...editor.field('category')}
        label={t('costs.category')}
        ranked={ranked}
        onChange={handleCategory}
      />
      <TextField
        {...editor.field('note')}
        label={t('common.note')}
        placeholder={t('costs.notePlaceholder')}
        multiline={firstNote.includes('\n') || firstNote.length > 60}
        suggestions={
          values.note === firstNote
            ? []
            : notesLike(ledger.costs, values.note, 5)
        }
        onChange={handleNote}
      />
      <DayChips
        {...editor.field('date')}
        label={t('costs.date')}
        onChange={handleDate}
      />
      <CostDetails editor={editor} onLink={handleLink} />
      <RepeatOrRefund editor={editor} />
      {!hasPhoto && receipt}
    </FormScreen>
  );
};
