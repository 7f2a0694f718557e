import type { ReactElement, ReactNode } from 'react';

import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListHeading, ListScreen, Row, useFeedback } from '@components';
import { useCategories } from '@hooks/useCategories';
import { useLedger } from '@hooks/useLedger';
import { usePeople } from '@hooks/usePeople';
import { type Edit, type Rejection, useUnsentEdits } from '@hooks/useSyncState';
import type { ScreenProps } from '@routes/types';

import { describeEdit } from '../describeEdit';
import { RejectedEdit } from './RejectedEdit';
import { type Destination, destinationOf } from './reopen';
import { SyncCard } from './SyncCard';

type Item =
  | { type: 'heading'; key: 'rejected' | 'waiting' }
  | { type: 'rejected'; key: string; edit: Rejection }
  | { type: 'waiting'; key: string; edit: Edit };

const section = (
  type: 'rejected' | 'waiting',
  edits: readonly Edit[],
): Item[] =>
  edits.length === 0
    ? []
    : [
        { type: 'heading', key: type },
        ...edits.map(edit => ({ type, key: type + edit.key, edit }) as Item),
      ];

export const SyncStateScreen = ({
  navigation,
}: ScreenProps<'SyncState'>): ReactNode => {
  const { t } = useTranslation();
  const categories = useCategories();
  const ledger = useLedger();
  const people = usePeople();
  const { confirm, notify } = useFeedback();
  const { waiting, rejected, syncedAt, discard, markReopened } =
    useUnsentEdits();

  const handleReopen = (edit: Rejection, to: Destination): void => {
    markReopened(edit);
    navigation.dispatch(StackActions.push(to.name, to.params));
  };

  const handleDiscard = async (edit: Rejection): Promise<void> => {
    const isSure = await confirm({
      title: t('account.sync.discardTitle'),
      message: t('account.sync.discardHint'),
      confirmLabel: t('common.discard'),
      danger: true,
    });
    if (isSure && !(await discard(edit))) {
      notify(t('common.storageFailed'));
    }
  };

  const renderItem = (item: Item): ReactElement => {
    if (item.type === 'heading') {
      return <ListHeading title={t(`account.sync.${item.key}Heading`)} />;
    }
    if (item.type === 'waiting') {
      return <Row {...describeEdit(item.edit, categories)} />;
    }
    const to = destinationOf(ledger, people, item.edit.change);
    return (
      <RejectedEdit
        rejection={item.edit}
        onReopen={to ? () => handleReopen(item.edit, to) : undefined}
        onDiscard={() => handleDiscard(item.edit)}
      />
    );
  };

  return (
    <ListScreen
      title={t('account.sync.title')}
      header={<SyncCard syncedAt={syncedAt} />}
      items={[...section('rejected', rejected), ...section('waiting', waiting)]}
      keyOf={item => item.key}
      typeOf={item => item.type}
      renderItem={renderItem}
    />
  );
};
