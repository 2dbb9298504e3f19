import Image01Icon from '@hugeicons/core-free-icons/Image01Icon';
import { View } from 'react-native';

import { ProjectCover } from './ProjectCover';
import { getCoverPhoto } from '../../domain/projects';
import type { Project } from '../../domain/records';
import { useJournalValue } from '../../hooks/useJournal';
import { useCurrentOverlay, useOverlayControls } from '../../hooks/useOverlay';
import { ProjectPhotoGrid } from '../photos/ProjectPhotoGrid';
import { Button } from '../ui/Button';
import { ChipButton } from '../ui/Chip';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface CoverFieldProps {
  /** The project with the form's unsaved values. */
  project: Project;
  onChangeCover: (coverPhotoId: string | null) => void;
}

function CoverSheet({ project, onChangeCover }: CoverFieldProps) {
  const { closeOverlay } = useCurrentOverlay();

  function selectCover(coverPhotoId: string | null) {
    closeOverlay();
    onChangeCover(coverPhotoId);
  }

  return (
    <Sheet
      title="Choose a cover"
      hasList
      footer={
        <Button
          label="Always use the newest photo"
          variant="secondary"
          className="flex-1"
          onPress={() => selectCover(null)}
        />
      }
    >
      <ProjectPhotoGrid
        projectId={project.id}
        backgroundClass="bg-sheet"
        selectedPhotoId={project.coverPhotoId}
        onPressPhoto={(photo) => selectCover(photo.id)}
      />
    </Sheet>
  );
}

export function CoverField({ project, onChangeCover }: CoverFieldProps) {
  const { openOverlay } = useOverlayControls();
  const hasPhotos = useJournalValue((journal) => getCoverPhoto(journal, project) !== null);

  return (
    <View className="gap-1.5">
      <ProjectCover project={project} className="aspect-[2/1] w-full rounded-feature" frameAspectRatio={2} />
      {hasPhotos ? (
        <View className="absolute bottom-2 right-3">
          <ChipButton
            icon={Image01Icon}
            label="Change cover"
            tone="overlay"
            onPress={() => openOverlay(<CoverSheet project={project} onChangeCover={onChangeCover} />)}
          />
        </View>
      ) : (
        <Text variant="meta" color="muted">
          Add a photo in a session and it becomes the cover.
        </Text>
      )}
    </View>
  );
}
