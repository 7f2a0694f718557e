import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  EmptyState,
  Figure,
  IconButton,
  ListHeading,
  ListScreen,
  SelectChip,
  Stack,
  SwipeToDelete,
  Text,
} from '@components';
import { format } from '@config/format';
import {
  type CostFilter,
  costsByDay,
  draftPassing,
  filterCosts,
} from '@domain/costs/list';
import { rankCategories } from '@domain/costs/suggest';
import type { Day } from '@domain/dates/days';
import type { Cost } from '@domain/entities/cost';
import { lockOf } from '@domain/ledger/links';
import { monthsWithRecords } from '@domain/ledger/table';
import { emptyTotal, type Total } from '@domain/money/total';
import { addLines, type Line } from '@domain/reports/lines';
import { useCategories } from '@hooks/useCategories';
import { useFormat } from '@hooks/useFormat';
import { useLedger } from '@hooks/useLedger';
import { useRecordActions } from '@hooks/useRecordActions';
import { useViewer } from '@hooks/useViewer';
import type { ScreenProps } from '@routes/types';

import { linkFromKey, linkKey, linkOptions } from '../../links/links';
import { NothingYet } from '../../NothingYet';
import { RateOffer } from '../../rates/RateOffer';
import { CheckCircle } from '../../tasks/CheckCircle/CheckCircle';
import { CostMenu } from '../CostMenu';
import { CostRow } from '../CostRow';
import { SelectionBar } from './SelectionBar';

const monthOption = (value: string) => ({ value, label: format.month(value) });

type CostFiltersProps = {
  value: CostFilter;
  onChange: (filter: CostFilter) => void;
};

const CostFilters = ({ value, onChange }: CostFiltersProps): ReactNode => {
  const { t } = useTranslation();
  const ledger = useLedger();
  const categories = useCategories();

  const options = useMemo(() => {
    const all = { value: null, label: t('common.all') };
    // The chosen month stays, though its last cost is deleted.
    const months = monthsWithRecords(ledger.costs).concat(value.month ?? []);
    const newestFirst = [...new Set(months)].sort().reverse();
    return {
      months: [all, ...newestFirst.map(monthOption)],
      categories: [all, ...rankCategories(ledger).map(categories.option)],
      links: [all, ...linkOptions(ledger, { archivedToo: true })],
    };
  }, [t, ledger, categories, value.month]);

  return (
    <Stack row wrap>
      <SelectChip
        isFilter
        label={t('costs.month')}
        options={options.months}
        value={value.month}
        onChange={month => onChange({ ...value, month })}
      />
      <SelectChip
        isFilter
        label={t('costs.category')}
        options={options.categories}
        value={value.category}
        onChange={category => onChange({ ...value, category })}
      />
      <SelectChip
        isFilter
        label={t('costs.link')}
        options={options.links}
        value={linkKey(ledger, value)}
        onChange={key => onChange({ ...value, ...linkFromKey(key) })}
      />
    </Stack>
  );
};

type Item =
  { type: 'day'; day: Day; lines: Line[] } | { type: 'cost'; cost: Cost };

const PAGE = 200;
const NO_FILTER: CostFilter = {
  month: null,
  category: null,
  eventId: null,
  projectId: null,
};

export const CostsScreen = ({
  navigation,
}: ScreenProps<'Costs'>): ReactNode => {
  const { t } = useTranslation();
  const { day: dayName } = useFormat();
  const ledger = useLedger();
  const viewer = useViewer();
  const { remove } = useRecordActions();
  const [filter, setFilter] = useState(NO_FILTER);
  const [count, setCount] = useState(PAGE);
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const isFiltered = Object.values(filter).some(value => value !== null);

  const costs = useMemo(
    () => filterCosts(ledger, viewer, filter, count),
    [ledger, viewer, filter, count],
  );
  const items = useMemo(
    () =>
      [...costsByDay(costs)].flatMap(([day, lines]): Item[] => [
        { type: 'day', day, lines },
        ...lines.map(({ cost }): Item => ({ type: 'cost', cost })),
      ]),
    [costs],
  );
  const matches = useMemo(
    () => (isFiltered ? filterCosts(ledger, viewer, filter) : []),
    [ledger, viewer, filter, isFiltered],
  );

  // A filter also narrows the selection, so that nothing out of sight is changed.
  const selected = ids
    ? (isFiltered ? matches : costs).flatMap(({ cost }) =>
        ids.has(cost.id) ? cost : [],
      )
    : [];

  const handleToggle = ({ id }: Cost): void =>
    setIds(before => {
      const after = new Set(before);
      return after.delete(id) ? after : after.add(id);
    });

  const totalOf = (lines: readonly Line[]): Total =>
    addLines(emptyTotal(viewer.currency), lines, 'total');

  const handleAdd = (): void =>
    navigation.navigate('CostEditor', {
      draft: draftPassing(filter, viewer.today),
    });

  const renderItem = (item: Item): ReactElement => {
    if (item.type === 'day') {
      return (
        <ListHeading
          title={dayName(item.day)}
          value={format.total(totalOf(item.lines))}
        />
      );
    }
    const { cost } = item;
    if (ids) {
      return (
        <CostRow
          cost={cost}
          onPress={() => handleToggle(cost)}
          trailing={
            <CheckCircle
              label={t('categories.selection.one', {
                name: cost.note || format.money(cost.amount, cost.currency),
              })}
              state={ids.has(cost.id) ? 'done' : 'open'}
              onPress={() => handleToggle(cost)}
            />
          }
        />
      );
    }
    const row = <CostRow cost={cost} trailing={<CostMenu cost={cost} />} />;
    return lockOf(ledger, viewer.userId, cost) ? (
      row
    ) : (
      <SwipeToDelete onDelete={() => remove('costs', cost)}>
        {row}
      </SwipeToDelete>
    );
  };

  return (
    <ListScreen
      title={
        ids
          ? t('categories.selection.title', { number: selected.length })
          : t('costs.title')
      }
      actions={
        (ids || costs.length > 0) && (
          <IconButton
            icon={ids ? 'close' : 'checkmark-circle-outline'}
            label={t(`categories.selection.${ids ? 'stop' : 'start'}`)}
            onPress={() => setIds(ids ? null : new Set())}
          />
        )
      }
      add={ids ? undefined : { label: t('costs.add'), onPress: handleAdd }}
      footer={
        ids && <SelectionBar costs={selected} onDone={() => setIds(null)} />
      }
      items={items}
      keyOf={item => (item.type === 'day' ? item.day : item.cost.id)}
      typeOf={item => item.type}
      renderItem={renderItem}
      onEndReached={() => setCount(costs.length + PAGE)}
      header={
        <>
          {(isFiltered || costs.length > 0) && (
            <CostFilters value={filter} onChange={setFilter} />
          )}
          {matches.length > 0 && (
            <Card tone="feature">
              <Text variant="label">
                {t('costs.matches', { count: matches.length })}
              </Text>
              <Figure>{format.total(totalOf(matches))}</Figure>
            </Card>
          )}
          {ids && selected.length < matches.length && (
            <Button
              label={t('categories.selection.all')}
              onPress={() =>
                setIds(new Set(matches.map(({ cost }) => cost.id)))
              }
            />
          )}
          <RateOffer total={totalOf(isFiltered ? matches : costs)} />
        </>
      }
      empty={
        isFiltered ? (
          <EmptyState icon="search-outline" title={t('common.noMatches')}>
            <Button
              label={t('timeline.clear')}
              onPress={() => setFilter(NO_FILTER)}
            />
          </EmptyState>
        ) : (
          <NothingYet
            icon="wallet-outline"
            title={t('costs.empty')}
            hint={t('costs.emptyHint')}
          />
        )
      }
    />
  );
};
