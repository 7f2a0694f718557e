import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Button, Card, Gone, IconButton, Stack, Text } from '@components';
import { findRecord } from '@domain/ledger/table';
import { projectTotal } from '@domain/reports/spending';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';
import type { ScreenProps } from '@routes/types';

import { RateOffer } from '../rates/RateOffer';
import { ContentsScreen } from './ContentsScreen/ContentsScreen';
import { TotalFigure } from './TotalFigure';

export const ProjectDetailScreen = ({
  navigation,
  route,
}: ScreenProps<'ProjectDetail'>): ReactNode => {
  const { t } = useTranslation();
  const ledger = useLedger();
  const viewer = useViewer();
  const project = findRecord(ledger.projects, route.params.id);
  if (!project) {
    return <Gone />;
  }
  const { id } = project;
  const linked = { draft: { projectId: id } };

  return (
    <ContentsScreen
      target={{ type: 'project', id }}
      title={project.name}
      actions={
        <IconButton
          icon="create-outline"
          label={t('projects.edit')}
          onPress={() => navigation.navigate('ProjectEditor', { id })}
        />
      }>
      <Card tone="feature">
        {project.archived && (
          <Text variant="label">{t('projects.archived')}</Text>
        )}
        <TotalFigure
          totalBy={basis => projectTotal(ledger, viewer, id, { basis })}
        />
        <Stack row>
          <Button
            icon="stats-chart-outline"
            label={t('subject.open')}
            onPress={() =>
              navigation.navigate('Subject', {
                title: project.name,
                subject: { projectId: id },
              })
            }
          />
        </Stack>
      </Card>
      <RateOffer total={projectTotal(ledger, viewer, id, { basis: 'total' })} />
      <Stack row wrap>
        <Button
          kind="accent"
          icon="add"
          label={t('costs.add')}
          onPress={() => navigation.navigate('CostEditor', linked)}
        />
        <Button
          icon="add"
          label={t('events.add')}
          onPress={() => navigation.navigate('EventEditor', linked)}
        />
        <Button
          icon="add"
          label={t('tasks.add')}
          onPress={() => navigation.navigate('TaskEditor', linked)}
        />
      </Stack>
    </ContentsScreen>
  );
};
