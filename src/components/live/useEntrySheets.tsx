import { LiveNextStepSheet } from './LiveNextStepSheet';
import type { Recording } from '../../domain/recording';
import { useOverlayControls } from '../../hooks/useOverlay';
import { useStores } from '../../hooks/useStores';
import { IssueSheet } from '../session/IssueSheet';
import { MaterialSheet } from '../session/MaterialSheet';

type EntryType = 'material' | 'issue' | 'nextStep';

/** Returns a function that opens a sheet for adding to the session. Each sheet keeps its typed text in the recording. */
export function useEntrySheets(sessionId: string, projectId: string): (entryType: EntryType) => void {
  const { journalStore, recordingStore, entryActions } = useStores();
  const { openOverlay } = useOverlayControls();

  function renderSheet(entryType: EntryType, recording: Recording) {
    if (entryType === 'nextStep') return <LiveNextStepSheet recording={recording} projectId={projectId} />;
    if (entryType === 'issue') {
      return (
        <IssueSheet
          mode="add"
          initialText={recording.issueText}
          onChangeText={(issueText) => entryActions.setInputs(sessionId, { issueText })}
          onSubmit={() => entryActions.addTypedIssue(sessionId)}
        />
      );
    }
    return (
      <MaterialSheet
        mode="add"
        projectId={projectId}
        initialInput={recording.materialInput}
        addedNames={journalStore
          .getJournal()
          .getMaterialUses(sessionId)
          .map((use) => use.materialName)}
        onChangeInput={(materialInput) => entryActions.setInputs(sessionId, { materialInput })}
        onSubmit={(material) => entryActions.addMaterial(sessionId, material)}
      />
    );
  }

  return (entryType) => {
    const recording = recordingStore.getRecording(sessionId);
    if (recording !== undefined) openOverlay(renderSheet(entryType, recording));
  };
}
