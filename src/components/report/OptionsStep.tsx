import Pdf01Icon from '@hugeicons/core-free-icons/Pdf01Icon';
import { useMemo } from 'react';
import { View } from 'react-native';

import { ReportFrame, type ReportStepProps } from './ReportFrame';
import { ReportPreview } from './ReportPreview';
import { SessionChoiceRow } from './SessionChoiceRow';
import type { Session } from '../../domain/records';
import { formatCount } from '../../domain/text';
import { useUpgradeGate } from '../../hooks/useUpgradeGate';
import { Button } from '../ui/Button';
import { ScreenList } from '../ui/ScreenList';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';

const PHOTO_SIZE_OPTIONS = [
  { value: 'small', label: 'Small' },
  { value: 'medium', label: 'Medium' },
  { value: 'large', label: 'Large' },
] as const;

interface OptionsStepProps extends ReportStepProps {
  /** The project's saved sessions, newest first. */
  sessions: readonly Session[];
}

function OptionsHeader({ report, store, sessions }: OptionsStepProps) {
  const areAllSelected = report.entries.length === sessions.length;
  return (
    <View className="gap-3 px-4 pt-1">
      <ReportPreview report={report} />
      <Section title="Photo size">
        <SegmentedControl
          label="Photo size"
          options={PHOTO_SIZE_OPTIONS}
          value={report.photoSize}
          onChange={store.setPhotoSize}
        />
      </Section>
      <Section
        title="Sessions"
        action={
          <Button
            label={areAllSelected ? 'Select none' : 'Select all'}
            variant="text"
            isCompact
            className="-mr-4"
            onPress={() => store.setExcludedSessions(areAllSelected ? sessions.map(({ id }) => id) : [])}
          />
        }
      />
    </View>
  );
}

export function OptionsStep({ report, store, sessions }: OptionsStepProps) {
  const requirePro = useUpgradeGate();
  const items = useMemo(() => sessions.map((session) => ({ type: 'session', key: session.id, session })), [sessions]);

  return (
    <ReportFrame
      report={report}
      actions={
        <Button
          label={report.photoCount === 0 ? 'Create PDF' : `Create PDF · ${formatCount(report.photoCount, 'photo')}`}
          icon={Pdf01Icon}
          disabled={report.entries.length === 0}
          className="flex-1"
          onPress={() => requirePro('report', () => void store.createPdf(report))}
        />
      }
    >
      <ScreenList
        data={items}
        ListHeaderComponent={<OptionsHeader report={report} store={store} sessions={sessions} />}
        renderItem={({ item, index }) => (
          <SessionChoiceRow
            session={item.session}
            isChecked={!report.excludedSessionIds.has(item.key)}
            isFirst={index === 0}
            isLast={index === items.length - 1}
            onToggle={store.toggleSession}
          />
        )}
      />
    </ReportFrame>
  );
}
