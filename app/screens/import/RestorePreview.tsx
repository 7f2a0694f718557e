import { type ReactNode, useCallback, useState } from 'react';

import { useTranslation } from 'react-i18next';

import {
  Banner,
  Card,
  Figure,
  Group,
  Row,
  Screen,
  Section,
  Stack,
  Text,
} from '@components';
import { format } from '@config/format';
import type { Entity } from '@domain/entities';
import { groupBy } from '@domain/group';
import { type Restore, restoreOf } from '@domain/restore/restore';
import { useAccount } from '@hooks/useAccount';
import { itemsOf } from '@hooks/useImports';
import { useLedger } from '@hooks/useLedger';
import { refusalText } from '@hooks/useRecordActions';
import { useWork } from '@hooks/useWork';

import { CloseButton } from './CloseButton';
import { PreviewFooter } from './FlowFooter';
import type { ImportFlow } from './useImportFlow';
import { counted, exportRefusalText } from './words';

const REASONS = ['held', 'partners', 'settled', 'photos'] as const;

const UNREADABLE_SHOWN = 20;

const Contents = ({ records, leftOut, unreadable }: Restore): ReactNode => {
  const { t } = useTranslation();
  const names: Record<Entity, string> = t('dataExport.entities', {
    returnObjects: true,
  });
  const byEntity: ReadonlyMap<string, readonly unknown[]> = groupBy(
    records,
    ({ entity }) => entity,
  );
  const reasons = REASONS.filter(reason => leftOut[reason] > 0);

  return (
    <>
      <Card tone="feature">
        <Stack gap={4} role="status">
          <Figure>{t('dataImport.records', counted(records.length))}</Figure>
          <Text>
            {t(`dataExport.restore.${records.length > 0 ? 'own' : 'nothing'}`)}
          </Text>
        </Stack>
      </Card>
      {reasons.length > 0 && (
        <Section title={t('dataExport.restore.leftOut')}>
          {reasons.map(reason => (
            <Row
              key={reason}
              title={t(`dataExport.restore.${reason}`)}
              subtitle={t(`dataExport.restore.${reason}Hint`)}
              value={format.number(leftOut[reason])}
            />
          ))}
        </Section>
      )}
      {unreadable.length > 0 && (
        <Section
          title={t(
            'dataExport.restore.unreadable',
            counted(unreadable.length),
          )}>
          {unreadable
            .slice(0, UNREADABLE_SHOWN)
            .map(({ file, entity, row, problem }, index) => (
              <Row
                key={index}
                title={t('dataExport.restore.row', {
                  file,
                  entity: names[entity],
                  row,
                })}
                subtitle={`${problem.field}: ${refusalText({ ok: false, problems: [problem] })}`}
              />
            ))}
        </Section>
      )}
      {records.length > 0 && (
        <Section title={t('dataExport.restore.added')}>
          <Group>
            {Object.entries(names)
              .filter(([entity]) => byEntity.has(entity))
              .map(([entity, name]) => (
                <Row
                  key={entity}
                  flat
                  title={name}
                  value={format.number(byEntity.get(entity)?.length ?? 0)}
                />
              ))}
          </Group>
        </Section>
      )}
    </>
  );
};

/** What this app's own export would add, and what it leaves out. */
export const RestorePreview = ({ flow }: { flow: ImportFlow }): ReactNode => {
  const { t } = useTranslation();
  // As they were when the files were chosen, so that a sync does not start the reading over.
  const [{ ledger, user }] = useState({
    ledger: useLedger(),
    user: useAccount(),
  });
  const { result, progress } = useWork(
    useCallback(
      () => restoreOf(flow.files, ledger, user),
      [flow.files, ledger, user],
    ),
  );
  const restore = result !== undefined && 'records' in result && result;
  const action = restore &&
    restore.records.length > 0 && {
      label: t('dataExport.restore.import', counted(restore.records.length)),
      onPress: () => flow.store(itemsOf(restore)),
    };

  return (
    <Screen
      title={t('dataImport.title')}
      actions={<CloseButton flow={flow} />}
      footer={
        <PreviewFooter flow={flow} progress={progress} action={action} />
      }>
      {result && 'refusal' in result && (
        <Banner isError text={exportRefusalText(result)} />
      )}
      {restore && <Contents {...restore} />}
    </Screen>
  );
};
