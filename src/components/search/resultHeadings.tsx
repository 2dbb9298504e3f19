import ArrowLeft01Icon from '@hugeicons/core-free-icons/ArrowLeft01Icon';
import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import { View } from 'react-native';

import type { SearchProps } from './searchProps';
import { formatCount, formatInteger } from '../../domain/text';
import { useScreenBackPress } from '../../hooks/useBackPress';
import type { GroupName } from '../../lib/search/resultItems';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const GROUP_TITLES: Record<GroupName, string> = {
  projects: 'Projects',
  sessions: 'Sessions',
  photos: 'Photos',
  materials: 'Materials',
  issues: 'Issues',
  nextSteps: 'Next steps',
};

interface GroupProps extends SearchProps {
  groupName: GroupName;
  resultCount: number;
}

export function GroupHeading({ search, groupName, resultCount, isTruncated }: GroupProps & { isTruncated?: boolean }) {
  const title = GROUP_TITLES[groupName];
  const countText = formatInteger(resultCount);
  return (
    <View className="min-h-11 flex-row items-center justify-between gap-3">
      <Text role="heading" variant="heading" className="shrink">
        {title}
      </Text>
      {isTruncated ? (
        <Touchable
          aria-label={`All ${countText} ${title.toLowerCase()}`}
          className="min-h-11 flex-row items-center gap-1 pl-3"
          onPress={() => search.openGroup(groupName)}
        >
          <Text variant="label" color="accent" maxFontSizeMultiplier={1.5}>{`All ${countText}`}</Text>
          <Icon icon={ArrowRight01Icon} size={16} color="accent" />
        </Touchable>
      ) : (
        <Text variant="meta" color="muted">
          {countText}
        </Text>
      )}
    </View>
  );
}

/** Stays above the full list of a group. Android's back button also returns to the overview. */
export function OpenGroupHeader(props: GroupProps) {
  const { search } = props;
  useScreenBackPress(search.closeGroup);

  return (
    <View className="flex-row items-center pl-1.5 pr-4">
      <IconButton icon={ArrowLeft01Icon} label="Back to all results" onPress={search.closeGroup} />
      <View className="flex-1">
        <GroupHeading {...props} />
      </View>
    </View>
  );
}

/** Shows that filters are on, since their chips can be scrolled out of view. */
export function FilterSummary({ search, filterCount }: SearchProps & { filterCount: number }) {
  return (
    <View className="flex-row items-center justify-between pl-4">
      <Text color="muted" className="shrink">{`${formatCount(filterCount, 'filter')} on`}</Text>
      <Button label="Clear filters" variant="text" isCompact onPress={search.clearFilters} />
    </View>
  );
}
