import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Button, Card, Row, Stack, Text } from '@components';
import { useCategories } from '@hooks/useCategories';
import type { Rejection } from '@hooks/useSyncState';

import { describeEdit, reasonOf } from '../describeEdit';

type RejectedEditProps = {
  rejection: Rejection;
  /** Left out when there is nothing to reopen. */
  onReopen?: () => void;
  onDiscard: () => void;
};

export const RejectedEdit = ({
  rejection,
  onReopen,
  onDiscard,
}: RejectedEditProps): ReactNode => {
  const { t } = useTranslation();
  const description = describeEdit(rejection, useCategories());
  const name = description.title;

  return (
    <Card>
      <Row flat {...description} />
      <Text variant="label" tone="danger">
        {reasonOf(rejection)}
      </Text>
      <Stack row wrap justify="flex-end">
        <Button
          kind="plain"
          label={t('common.discard')}
          accessibilityLabel={t('account.sync.discardNamed', { name })}
          onPress={onDiscard}
        />
        {onReopen && (
          <Button
            kind="accent"
            label={t('account.sync.reopen')}
            accessibilityLabel={t('account.sync.reopenNamed', { name })}
            onPress={onReopen}
          />
        )}
      </Stack>
    </Card>
  );
};
