import { View } from 'react-native';

import { CardCell } from './CardCell';
import { MaterialResultRow, MaterialUseRow } from './materialRows';
import { PhotoGridRow } from './PhotoGridRow';
import { GroupHeading } from './resultHeadings';
import { IssueResultRow, NextStepResultRow, PhotoResultRow, ProjectResultRow, SessionResultRow } from './resultRows';
import type { SearchProps } from './searchProps';
import type { ResultItem, RowContent } from '../../lib/search/resultItems';

interface ResultCellProps extends SearchProps {
  item: ResultItem;
  terms: readonly string[];
}

export function ResultCell({ search, item, terms }: ResultCellProps) {
  function renderRow(content: RowContent) {
    switch (content.type) {
      case 'project':
        return <ProjectResultRow entry={content.entry} terms={terms} />;
      case 'session':
        return <SessionResultRow entry={content.entry} terms={terms} />;
      case 'photo':
        return <PhotoResultRow entry={content.entry} terms={terms} />;
      case 'material':
        return <MaterialResultRow search={search} uses={content.uses} isExpanded={content.isExpanded} terms={terms} />;
      case 'materialUse':
        return <MaterialUseRow entry={content.entry} />;
      case 'issue':
        return <IssueResultRow entry={content.entry} terms={terms} />;
      case 'nextStep':
        return <NextStepResultRow entry={content.entry} terms={terms} />;
    }
  }

  if (item.type === 'heading') {
    const { groupName, resultCount, isTruncated } = item;
    return (
      <View className="px-4 pt-1">
        <GroupHeading search={search} groupName={groupName} resultCount={resultCount} isTruncated={isTruncated} />
      </View>
    );
  }
  if (item.type === 'photoGridRow') return <PhotoGridRow entries={item.entries} terms={terms} />;
  return (
    <CardCell isFirst={item.isFirst} isLast={item.isLast}>
      {renderRow(item.content)}
    </CardCell>
  );
}
