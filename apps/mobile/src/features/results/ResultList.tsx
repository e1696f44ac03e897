import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  EmptyState,
  ListGroupItem,
  SectionLabel,
  useContentPadding,
  useRefreshControl,
} from '@/components';
import { useResults } from '@/data';
import { spacing } from '@/theme';

import { EventFilterChip } from './EventFilterChip';
import { buildResultListItems, NO_FILTER, type ResultListItem } from './result-list-items';
import { ResultRow } from './ResultRow';
import { NoResults, ResultsFallback, ResultsStaleBanner } from './ResultsStatus';
import { YearFilterChip } from './YearFilterChip';

function renderItem({ item }: { item: ResultListItem }) {
  if (item.type === 'year') {
    return (
      <View style={styles.year}>
        <SectionLabel>{String(item.year)}</SectionLabel>
      </View>
    );
  }
  return (
    <ListGroupItem isFirst={item.isFirst} isLast={item.isLast}>
      <ResultRow result={item.result} />
    </ListGroupItem>
  );
}

interface ResultListProps {
  athleteId: string;
  /** Scrolls with the list, above the filters. */
  header?: ReactNode;
}

export function ResultList({ athleteId, header }: ResultListProps) {
  const query = useResults(athleteId);
  const results = query.data?.results;
  const [filter, setFilter] = useState(NO_FILTER);
  const items = useMemo(() => buildResultListItems(results ?? [], filter), [results, filter]);
  const listRef = useRef<FlashListRef<ResultListItem>>(null);
  useScrollToTop(listRef);

  function renderEmptyList() {
    if (!results)
      return <ResultsFallback athleteId={athleteId} query={query} skeletonHeights={[44, 142, 354]} />;
    if (results.length === 0) return <NoResults athleteId={athleteId} />;
    return (
      <EmptyState
        icon="filter"
        title="No runs match"
        message="There are no results at that event in that year."
      >
        <Button label="Clear filters" onPress={() => setFilter(NO_FILTER)} />
      </EmptyState>
    );
  }

  return (
    <FlashList
      ref={listRef}
      testID="result-list"
      keyboardShouldPersistTaps="handled"
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={useContentPadding()}
      refreshControl={useRefreshControl([query])}
      ListEmptyComponent={renderEmptyList()}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <ResultsStaleBanner athleteId={athleteId} />
          {!!results?.length && (
            <View style={styles.filters}>
              <EventFilterChip
                results={results}
                eventId={filter.eventId}
                onChange={(eventId) => setFilter({ ...filter, eventId })}
              />
              <View>
                <YearFilterChip
                  results={results}
                  year={filter.year}
                  onChange={(year) => setFilter({ ...filter, year })}
                />
              </View>
            </View>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  filters: { flexDirection: 'row', gap: spacing.sm },
  year: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
