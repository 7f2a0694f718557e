import { type ReactNode, useMemo } from 'react';

import { useTranslation } from 'react-i18next';

import { Row, totalValue } from '@components';
import { alphabetically } from '@domain/alphabet';
import { projectOf } from '@domain/ledger/links';
import { allRecords } from '@domain/ledger/table';
import { totalsBy } from '@domain/reports/spending';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';
import type { ScreenProps } from '@routes/types';

import { RecordList } from '../RecordList';

export const ProjectsScreen = ({
  navigation,
}: ScreenProps<'Projects'>): ReactNode => {
  const { t } = useTranslation();
  const ledger = useLedger();
  const viewer = useViewer();

  const items = useMemo(() => {
    const totals = totalsBy(
      ledger,
      viewer,
      { basis: 'total', onDate: true },
      ({ cost }) => projectOf(ledger, cost)?.id,
    );
    return [...allRecords(ledger.projects)]
      .sort(
        (a, b) =>
          Number(a.archived) - Number(b.archived) ||
          alphabetically(a.name, b.name),
      )
      .map(project => ({ project, total: totals.get(project.id) }));
  }, [ledger, viewer]);

  return (
    <RecordList
      strings="projects"
      icon="folder-outline"
      editor="ProjectEditor"
      items={items}
      keyOf={({ project }) => project.id}
      renderItem={({ project, total }) => (
        <Row
          icon={project.archived ? 'archive-outline' : 'folder-outline'}
          iconColor={project.color}
          title={project.name}
          subtitle={project.archived ? t('projects.archived') : undefined}
          {...totalValue(total)}
          onPress={() =>
            navigation.navigate('ProjectDetail', { id: project.id })
          }
        />
      )}
    />
  );
};
