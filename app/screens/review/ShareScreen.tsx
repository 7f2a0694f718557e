import { type ReactNode, useRef, useState } from 'react';
import type { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { Button, Screen, SwitchField, useFeedback } from '@components';
import { reviewKey } from '@domain/review/periods';
import { logError } from '@libs/log';
import { shareCard } from '@libs/shareCard';
import type { ScreenProps } from '@routes/types';

import { ShareCard } from './ShareCard/ShareCard';
import { useReview } from './useReview';

export const ShareScreen = ({
  route,
}: ScreenProps<'ShareReview'>): ReactNode => {
  const { t } = useTranslation();
  const { notify } = useFeedback();
  const review = useReview(route.params.period);
  const card = useRef<View>(null);
  const [withAmounts, setWithAmounts] = useState(false);
  const [isBusy, setIsBusy] = useState(false);

  const handleShare = async (): Promise<void> => {
    setIsBusy(true);
    await shareCard(
      card.current as View,
      `review-${reviewKey(review.period)}`,
    ).catch(error => {
      logError('Sharing failed', error);
      notify(t('review.share.failed'));
    });
    setIsBusy(false);
  };

  return (
    <Screen
      title={t('review.share.title')}
      footer={
        <Button
          kind="main"
          icon="share-outline"
          label={t('review.share.send')}
          busy={isBusy}
          onPress={handleShare}
        />
      }>
      <SwitchField
        label={t('review.share.amounts')}
        hint={t('review.share.amountsHint')}
        value={withAmounts}
        onChange={setWithAmounts}
      />
      <ShareCard ref={card} review={review} withAmounts={withAmounts} />
    </Screen>
  );
};
