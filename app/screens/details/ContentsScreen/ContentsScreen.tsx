import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  letterCount,
  Button,
  ListHeading,
  ListScreen,
  Row,
  Text,
} from '@components';
import type { Ref } from '@domain/entities/wish';
import { type Contents, contentsOf } from '@domain/ledger/contents';
import { useFormat } from '@hooks/useFormat';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

import { CostRow } from '../../costs/CostRow';
import { EventRow } from '../../events/EventRow';
import type { Link } from '../../links/links';
import { TaskRow } from '../../tasks/TaskRow/TaskRow';
import { WishRow } from '../../wishes/WishRow';
import { type Item, itemsOf } from './items';

/** So many fill the two lines of a screen's title. */
const TITLE_LETTERS = 36;

type ContentsScreenProps = {
  target: Ref;
  title: string;
  actions: ReactNode;
  /** Comes before the linked records. */
  children: ReactNode;
  /** Comes after them. */
  after?: ReactNode;
};

/** The page of an event or project: its own cards, then everything linked to it. */
export const ContentsScreen = ({
  target: { type, id },
  children,
  ...shell
}: ContentsScreenProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ledger = useLedger();
  const { today } = useViewer();
  const format = useFormat();

  const [unfolded, setUnfolded] = useState<(keyof Contents)[]>([]);
  const contents = useMemo(
    () => contentsOf(ledger, { type, id }, today),
    [ledger, type, id, today],
  );
  const items = useMemo(
    () => itemsOf(contents, unfolded),
    [contents, unfolded],
  );

  const showsLink = ({ eventId }: Link): boolean =>
    type === 'project' && eventId !== null;

  const renderItem = (item: Item): ReactElement => {
    switch (item.type) {
      case 'heading':
        return <ListHeading title={t(`projects.contents.${item.id}`)} />;
      case 'more':
        return (
          <Button
            kind="plain"
            icon="chevron-down"
            label={t('projects.showAll', { count: item.count })}
            accessibilityLabel={`${t('projects.showAll', { count: item.count })}: ${t(`projects.contents.${item.kind}`)}`}
            onPress={() => setUnfolded([...unfolded, item.kind])}
          />
        );
      case 'events':
        return <EventRow event={item.record} />;
      case 'costs':
        return (
          <CostRow
            showDate
            showLink={showsLink(item.record)}
            cost={item.record}
          />
        );
      case 'tasks':
        return <TaskRow showLink={showsLink(item.record)} task={item.record} />;
      case 'wishes':
        return <WishRow showPhase wish={item.record} />;
      case 'expiryItems':
        return (
          <Row
            icon="hourglass-outline"
            title={item.record.name}
            subtitle={format.day(item.record.expiresOn)}
            onPress={() => navigation.navigate('ExpiryEditor', { id: item.id })}
          />
        );
    }
  };

  return (
    <ListScreen
      {...shell}
      items={items}
      keyOf={item => item.id}
      typeOf={item => item.type}
      renderItem={renderItem}
      header={
        <>
          {letterCount(shell.title) > TITLE_LETTERS && (
            <Text variant="heading" selectable>
              {shell.title}
            </Text>
          )}
          {children}
        </>
      }
      empty={
        <Text tone="muted" align="center">
          {t('projects.nothingLinked')}
        </Text>
      }
    />
  );
};
