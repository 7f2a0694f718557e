import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Button, Card, Icon, Stack, Text } from '@components';
import { useInstall } from '@libs/install';

/** In a browser: how to install the app, or that a new version waits. */
export const InstallCard = (): ReactNode => {
  const { t } = useTranslation();
  const install = useInstall();
  if (!install) {
    return null;
  }
  const isUpdate = install.step === 'update';

  return (
    <Card>
      <Stack row>
        <Icon name={isUpdate ? 'refresh-outline' : 'phone-portrait-outline'} />
        <Text variant="strong" role="heading">
          {t(isUpdate ? 'install.updateTitle' : 'install.title')}
        </Text>
      </Stack>
      <Text tone="muted">{t(`install.steps.${install.step}`)}</Text>
      {install.take && (
        <Button
          kind="accent"
          label={t(isUpdate ? 'common.restart' : 'install.action')}
          onPress={install.take}
        />
      )}
    </Card>
  );
};
