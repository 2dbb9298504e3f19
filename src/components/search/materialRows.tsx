import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon';
import ArrowUp01Icon from '@hugeicons/core-free-icons/ArrowUp01Icon';
import PaintBucketIcon from '@hugeicons/core-free-icons/PaintBucketIcon';
import { View } from 'react-native';

import { HighlightedText } from './HighlightedText';
import { ResultRowLayout } from './ResultRowLayout';
import type { SearchProps } from './searchProps';
import { useContextLabel } from './useContextLabel';
import { useResultNavigation } from './useResultNavigation';
import { formatMaterial } from '../../domain/materials';
import { formatCount } from '../../domain/text';
import type { MaterialResult } from '../../lib/search/findResults';
import type { MaterialEntry } from '../../lib/search/searchIndex';
import { highlightMatches } from '../../lib/search/snippets';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

interface MaterialResultRowProps extends SearchProps {
  uses: MaterialResult;
  terms: readonly string[];
  isExpanded: boolean;
}

/** A material that was used once opens that session. Any other expands into its uses. */
export function MaterialResultRow({ search, uses, terms, isExpanded }: MaterialResultRowProps) {
  const { openSession } = useResultNavigation();
  const latestUse = uses.reduce((latest, use) => (use.context.localTime > latest.context.localTime ? use : latest));
  const contextLabel = useContextLabel(latestUse);
  const icon = <IconTile icon={PaintBucketIcon} tone="material" />;
  const title = <HighlightedText variant="label" segments={highlightMatches(latestUse.text, terms)} />;

  if (uses.length === 1) {
    return (
      <ResultRowLayout leading={icon} details={[contextLabel]} onPress={() => openSession(latestUse.record.sessionId)}>
        {title}
      </ResultRowLayout>
    );
  }

  const sessionCount = new Set(uses.map(({ record }) => record.sessionId)).size;
  return (
    <ResultRowLayout
      aria-expanded={isExpanded}
      leading={icon}
      details={[`Used in ${formatCount(sessionCount, 'session')}\nLatest: ${contextLabel}`]}
      trailingIcon={isExpanded ? ArrowUp01Icon : ArrowDown01Icon}
      onPress={() => search.setExpandedMaterial(isExpanded ? null : latestUse.materialKey)}
    >
      {title}
    </ResultRowLayout>
  );
}

export function MaterialUseRow({ entry }: { entry: MaterialEntry }) {
  const { openSession } = useResultNavigation();
  const contextLabel = useContextLabel(entry);
  return (
    <ResultRowLayout
      leading={<View className="w-9" />}
      details={[contextLabel]}
      onPress={() => openSession(entry.record.sessionId)}
    >
      <Text>{formatMaterial(entry.record)}</Text>
    </ResultRowLayout>
  );
}
