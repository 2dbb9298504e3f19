import FileZipIcon from '@hugeicons/core-free-icons/FileZipIcon';
import { View } from 'react-native';

import { formatCount, formatInteger } from '../../domain/text';
import { EXPORT_LIMITS } from '../../lib/backup/backupFormat';
import { isWithinExportLimits, type ExportSize } from '../../lib/backup/exportContents';
import { sumPartSizes } from '../../lib/backup/projectParts';
import { formatByteCount } from '../../lib/format/formatByteCount';
import type { ProjectChoice } from '../../store/backupExportStore';
import { ProjectCover } from '../projects/ProjectCover';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Header } from '../ui/Header';
import { ListGroup } from '../ui/ListGroup';
import { Screen, ScreenFooter } from '../ui/Screen';
import { ScreenList } from '../ui/ScreenList';
import { Text } from '../ui/Text';

const MAX_SIZE_TEXT = formatByteCount(EXPORT_LIMITS.byteCount);

interface ExportProjectPickerProps {
  choices: readonly ProjectChoice[];
  onToggle: (projectId: string, partNumber: number) => void;
  onExport: () => void;
}

function PartsBanner() {
  return (
    <View className="px-4 pb-3 pt-1">
      <Banner
        icon={FileZipIcon}
        tone="accent"
        title="Too much for one backup"
        message={`One file holds up to ${MAX_SIZE_TEXT} and ${formatInteger(EXPORT_LIMITS.photoCount)} photos. Export a few projects at a time.`}
      />
    </View>
  );
}

function ProjectChoiceRow({ choice, onPress }: { choice: ProjectChoice; onPress: () => void }) {
  const { project, partNumber, partCount, size, isSelected, isExported } = choice;
  const details = [
    isExported && 'Exported',
    partCount > 1 && `Part ${partNumber} of ${partCount}`,
    formatCount(size.photoFileCount, 'photo'),
    formatByteCount(size.estimatedByteCount),
  ];
  return (
    <View className="px-4 pb-2">
      <ListGroup>
        <ChoiceRow
          role="checkbox"
          isChecked={isSelected}
          title={project.title}
          subtitle={details.filter(Boolean).join(' · ')}
          leading={<ProjectCover project={project} />}
          onPress={onPress}
        />
      </ListGroup>
    </View>
  );
}

function getSelectionText(size: ExportSize): string {
  if (size.projectCount === 0) return 'Choose at least one project';
  const sizeText = `${formatCount(size.projectCount, 'project')} · ${formatByteCount(size.estimatedByteCount)}`;
  return isWithinExportLimits(size) ? `${sizeText} of ${MAX_SIZE_TEXT}` : `${sizeText} is too much for one file`;
}

function SelectionFooter({ choices, onExport }: Omit<ExportProjectPickerProps, 'onToggle'>) {
  const size = sumPartSizes(choices.filter((choice) => choice.isSelected));
  const isWithinLimits = isWithinExportLimits(size);

  return (
    <ScreenFooter>
      <View className="flex-1 gap-2">
        <Text
          variant="chip"
          color={isWithinLimits ? 'secondary' : 'danger'}
          accessibilityLiveRegion="polite"
          className="text-center"
        >
          {getSelectionText(size)}
        </Text>
        <Button label="Export" disabled={size.projectCount === 0 || !isWithinLimits} onPress={onExport} />
      </View>
    </ScreenFooter>
  );
}

/** Selects the projects of one part of a journal that exceeds the limits of a backup. */
export function ExportProjectPicker({ choices, onToggle, onExport }: ExportProjectPickerProps) {
  return (
    <Screen
      header={<Header title="Export backup" />}
      footer={<SelectionFooter choices={choices} onExport={onExport} />}
    >
      <ScreenList
        data={choices.map((choice) => ({ key: `${choice.project.id}/${choice.partNumber}`, type: 'project', choice }))}
        ListHeaderComponent={PartsBanner}
        renderItem={({ item: { choice } }) => (
          <ProjectChoiceRow choice={choice} onPress={() => onToggle(choice.project.id, choice.partNumber)} />
        )}
      />
    </Screen>
  );
}
