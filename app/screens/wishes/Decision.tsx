import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Button, Stack, useFeedback } from '@components';
import type { Wish } from '@domain/entities/wish';
import { awaitsDecisionBy, moveWish } from '@domain/sharing/wishes';
import { usePartnerNotices } from '@hooks/usePartnerNotices';
import { useRecordActions } from '@hooks/useRecordActions';
import { useViewer } from '@hooks/useViewer';

type DecisionProps = { wish: Wish };

/** Approve and Reject, for the partner of a proposed wish. */
export const Decision = ({ wish }: DecisionProps): ReactNode => {
  const { t } = useTranslation();
  const { userId } = useViewer();
  const { save } = useRecordActions();
  const { dismiss } = usePartnerNotices();
  const { notify } = useFeedback();

  const handleMove = async (phase: 'approved' | 'idea'): Promise<void> => {
    if (await save('wishes', moveWish(userId, wish, phase))) {
      dismiss(({ id }) => id === wish.id);
      notify(t('wishes.moved', { phase: t(`wishes.phases.${phase}`) }));
    }
  };

  return (
    awaitsDecisionBy(userId, wish) && (
      <Stack row wrap>
        <Button
          kind="accent"
          icon="checkmark"
          label={t('wishes.approve')}
          onPress={() => handleMove('approved')}
        />
        <Button label={t('wishes.reject')} onPress={() => handleMove('idea')} />
      </Stack>
    )
  );
};
