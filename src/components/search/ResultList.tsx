import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { ResultCell } from './ResultCell';
import { FilterSummary, OpenGroupHeader } from './resultHeadings';
import type { SearchProps } from './searchProps';
import { countActiveFilters } from '../../lib/search/filters';
import type { SearchResults } from '../../lib/search/findResults';
import { buildGroupItems, buildOverviewItems, type ResultItem } from '../../lib/search/resultItems';
import { ScreenList } from '../ui/ScreenList';

/** Short, because each keystroke renders all mounted cells again. */
const DRAW_DISTANCE = 100;

export function ResultList({ search, results }: SearchProps & { results: SearchResults }) {
  const { query, terms, filters, groups } = results;
  const listRef = useRef<FlashListRef<ResultItem>>(null);
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const groupName = useStore(search.state, (state) => state.openGroupName);
  const materialKey = useStore(search.state, (state) => state.expandedMaterialKey);
  const filterCount = countActiveFilters(filters);
  const items = useMemo(
    () => (groupName ? buildGroupItems(groups, groupName, materialKey) : buildOverviewItems(groups, materialKey)),
    [groups, groupName, materialKey],
  );

  // A new search starts at the top. Results that a journal change refreshed keep their scroll offset.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filters]);

  return (
    <>
      {groupName && <OpenGroupHeader search={search} groupName={groupName} resultCount={groups[groupName].length} />}
      <ScreenList
        key={groupName}
        ref={listRef}
        data={items}
        batchSize={1}
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <ResultCell search={search} item={item} terms={terms} />}
        ListHeaderComponent={
          filterCount > 0 && groupName === null ? <FilterSummary search={search} filterCount={filterCount} /> : null
        }
        ListFooterComponent={<View style={{ height: keyboardHeight }} />}
        onScrollBeginDrag={() => Keyboard.dismiss()}
      />
    </>
  );
}
