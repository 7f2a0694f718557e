import { useTranslation } from 'react-i18next';

import { useFeedback } from '@components';
import type { LifeEvent } from '@domain/entities/event';
import { isShared } from '@domain/sharing/events';
import type { Editor } from '@hooks/useEditor';
import { usePeople } from '@hooks/usePeople';

import { useDebtText } from './useDebtText';

/** An event's editor that names any debt, and asks, before it unshares or deletes the event. */
export const useDebtGuard = <Values extends Pick<LifeEvent, 'sharedWith'>>(
  editor: Editor<Values>,
  event: LifeEvent | undefined,
): Editor<Values> => {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { partnerId, nameOf } = usePeople();
  const { debtTextOf } = useDebtText();
  if (!event) {
    return editor;
  }

  const asking =
    (action: 'unshare' | 'delete', proceed?: () => Promise<void>) =>
    async (): Promise<void> => {
      const debts = debtTextOf(event);
      const lines = [
        t('partner.debt.open', { debts }),
        isShared(event) && t('partner.debt.told', { name: nameOf(partnerId) }),
      ];
      const isSure =
        !debts ||
        (await confirm({
          title: t(`partner.debt.${action}Title`, { title: event.title }),
          message: lines.filter(Boolean).join('\n\n'),
          confirmLabel: t(`partner.debt.${action}`),
          danger: true,
        }));
      if (isSure) {
        await proceed?.();
      }
    };

  const isUnsharing = isShared(event) && editor.values.sharedWith.length === 0;
  return {
    ...editor,
    submit: isUnsharing ? asking('unshare', editor.submit) : editor.submit,
    remove: asking('delete', editor.remove),
  };
};
