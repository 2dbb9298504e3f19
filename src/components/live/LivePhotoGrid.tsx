import Image01Icon from '@hugeicons/core-free-icons/Image01Icon';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { LiveItem } from './LiveScrollView';
import { useJournalValue } from '../../hooks/useJournal';
import { useStores } from '../../hooks/useStores';
import { PhotoTile } from '../photos/PhotoTile';
import { AddPhotoTile, PendingPhotoTile, PhotoTileGrid } from '../photos/PhotoTileGrid';
import { usePhotoSource } from '../photos/usePhotoSource';
import { useProjectPhotoViewer } from '../viewer/useProjectPhotoViewer';

export function LivePhotoGrid({ sessionId, projectId }: { sessionId: string; projectId: string }) {
  const { photoImportStore } = useStores();
  const { pickFromLibrary } = usePhotoSource();
  const openViewer = useProjectPhotoViewer();
  const photos = useJournalValue((journal) => journal.getPhotos(sessionId));
  const { imports, pickerTarget } = useStore(photoImportStore.state);
  const isPicking = pickerTarget?.sessionId === sessionId;
  const pendingPhotos = imports.filter(
    (photoImport) => photoImport.sessionId === sessionId && !photos.some(({ id }) => id === photoImport.id),
  );
  const libraryTile = (
    <AddPhotoTile
      icon={Image01Icon}
      label="Library"
      onPress={() => photoImportStore.importPhotos(sessionId, pickFromLibrary)}
    />
  );
  if (photos.length === 0 && pendingPhotos.length === 0 && !isPicking)
    return <View className="h-24">{libraryTile}</View>;

  return (
    <PhotoTileGrid>
      {photos.map((photo, index) => (
        <PhotoTile
          key={photo.id}
          photo={photo}
          label={`Photo ${index + 1}`}
          className="flex-1"
          onPress={() => openViewer({ projectId, sessionId, photoId: photo.id })}
        />
      ))}
      {pendingPhotos.map((photo) => (
        <PendingPhotoTile key={photo.id} photo={photo} />
      ))}
      {isPicking && (
        <LiveItem className="flex-1">
          <PendingPhotoTile />
        </LiveItem>
      )}
      {libraryTile}
    </PhotoTileGrid>
  );
}
