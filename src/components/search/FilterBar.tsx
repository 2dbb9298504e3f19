import FilterHorizontalIcon from '@hugeicons/core-free-icons/FilterHorizontalIcon';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { DateFilterSheet } from './DateFilterSheet';
import { FilterChip } from './FilterChip';
import {
  ISSUE_STATUS_LABELS,
  IssueStatusSheet,
  MaterialFilterSheet,
  ProjectFilterSheet,
  SORT_ORDER_LABELS,
  SortOrderSheet,
} from './filterSheets';
import type { SearchProps } from './searchProps';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useIsPro } from '../../hooks/useIsPro';
import { useJournalValue } from '../../hooks/useJournal';
import { useOverlayControls } from '../../hooks/useOverlay';
import { useUpgradeGate } from '../../hooks/useUpgradeGate';
import { formatDateRange } from '../../lib/search/dateRange';
import { DEFAULT_FILTERS } from '../../lib/search/filters';
import { ChipButton } from '../ui/Chip';

export function FilterBar({ search }: SearchProps) {
  const isPro = useIsPro();
  const requirePro = useUpgradeGate();
  const dateFormatter = useDateFormatter();
  const { openOverlay } = useOverlayControls();
  const filters = useStore(search.state, (state) => state.filters);
  const { dateRange, projectId, hasPhotos, issueStatus, material, sortOrder } = filters;
  const projectTitle = useJournalValue((journal) => projectId && journal.getProject(projectId)?.title);

  const proChip = (
    <ChipButton
      label="Pro"
      aria-label="Unlock filters with Pro"
      tone="accent"
      icon={FilterHorizontalIcon}
      onPress={() => requirePro('advancedSearch')}
    />
  );
  const sortChip = (
    <FilterChip
      name="Sort"
      valueLabel={isPro ? SORT_ORDER_LABELS[sortOrder] : null}
      isActive={sortOrder !== DEFAULT_FILTERS.sortOrder}
      onPress={() => openOverlay(<SortOrderSheet search={search} />)}
    />
  );

  return (
    <View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-1.5 px-4 pb-1 pt-2"
      >
        {isPro ? sortChip : proChip}
        <FilterChip
          name="Date"
          valueLabel={dateRange && formatDateRange(dateRange, dateFormatter)}
          isActive={dateRange !== null}
          onPress={() => openOverlay(<DateFilterSheet search={search} />)}
        />
        <FilterChip
          name="Project"
          valueLabel={projectTitle}
          isActive={projectId !== null}
          onPress={() => openOverlay(<ProjectFilterSheet search={search} />)}
        />
        <FilterChip
          name="Has photos"
          isToggle
          isActive={hasPhotos}
          onPress={() => search.updateFilters({ hasPhotos: !hasPhotos })}
        />
        <FilterChip
          name="Issue status"
          valueLabel={issueStatus && ISSUE_STATUS_LABELS[issueStatus]}
          isActive={issueStatus !== null}
          onPress={() => openOverlay(<IssueStatusSheet search={search} />)}
        />
        <FilterChip
          name="Material"
          valueLabel={material?.name}
          isActive={material !== null}
          onPress={() => openOverlay(<MaterialFilterSheet search={search} />)}
        />
        {!isPro && sortChip}
      </ScrollView>
    </View>
  );
}
