import type { NoticeKind } from '@domain/sharing/wishNotices';
import { notifications } from '@libs/notifications';
import type { Notice } from '@libs/notifications/types';

export type PushGateway = {
  registerToken(): Promise<string | null>;
  notifyPartner(
    userId: string,
    kind: NoticeKind,
    wishId: string,
  ): Promise<void>;
};

export type Words = Pick<Notice, 'title' | 'body'>;

type Call = { userId: string; kind: NoticeKind; wishId: string };

/**
 * Push with no vendor. A notice travels by sync, so this runs on the phone of the
 * person to be told, where it shows a local notification.
 */
export const createLocalPush = (
  wordsFor: (kind: NoticeKind, wishId: string) => Words,
): PushGateway & { calls: Call[] } => {
  const calls: Call[] = [];
  return {
    calls,
    registerToken: async () => {
      await notifications.request();
      return null;
    },
    notifyPartner: async (userId, kind, wishId) => {
      calls.push({ userId, kind, wishId });
      await notifications.show({
        id: `wish-${wishId}`,
        data: { wishId },
        ...wordsFor(kind, wishId),
      });
    },
  };
};
