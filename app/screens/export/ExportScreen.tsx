import { type ReactNode, useMemo, useState } from 'react';

import { useTranslation } from 'react-i18next';

import {
  Card,
  DateField,
  Figure,
  Screen,
  SelectField,
  Stack,
  Text,
} from '@components';
import { format } from '@config/format';
import type { Entity } from '@domain/entities';
import {
  type ExportRange,
  fileNameOf,
  hasDates,
  recordsToExport,
  toCsv,
} from '@domain/export/csv';
import { useLedger } from '@hooks/useLedger';
import { useIsDownloaded } from '@hooks/useSyncState';

import { ExportButton } from './ExportButton';

export const ExportScreen = (): ReactNode => {
  const { t } = useTranslation();
  const ledger = useLedger();
  const [entity, setEntity] = useState<Entity>('costs');
  const [range, setRange] = useState<ExportRange>({ from: null, to: null });
  const isDownloaded = useIsDownloaded();
  const count = useMemo(
    () => recordsToExport(ledger, entity, range).length,
    [ledger, entity, range],
  );
  const names: Record<Entity, string> = t('dataExport.entities', {
    returnObjects: true,
  });
  const name = fileNameOf(entity, range);
  const isBounded = hasDates(entity) && Boolean(range.from || range.to);
  const isBackwards =
    isBounded && Boolean(range.from && range.to && range.to < range.from);
  const emptyHint = isBounded ? 'noneInRange' : 'none';

  return (
    <Screen
      title={t('dataExport.title')}
      footer={
        <ExportButton
          label={t('dataExport.export')}
          disabled={isBackwards}
          fileOf={() => ({
            name,
            type: 'text/csv',
            text: toCsv(ledger, entity, range),
          })}
        />
      }>
      <Card tone="feature">
        <Stack gap={4} role="status">
          <Figure>
            {t('dataExport.rows', { count, number: format.number(count) })}
          </Figure>
          <Text>
            {count > 0 || !isDownloaded ? name : t(`dataExport.${emptyHint}`)}
          </Text>
        </Stack>
      </Card>
      <SelectField
        label={t('dataExport.entity')}
        options={Object.entries(names).map(([value, label]) => ({
          value: value as Entity,
          label,
        }))}
        value={entity}
        onChange={setEntity}
      />
      {hasDates(entity) ? (
        (['from', 'to'] as const).map(end => (
          <DateField
            key={end}
            label={t(`dataExport.${end}`)}
            placeholder={t(`dataExport.open.${end}`)}
            value={range[end]}
            error={
              end === 'to' && isBackwards
                ? t('problems.endBeforeStart')
                : undefined
            }
            onChange={day => setRange({ ...range, [end]: day })}
            onClear={() => setRange({ ...range, [end]: null })}
          />
        ))
      ) : (
        <Text tone="muted">{t('dataExport.undated')}</Text>
      )}
    </Screen>
  );
};
