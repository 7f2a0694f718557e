import { type ReactNode, useMemo } from 'react';
import { Keyboard } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Group, type IconName, Row } from '@components';
import type { EventKind } from '@domain/entities/event';
import { wordsOf } from '@domain/reports/search';
import type { Subject } from '@domain/subjects/subject';
import {
  subjectsOf,
  type SubjectType,
  suggestSubjects,
} from '@domain/subjects/suggest';
import { useCategories } from '@hooks/useCategories';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

const ICONS: Record<SubjectType, IconName> = {
  regular: 'repeat-outline',
  category: 'wallet-outline',
  tag: 'pricetag-outline',
  kind: 'shapes-outline',
  project: 'folder-outline',
  detail: 'options-outline',
  shop: 'storefront-outline',
  place: 'location-outline',
  value: 'options-outline',
};

/** The pages that some typed words may mean, and last the page of the words themselves. */
export const Suggestions = ({ text }: { text: string }): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ledger = useLedger();
  const viewer = useViewer();
  const categories = useCategories();
  const subjects = useMemo(
    () =>
      subjectsOf(ledger, viewer, {
        regular: t('subject.regular'),
        category: categories.label,
        kind: kind => t(`insights.kinds.${kind as EventKind}`),
      }),
    [ledger, viewer, categories, t],
  );
  const open = (title: string, subject: Subject): void => {
    Keyboard.dismiss();
    navigation.navigate('Subject', { title, subject });
  };
  const words = t('subject.quoted', { text: text.trim() });

  return (
    <Group>
      {suggestSubjects(subjects, text).map(({ type, name, subject }, index) => (
        <Row
          key={index}
          flat
          chevron
          icon={ICONS[type]}
          title={name}
          subtitle={t(`subject.types.${type}`)}
          onPress={() => open(name, subject)}
        />
      ))}
      {wordsOf(text).length > 0 && (
        <Row
          flat
          chevron
          icon="search-outline"
          title={words}
          subtitle={t('subject.types.search')}
          onPress={() => open(words, { text, shownAs: categories.shownAs })}
        />
      )}
    </Group>
  );
};
