import { type ReactNode, useMemo } from 'react';
import { Keyboard } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Group, type IconName, Row } from '@components';
import { joined } from '@components/reportWords';
import { format } from '@config/format';
import type { EventKind } from '@domain/entities/event';
import { wordsOf } from '@domain/reports/search';
import {
  type NamedSubject,
  subjectsOf,
  type SubjectType,
  suggestSubjects,
} from '@domain/subjects/suggest';
import { useCategories } from '@hooks/useCategories';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

const ICONS: Record<SubjectType, IconName> = {
  subscriptions: 'repeat-outline',
  regular: 'receipt-outline',
  goal: 'flag-outline',
  trip: 'airplane-outline',
  category: 'wallet-outline',
  tag: 'pricetag-outline',
  kind: 'shapes-outline',
  project: 'folder-outline',
  detail: 'options-outline',
  shop: 'storefront-outline',
  place: 'location-outline',
  value: 'options-outline',
};

/** The pages that some typed words may mean, and the page of the words themselves. */
export const Suggestions = ({ text }: { text: string }): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ledger = useLedger();
  const viewer = useViewer();
  const categories = useCategories();
  const subjects = useMemo(
    () =>
      subjectsOf(ledger, viewer, {
        subscriptions: t('subject.subscriptions'),
        regular: t('subject.regular'),
        category: categories.label,
        kind: kind => t(`insights.kinds.${kind as EventKind}`),
      }),
    [ledger, viewer, categories, t],
  );
  const open = (title: string, subject: NamedSubject['subject']): void => {
    Keyboard.dismiss();
    if ('goalId' in subject) {
      navigation.navigate('Goal', { id: subject.goalId });
    } else if ('tripId' in subject) {
      navigation.navigate('EventDetail', { id: subject.tripId });
    } else {
      navigation.navigate('Subject', { title, subject });
    }
  };
  const found = suggestSubjects(subjects, text);
  const words = t('subject.quoted', { text: text.trim() });
  const search = wordsOf(text).length > 0 && (
    <Row
      flat
      chevron
      icon="search-outline"
      title={words}
      subtitle={t('subject.types.search')}
      onPress={() => open(words, { text, shownAs: categories.shownAs })}
    />
  );
  // "Taxi" and "Taxi home" are each only a part of what was asked for.
  const searchLeads =
    found.length > 1 && found.every(({ type }) => type === 'shop');

  return (
    <Group>
      {searchLeads && search}
      {found.map(({ type, name, subject }, index) => (
        <Row
          key={index}
          flat
          chevron
          icon={ICONS[type]}
          title={name}
          subtitle={joined(
            t(`subject.types.${type}`),
            'day' in subject && format.date(subject.day),
          )}
          onPress={() => open(name, subject)}
        />
      ))}
      {!searchLeads && search}
    </Group>
  );
};
