import { useJournalValue } from '../../hooks/useJournal';
import { useRecordingSessionId } from '../../hooks/useRecording';
import { RemoteDraftBanner } from '../session/RemoteDraftBanner';

export function RemoteDraftList({ projectId }: { projectId: string }) {
  const recordingSessionId = useRecordingSessionId(projectId);
  return useJournalValue((journal) => journal.getSessions(projectId))
    .filter((session) => session.state === 'draft' && session.id !== recordingSessionId)
    .map((session) => <RemoteDraftBanner key={session.id} session={session} />);
}
