import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@components';

/** Asks before a screen with unsaved edits is left, by any way back. */
export const useLeaveGuard = (isEdited: boolean): void => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useFeedback();

  usePreventRemove(isEdited, async ({ data }) => {
    const isLeaving = await confirm({
      title: t('common.leaveTitle'),
      message: t('common.leaveHint'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      danger: true,
    });
    if (isLeaving) {
      navigation.dispatch(data.action);
    }
  });
};
