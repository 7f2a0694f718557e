import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Button, Card, Section, Stack, Text, useFeedback } from '@components';
import { type LeftCopy, useLeftCopies } from '@hooks/useLeftCopies';
import { logError } from '@libs/log';
import { shareFile } from '@libs/shareFile';

/** The records that an ended session has left on this device, to export or remove. */
export const LeftCopies = (): ReactNode => {
  const { t } = useTranslation();
  const { copies, fileOf, remove } = useLeftCopies();
  const { confirm, notify } = useFeedback();

  const handleExport = (copy: LeftCopy): Promise<void> =>
    fileOf(copy)
      .then(shareFile)
      .catch(error => {
        logError('The export failed', error);
        notify(t('dataExport.failed'));
      });

  const handleRemove = async (copy: LeftCopy): Promise<void> => {
    const isSure = await confirm({
      title: t('dataExport.left.removeTitle'),
      message: t('dataExport.left.removeHint'),
      confirmLabel: t('dataExport.left.remove'),
      danger: true,
    });
    if (isSure) {
      await remove(copy).catch(error => {
        logError('The records could not be removed', error);
        notify(t('common.storageFailed'));
      });
    }
  };

  return (
    copies.length > 0 && (
      <Section title={t('dataExport.left.title')}>
        {copies.map(copy => (
          <Card key={copy.server + copy.userId}>
            <Text variant="strong">{copy.email}</Text>
            <Text tone="muted">
              {t(`dataExport.left.${copy.isLocked ? 'lockedHint' : 'hint'}`)}
            </Text>
            <Stack row wrap>
              {!copy.isLocked && (
                <Button
                  icon="download-outline"
                  label={t('dataExport.export')}
                  accessibilityLabel={t('dataExport.left.exportNamed', {
                    email: copy.email,
                  })}
                  onPress={() => handleExport(copy)}
                />
              )}
              <Button
                kind="danger"
                label={t('dataExport.left.remove')}
                accessibilityLabel={t('dataExport.left.removeNamed', {
                  email: copy.email,
                })}
                onPress={() => handleRemove(copy)}
              />
            </Stack>
          </Card>
        ))}
      </Section>
    )
  );
};
