import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useEffect,
  useState,
} from 'react';
import { Platform, View } from 'react-native';

import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';

import { Cell } from './Cell';
import { Shell, type ShellProps } from './Shell';
import { styles } from './styles';

type ListScreenProps<Item> = ShellProps & {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** The tag of a mixed list's row. */
  typeOf?: (item: Item) => string;
  renderItem: (item: Item) => ReactElement | null;
  /** Scrolls away above the rows. */
  header?: ReactNode;
  /** Scrolls into view under the rows. */
  after?: ReactNode;
  empty?: ReactNode;
  onEndReached?: () => void;
  listRef?: Ref<FlashListRef<Item>>;
};

/** As on a phone. FlashList's distance for a browser is twice this, and a list opens slower for it. */
const DRAW_DISTANCE = 250;
/** This long after a list opens, it draws the rows that are out of sight. */
const DRAW_AHEAD_AFTER_MS = 100;
/** FlashList lays the page out anew after each batch of the first rows, and its own is two. */
const FIRST_ROWS = { initialDrawBatchSize: 8 };
/** More than any screen shows. FlashList works out a place for every row that it is given. */
const ROWS_AT_FIRST = 60;
const FROM_THE_TOP = { disabled: true };
/** A browser takes any scroll for a drag, also the one that brings a focused field into view. */
const DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

/** Draws the rows in sight first. */
const Rows = <Item,>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode => {
  const [distance, setDistance] = useState(0);
  useEffect(() => {
    const timer = setTimeout(setDistance, DRAW_AHEAD_AFTER_MS, DRAW_DISTANCE);
    return () => clearTimeout(timer);
  }, []);
  return (
    <FlashList
      {...props}
      data={distance > 0 ? props.data : props.data?.slice(0, ROWS_AT_FIRST)}
      drawDistance={distance}
      overrideProps={FIRST_ROWS}
    />
  );
};

/**
 * A page that is one virtualised list. Rows are recycled, so they keep no state. Never feed
 * it from a transition or deferred value: FlashList does not survive an interrupted render.
 */
export const ListScreen = <Item,>({
  items,
  keyOf,
  typeOf,
  renderItem,
  header,
  after,
  empty,
  onEndReached,
  listRef,
  ...shell
}: ListScreenProps<Item>): ReactNode => (
  <Shell isList {...shell}>
    <Rows
      ref={listRef}
      CellRendererComponent={Cell}
      data={items}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={({ item }) => (
        <View style={styles.item}>{renderItem(item)}</View>
      )}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={DISMISS_MODE}
      maintainVisibleContentPosition={FROM_THE_TOP}
      onEndReached={onEndReached}
      ListHeaderComponent={<View style={styles.listHeader}>{header}</View>}
      ListEmptyComponent={<View style={styles.item}>{empty}</View>}
      ListFooterComponent={
        <View style={styles.listEnd(Boolean(shell.add))}>{after}</View>
      }
    />
  </Shell>
);
