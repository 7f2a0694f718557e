import {
  type ReactElement,
  type ReactNode,
  useMemo,
  useRef,
  useState,
} from 'react';

import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Chip,
  DayPicker,
  EmptyState,
  FilterSheet,
  ListScreen,
  SearchField,
  Strip,
} from '@components';
import { rangeName } from '@components/reportWords';
import type { Day } from '@domain/dates/days';
import { hasMoney } from '@domain/money/total';
import { isNarrowed, rangeBetween } from '@domain/timeline/filter';
import { timelineOf } from '@domain/timeline/timeline';
import { useCategories } from '@hooks/useCategories';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

import { NothingYet } from '../../NothingYet';
import { RateOffer } from '../../rates/RateOffer';
import { OnThisDay } from '../OnThisDay';
import { type ListRow, rowsOf } from '../TimelineRow/rows';
import { TimelineRow } from '../TimelineRow/TimelineRow';
import { DaysField } from './DaysField';
import type { Search } from './search';
import { SubjectLink } from './SubjectLink';
import { SummaryCard } from './SummaryCard';
import { useToggles } from './useToggles';
import { YearCard, type YearView } from './YearCard';

type TimelinePartProps = {
  header: ReactElement;
  search: Search;
  onSearch: (search: Search) => void;
};

/** How many more rows each scroll to the end asks for. */
const PAGE = 100;

export const TimelinePart = ({
  header,
  search,
  onSearch,
}: TimelinePartProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ledger = useLedger();
  const viewer = useViewer();
  const categories = useCategories();
  const list = useRef<FlashListRef<ListRow>>(null);
  const [day, setDay] = useState<Day | null>(null);
  const [showsYear, setShowsYear] = useState(false);
  const [sheet, setSheet] = useState<'filters' | 'day' | null>(null);
  const [yearView, setYearView] = useState<YearView>({
    year: Number(viewer.today.slice(0, 4)),
    shade: 'spending',
  });
  const groups = useToggles(search);

  // Not deferred: FlashList changes its layouts while rendering, so an interrupted render crashes it.
  const asked = useMemo(() => {
    const { from, to, ...conditions } = search;
    return {
      ...conditions,
      shownAs: categories.shownAs,
      range: rangeBetween(from, to, viewer.today),
    };
  }, [search, categories, viewer.today]);
  const filter = useMemo(
    () => (day ? { ...asked, range: { from: day, to: day } } : asked),
    [asked, day],
  );
  const [paging, setPaging] = useState({ filter, wanted: PAGE });
  const wanted = paging.filter === filter ? paging.wanted : PAGE;
  const { days, hasMore, summary } = useMemo(
    () => timelineOf(ledger, viewer, filter, wanted),
    [ledger, viewer, filter, wanted],
  );
  const rows = useMemo(
    () => (day ? (days[0]?.items ?? []) : rowsOf(days)),
    [days, day],
  );
  const active = groups.flatMap(({ toggles }) =>
    toggles.filter(({ isOn }) => isOn),
  );
  if (asked.range) {
    const toggled = { ...search, from: undefined, to: undefined };
    active.push({ label: rangeName(asked.range), isOn: true, toggled });
  }

  const handleDay = (chosen: Day | null): void => {
    setDay(chosen);
    setShowsYear(false);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  };

  const empty = (): ReactNode => {
    if (isNarrowed(asked)) {
      return (
        <EmptyState
          icon="search-outline"
          title={t('common.noMatches')}
          hint={t('timeline.noMatchesHint')}>
          <Button label={t('timeline.clear')} onPress={() => onSearch({})} />
        </EmptyState>
      );
    }
    const draft = day ? { date: day } : undefined;
    return (
      <NothingYet
        icon="time-outline"
        title={t(day ? 'timeline.emptyDay' : 'timeline.emptyTitle')}
        hint={day ? undefined : t('timeline.emptyHint')}>
        <Button
          label={t('insights.add.cost')}
          onPress={() => navigation.navigate('CostEditor', { draft })}
        />
        {!day && (
          <Button
            label={t('insights.add.event')}
            onPress={() => navigation.navigate('EventEditor')}
          />
        )}
      </NothingYet>
    );
  };

  return (
    <>
      <ListScreen
        listRef={list}
        items={rows}
        keyOf={row => row.key}
        typeOf={row => row.type}
        renderItem={row => <TimelineRow row={row} />}
        onEndReached={() =>
          hasMore && setPaging({ filter, wanted: rows.length + PAGE })
        }
        empty={empty()}
        header={
          <>
            {header}
            <SearchField
              label={t('timeline.search')}
              value={search.text ?? ''}
              onChange={text => onSearch({ ...search, text })}
              filter={{
                label: t('timeline.filters'),
                isActive: active.length > 0,
                onPress: () => setSheet('filters'),
              }}
            />
            <Strip>
              {active.map(({ label, toggled }, index) => (
                <Chip
                  key={index}
                  selected
                  label={label}
                  trailingIcon="close"
                  accessibilityLabel={t('common.removeNamed', { name: label })}
                  onPress={() => onSearch(toggled)}
                />
              ))}
              {day && (
                <Chip
                  icon="arrow-back"
                  label={t('timeline.allDays')}
                  onPress={() => handleDay(null)}
                />
              )}
              <Chip
                role="checkbox"
                icon="grid-outline"
                label={t('goals.calendar')}
                selected={showsYear}
                onPress={() => {
                  setShowsYear(!showsYear);
                  setDay(null);
                }}
              />
              <Chip
                icon="today-outline"
                label={t('timeline.goToDay')}
                onPress={() => setSheet('day')}
              />
            </Strip>
            {showsYear && (
              <YearCard
                filter={filter}
                view={yearView}
                onChange={setYearView}
                onOpen={handleDay}
              />
            )}
            {summary && (day || summary.count > 0) && (
              <SummaryCard summary={summary} day={day} onDay={handleDay}>
                {!day && (summary.events > 0 || hasMoney(summary.spent)) && (
                  <SubjectLink filter={asked} />
                )}
              </SummaryCard>
            )}
            {summary && !showsYear && <RateOffer total={summary.spent} />}
            {!summary && !showsYear && <OnThisDay />}
          </>
        }
      />
      {sheet === 'filters' && (
        <FilterSheet
          groups={groups}
          count={summary?.count}
          onChange={onSearch}
          onClose={() => setSheet(null)}>
          <DaysField search={search} onChange={onSearch} />
        </FilterSheet>
      )}
      {sheet === 'day' && (
        <DayPicker
          label={t('timeline.goToDay')}
          value={day ?? viewer.today}
          onChange={handleDay}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
};
