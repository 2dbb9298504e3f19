import { useMemo } from 'react';

import type { PhotoEditor } from './PhotoActionBar';
import { PhotoViewer } from './PhotoViewer';
import { getProjectAccess } from '../../domain/gates';
import { getProjectPhotos, getSessionTitle } from '../../domain/projects';
import type { Photo } from '../../domain/records';
import { getLocalStartTime } from '../../domain/time';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useIsPro } from '../../hooks/useIsPro';
import { useJournal } from '../../hooks/useJournal';
import { useOverlayControls } from '../../hooks/useOverlay';
import { useStores } from '../../hooks/useStores';

interface ViewerTarget {
  projectId: string;
  photoId: string;
  /** Limits the viewer to one session. Without it, the viewer pages through the whole project. */
  sessionId?: string;
}

function ProjectPhotoViewer({ projectId, photoId, sessionId }: ViewerTarget) {
  const { projectActions, sessionActions } = useStores();
  const { formatWeekdayDate } = useDateFormatter();
  const journal = useJournal();
  const isPro = useIsPro();
  const project = journal.getProject(projectId);
  const isDraft = sessionId !== undefined && journal.getSession(sessionId)?.state === 'draft';
  const isEditable = project !== undefined && (isDraft || getProjectAccess(journal, project, isPro) !== 'readOnly');
  const photos = useMemo(
    () => (sessionId === undefined ? getProjectPhotos(journal, projectId) : [...journal.getPhotos(sessionId)]),
    [journal, projectId, sessionId],
  );

  function getHeading(photo: Photo) {
    const session = journal.getRecord('sessions', photo.sessionId);
    if (session === undefined) throw new Error(`Photo ${photo.id} is listed without its session ${photo.sessionId}`);
    return { title: getSessionTitle(journal, session), dateText: formatWeekdayDate(getLocalStartTime(session)) };
  }

  const editor: PhotoEditor = {
    setCaption: (photo, caption) => sessionActions.setPhotoCaption(photo.id, caption),
    setCover: (photo) => projectActions.updateProject(projectId, { coverPhotoId: photo.id }),
    removePhoto: sessionActions.removePhoto,
  };

  return (
    <PhotoViewer
      photos={photos}
      initialPhotoId={photoId}
      coverPhotoId={project?.coverPhotoId ?? null}
      getHeading={getHeading}
      editor={isEditable ? editor : null}
    />
  );
}

/** Returns a function that opens the viewer on saved photos. Its edits apply to the journal at once. */
export function useProjectPhotoViewer(): (target: ViewerTarget) => void {
  const { openOverlay } = useOverlayControls();
  return (target) => openOverlay(<ProjectPhotoViewer {...target} />);
}
