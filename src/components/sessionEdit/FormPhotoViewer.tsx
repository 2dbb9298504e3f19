import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { SectionProps } from './sectionProps';
import { getLocalStartTime } from '../../domain/time';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useJournalValue } from '../../hooks/useJournal';
import type { SessionFormStore } from '../../store/sessionFormStore';
import type { PhotoEditor } from '../viewer/PhotoActionBar';
import { PhotoViewer } from '../viewer/PhotoViewer';

export function createFormPhotoEditor(form: SessionFormStore): PhotoEditor {
  return {
    setCaption: (photo, caption) => form.putItem('photos', { ...photo, caption }),
    setCover: (photo) => form.setValues({ coverPhotoId: photo.id }),
    removePhoto: (photo) => form.removeItem('photos', photo),
  };
}

/** The viewer on the photos of a session form. Its edits are part of the form, and wait for Save. */
export function FormPhotoViewer({
  form,
  isReadOnly,
  title,
  initialPhotoId,
}: SectionProps & { title: string; initialPhotoId: string }) {
  const { formatWeekdayDate } = useDateFormatter();
  const values = useStore(form.state, (state) => state.values);
  const photos = useMemo(() => [...values.photos], [values.photos]);
  const savedCoverPhotoId = useJournalValue(
    (journal) => journal.getProject(values.session.projectId)?.coverPhotoId ?? null,
  );

  return (
    <PhotoViewer
      photos={photos}
      initialPhotoId={initialPhotoId}
      coverPhotoId={values.coverPhotoId ?? savedCoverPhotoId}
      getHeading={() => ({ title, dateText: formatWeekdayDate(getLocalStartTime(values.session)) })}
      editor={isReadOnly ? null : createFormPhotoEditor(form)}
    />
  );
}
