import { type ReactElement, type ReactNode, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { Row } from '@components';

type RankingProps<Item> = {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  /** What the folded ones come to. */
  sumOf: (rest: readonly Item[]) => string;
};

const AT_FIRST = 6;
const MORE = 12;

/** The first of a ranking, and one row for the rest, which unfolds. */
export const Ranking = <Item,>({
  items,
  renderItem,
  sumOf,
}: RankingProps<Item>): ReactNode => {
  const { t } = useTranslation();
  const [wanted, setWanted] = useState(AT_FIRST);
  const rest = items.length > wanted + 1 ? items.slice(wanted) : [];
  return (
    <>
      {items.slice(0, items.length - rest.length).map(renderItem)}
      {rest.length > 0 && (
        <Row
          flat
          icon="chevron-down"
          tone="accentText"
          title={t('subject.rest', { count: rest.length })}
          value={sumOf(rest)}
          onPress={() => setWanted(wanted + MORE)}
        />
      )}
    </>
  );
};
