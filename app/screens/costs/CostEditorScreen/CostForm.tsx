import { type ReactNode, useRef, useState } from 'react';

import isEqual from 'fast-deep-equal';
import { useTranslation } from 'react-i18next';

import {
  amountFrom,
  amountText,
  Chip,
  FormScreen,
  Stack,
  TextField,
  useFeedback,
} from '@components';
import { KIND_ICONS } from '@components/eventKinds';
import { nameToday } from '@domain/costs/categories';
import {
  categoryOfNote,
  lastCurrencyOf,
  notesLike,
  rankCategories,
} from '@domain/costs/suggest';
import { type Day, monthOf } from '@domain/dates/days';
import type { Draft } from '@domain/entities';
import type { Cost } from '@domain/entities/cost';
import { isOuting } from '@domain/entities/event';
import { eventsUnderWay } from '@domain/events/list';
import { eventOf } from '@domain/ledger/links';
import { isShared } from '@domain/sharing/events';
import { householdOn } from '@domain/sharing/household';
import { useAccount } from '@hooks/useAccount';
import { useCategories } from '@hooks/useCategories';
import { useEditor } from '@hooks/useEditor';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

import { useGoalEffect } from '../../goals/useGoalEffect';
import type { Link } from '../../links/links';
import { CostRateField } from '../../rates/CostRateField/CostRateField';
import { useSaveWithRate } from '../../rates/CostRateField/useSaveWithRate';
import { ReceiptField } from '../../receipts/ReceiptField/ReceiptField';
import type { OnRead } from '../../receipts/ReceiptField/useReceipt';
import { AmountCard } from '../AmountCard/AmountCard';
import { CategoryField } from './CategoryField';
import { CostDetails } from './CostDetails';
import { DayChips } from './DayChips';
import { LockBanner } from './LockBanner';
import { draftOf, linkedEventOf, monthFrom, rateOf, valuesOf } from './values';

type CostFormProps = { cost?: Cost; draft?: Partial<Draft<'costs'>> };

export const CostForm = ({ cost, draft }: CostFormProps): ReactNode => {
  const { t } = useTranslation();
  const ledger = useLedger();
  const viewer = useViewer();
  const account = useAccount();
  const categories = useCategories();
  const { notify } = useFeedback();
  const goalEffectOf = useGoalEffect();
  const given = { ...cost, ...draft };
  const save = useSaveWithRate(cost);
  const [ranked] = useState(() =>
    rankCategories(ledger).filter(name => !categories.isHidden(name)),
  );
  const [initial] = useState(() =>
    valuesOf(ledger, viewer, given, ranked[0] ?? ''),
  );
  const editor = useEditor({
    entity: 'costs',
    existing: cost,
    initial,
    toDraft: entered => draftOf(entered, rateOf(ledger, viewer, entered)),
    save,
    shownAt: {
      splits: 'split',
      payerName: 'payer',
      periodStart: 'period',
      periodEnd: 'period',
      eventId: 'link',
      projectId: 'link',
    },
    onSaved: saved =>
      notify(
        goalEffectOf(saved) ??
          t('costs.saved', { category: categories.label(saved.category) }),
      ),
  });
  const { values, set } = editor;
  const [firstNote] = useState(values.note);
  // A guess never overrides what the user chose.
  const chosen = useRef({
    category:
      given.category !== undefined || values.category !== initial.category,
    currency:
      given.currency !== undefined || values.currency !== initial.currency,
  });
  const rate = rateOf(ledger, viewer, values);
  const linked = linkedEventOf(ledger, account, values);
  const offered = [
    ...new Set([
      ...[eventOf(ledger, initial.link), linked].flatMap(event => event ?? []),
      ...eventsUnderWay(ledger.events, values.date),
    ]),
  ].filter(isOuting);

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
      ...(!chosen.current.category && {
        category:
          guess === undefined || categories.isHidden(guess)
            ? initial.category
            : nameToday(ledger, guess),
      }),
    });
  };

  const handleLink = (link: Link): void =>
    set({
      link,
      ...(!chosen.current.currency &&
        !values.amount.trim() && {
          currency:
            lastCurrencyOf(ledger.costs, link.eventId) ?? viewer.currency,
        }),
    });

  // Unticking leads back to the link that the form opened with.
  const handleEvent = (id: string): void => {
    const first = initial.link.eventId === id ? null : initial.link.eventId;
    handleLink({ ...values.link, eventId: id === linked?.id ? first : id });
  };

  // A Household, and a period that is still as it was offered, follow the date.
  const handleDate = (date: Day): void =>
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

  const handleReceipt: OnRead = ({ amount, ...read }) => {
    chosen.current.category ||= read.category !== undefined;
    chosen.current.currency ||= read.currency !== undefined;
    if (read.date) {
      handleDate(read.date);
    }
    set({
      ...read,
      source: read.imagePath ? 'photo' : 'manual',
      ...(amount !== undefined && {
        amount: amountText(amount, read.currency ?? values.currency),
      }),
    });
  };

  // A photo moves up beside the amount, to check it against. The key keeps its state.
  const hasPhoto = values.imagePath !== null;
  const receipt = (
    <ReceiptField
      key="receipt"
      imagePath={values.imagePath}
      currency={values.currency}
      onRead={handleReceipt}
    />
  );

  return (
    <FormScreen title={t(cost ? 'costs.edit' : 'costs.new')} editor={editor}>
      {settled && <LockBanner lock="settled" event={settled} />}
      <AmountCard
        {...editor.field('amount')}
        label={t('costs.amount')}
        currency={values.currency}
        onCurrencyChange={handleCurrency}
        autoFocus={!cost}
        onSubmit={editor.submit}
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
      {offered.length > 0 && (
        <Stack row wrap>
          {offered.map(event => (
            <Chip
              key={event.id}
              role="checkbox"
              icon={event === linked ? 'checkmark' : KIND_ICONS[event.kind]}
              label={t('costs.partOfEvent', { title: event.title })}
              selected={event === linked}
              onPress={() => handleEvent(event.id)}
            />
          ))}
        </Stack>
      )}
      <CategoryField
        {...editor.field('category')}
        label={t('costs.category')}
        ranked={ranked}
        onChange={handleCategory}
      />
      <TextField
        {...editor.field('note')}
        label={t('costs.note')}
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
      {!hasPhoto && receipt}
    </FormScreen>
  );
};
