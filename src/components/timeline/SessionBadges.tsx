import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import Mic01Icon from '@hugeicons/core-free-icons/Mic01Icon';
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import { View } from 'react-native';

import type { Session } from '../../domain/records';
import { formatCount } from '../../domain/text';
import { useJournalValue } from '../../hooks/useJournal';
import { Chip } from '../ui/Chip';

export function SessionBadges({ session }: { session: Session }) {
  const materialUses = useJournalValue((journal) => journal.getMaterialUses(session.id));
  const issues = useJournalValue((journal) => journal.getIssues(session.id));
  const openCount = issues.filter((issue) => issue.status === 'open').length;
  const resolvedCount = issues.length - openCount;
  // Keeps the usual card to one row of chips.
  const materialChipCount = issues.length > 0 ? 1 : 2;
  const hiddenMaterialCount = materialUses.length - materialChipCount;
  if (materialUses.length === 0 && issues.length === 0 && session.source !== 'voice') return null;

  return (
    <View className="flex-row flex-wrap gap-1.5 pt-2">
      {session.source === 'voice' && <Chip icon={Mic01Icon} label="Voice" tone="accent" />}
      {openCount > 0 && <Chip icon={Alert02Icon} label={formatCount(openCount, 'open issue')} tone="issue" />}
      {resolvedCount > 0 && <Chip icon={Tick02Icon} label={`${resolvedCount} resolved`} tone="success" />}
      {materialUses.slice(0, materialChipCount).map((use, index) => (
        <Chip key={index} label={use.materialName} tone="material" />
      ))}
      {hiddenMaterialCount > 0 && <Chip label={`+${hiddenMaterialCount}`} tone="material" />}
    </View>
  );
}
