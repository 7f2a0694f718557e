import { type ReactNode, useState } from 'react';

import { Gone } from '@components';
import { findRecord } from '@domain/ledger/table';
import { useLedger } from '@hooks/useLedger';
import { useWishSeen } from '@hooks/usePartnerNotices';
import { useViewer } from '@hooks/useViewer';
import type { ScreenProps } from '@routes/types';

import { PartnersWish } from './PartnersWish';
import { WishForm } from './WishForm';

export const WishEditorScreen = ({
  route: { params },
}: ScreenProps<'WishEditor'>): ReactNode => {
  const { userId } = useViewer();
  const wish = findRecord(useLedger().wishes, params?.id);
  const [isForm] = useState(
    wish ? wish.ownerId === userId : !params?.id || params.draft !== undefined,
  );
  useWishSeen(params?.id);

  if (isForm) {
    return <WishForm wish={wish} draft={params?.draft} />;
  }
  return wish ? <PartnersWish wish={wish} /> : <Gone />;
};
