import { useTranslation } from 'react-i18next';

import { useFeedback } from '@components';
import { useOpenOnPress } from '@hooks/useOpenOnPress';
import { useWishNews } from '@hooks/useWishNews';

/** Tells of the partner's wishes and approvals inside the app too, and opens the wish on a press. */
export const WishNotices = (): null => {
  const { t } = useTranslation();
  const { notify } = useFeedback();
  const open = useOpenOnPress('wishId');

  useWishNews((id, { title, body }) =>
    notify(`${title}: ${body}`, {
      label: t('wishes.open'),
      onPress: () => open(id),
    }),
  );

  return null;
};
