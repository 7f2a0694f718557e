import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Stack } from '@components';
import { joined } from '@components/reportWords';
import { findRecord } from '@domain/ledger/table';
import type { TimelineFilter } from '@domain/timeline/filter';
import { useCategories } from '@hooks/useCategories';
import { useLedger } from '@hooks/useLedger';

/** Opens the page of what the timeline is narrowed to. */
export const SubjectLink = ({
  filter: { range, types = [], ...subject },
}: {
  filter: TimelineFilter;
}): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { projects } = useLedger();
  const categories = useCategories();
  const { text, category, tag, projectId } = subject;
  const sides = (['costs', 'events'] as const).filter(side =>
    types.includes(side),
  );
  const title = joined(
    text?.trim() && t('subject.quoted', { text: text.trim() }),
    category && categories.label(category),
    tag,
    projectId && findRecord(projects, projectId)?.name,
  );

  return (
    <Stack row>
      <Button
        icon="stats-chart-outline"
        label={t('subject.open')}
        onPress={() =>
          navigation.navigate('Subject', {
            title: title || t('subject.open'),
            subject:
              sides.length === 1 ? { ...subject, of: sides[0] } : subject,
            span: range && { unit: 'days', range },
          })
        }
      />
    </Stack>
  );
};
