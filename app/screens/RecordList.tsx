import type { ComponentProps, ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { type IconName, ListScreen } from '@components';

import { NothingYet } from './NothingYet';

type RecordListProps<Item> = ComponentProps<typeof ListScreen<Item>> & {
  /** The group of strings that holds its `title`, `add`, `empty` and `emptyHint`. */
  strings: 'projects' | 'rates' | 'tasks' | `pantry.${'products' | 'shopping'}`;
  icon: IconName;
  editor: `${'Project' | 'Rate' | 'Task' | 'Product' | 'Shopping'}Editor`;
};

/** A page that lists one kind of record, whose "+" opens their editor. */
export const RecordList = <Item,>({
  strings,
  icon,
  editor,
  ...list
}: RecordListProps<Item>): ReactNode => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();

  return (
    <ListScreen
      title={t(`${strings}.title`)}
      add={{ label: t(`${strings}.add`), onPress: () => navigate(editor) }}
      empty={
        <NothingYet
          icon={icon}
          title={t(`${strings}.empty`)}
          hint={t(`${strings}.emptyHint`)}
        />
      }
      {...list}
    />
  );
};
