import { type ReactNode, useState } from 'react';

import i18next from 'i18next';
import { useTranslation } from 'react-i18next';

import { Button, Row, Section, Stack, useFeedback } from '@components';
import { format } from '@config/format';
import { localDay } from '@domain/dates/days';
import type { Entity } from '@domain/entities';
import { idsIn, type ImportEntry } from '@domain/import/history';
import { useImports } from '@hooks/useImports';

import { counted } from '../words';
import { styles } from './styles';

/** `120 costs`, or `3,400 records` for an import of other things too. */
export const addedText = (entry: ImportEntry): string => {
  const entities = Object.keys(entry.ids) as Entity[];
  const isCosts =
    entities.filter(entity => entity !== 'categories').join() === 'costs';
  const ids = isCosts
    ? idsIn(entry, 'costs')
    : entities.flatMap(entity => idsIn(entry, entity));
  return i18next.t(
    isCosts ? 'dataImport.costs' : 'dataImport.records',
    counted(ids.length),
  );
};

/** This device's imports, each with its Undo. */
export const History = (): ReactNode => {
  const { t } = useTranslation();
  const { history, undoImport } = useImports();
  const { confirm, notify } = useFeedback();
  const [isUndoing, setIsUndoing] = useState(false);

  const handleUndo = async (entry: ImportEntry): Promise<void> => {
    const isSure = await confirm({
      title: t('dataImport.undo.title'),
      message: t('dataImport.undo.message', { added: addedText(entry) }),
      confirmLabel: t('dataImport.undo.confirm'),
      danger: true,
    });
    if (!isSure) {
      return;
    }
    setIsUndoing(true);
    const locked = await undoImport(entry.id);
    setIsUndoing(false);
    if (locked === null) {
      notify(t('common.storageFailed'));
    } else {
      notify(
        locked > 0
          ? t('dataImport.undo.locked', counted(locked))
          : t('dataImport.undo.done'),
      );
    }
  };

  return (
    history.length > 0 && (
      <Section title={t('dataImport.history')}>
        {history.map(entry => (
          <Row
            key={entry.id}
            title={entry.name}
            subtitle={`${addedText(entry)} · ${format.date(localDay(Date.parse(entry.at)))}`}
            trailing={
              <Stack style={styles.undo}>
                <Button
                  kind="plain"
                  label={t('common.undo')}
                  accessibilityLabel={`${t('common.undo')}: ${entry.name}`}
                  disabled={isUndoing}
                  onPress={() => handleUndo(entry)}
                />
              </Stack>
            }
          />
        ))}
      </Section>
    )
  );
};
