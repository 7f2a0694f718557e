import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Card, Stack, Text } from '@components';
import { useEarlierCopy } from '@hooks/useLeftCopies';

/** For a user who had to make their account again, such as after a server was restored. */
export const EarlierCopyOffer = (): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const copy = useEarlierCopy();
  return (
    copy && (
      <Card>
        <Text>{t('dataExport.left.offer')}</Text>
        <Stack row wrap>
          <Button
            kind="accent"
            label={t('dataExport.left.bringIn')}
            onPress={() => navigation.navigate('Import', { earlierCopy: true })}
          />
          <Button
            kind="plain"
            label={t('dataExport.left.notNow')}
            onPress={copy.dismiss}
          />
        </Stack>
      </Card>
    )
  );
};
