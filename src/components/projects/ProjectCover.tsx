import { View } from 'react-native';

import { getCoverPhoto } from '../../domain/projects';
import type { Project } from '../../domain/records';
import { useJournalValue } from '../../hooks/useJournal';
import { usePhotoUriLookup } from '../../hooks/usePhotoUri';
import { CategoryArtwork } from '../illustrations/CategoryArtwork';
import { PhotoImage } from '../photos/PhotoImage';

interface ProjectCoverProps {
  project: Project;
  /** Sets the size and corner radius. */
  className?: string;
  frameAspectRatio?: number;
}

/** The cover photo, or the category's artwork if there is none or its file is on another device. */
export function ProjectCover({ project, className = 'h-11 w-11 rounded-photo', frameAspectRatio }: ProjectCoverProps) {
  const getPhotoUri = usePhotoUriLookup();
  const photo = useJournalValue((journal) => getCoverPhoto(journal, project));

  return (
    <View className={`overflow-hidden ${className}`}>
      {photo !== null && getPhotoUri(photo.id) !== null ? (
        <PhotoImage photo={photo} frameAspectRatio={frameAspectRatio} />
      ) : (
        <CategoryArtwork category={project.category} />
      )}
    </View>
  );
}
