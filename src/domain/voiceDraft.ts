import type { Journal } from './journal';
import { getCompleteStepEdits, getNewStepCreatedAt, getOpenSteps } from './nextSteps';
import { joinNotes } from './notes';
import { getNextPhotoOrder } from './projects';
import { createIssue, createMaterialUse, createNextStep } from './recordFactories';
import type { Project, RecordSet, Session } from './records';
import type { SessionFormValues } from './sessionForm';
import { formatItem, getItemMaterial, getListItems, type VoiceItem } from './voiceItems';

/** The unsaved contents of the voice review, apart from its photos. */
export interface VoiceDraft {
  /** The text from which `items` were classified. */
  transcript: string;
  /** False if any of `transcript` went under work because of its language. */
  isEnglish: boolean;
  items: readonly VoiceItem[];
  hasEditedItems: boolean;
  spokenDurationSec: number | null;
  typedDurationSec: number | null;
  /** The user's choice on marking done the step that Resume shows, or `null` until they make one. */
  isShownStepChecked: boolean | null;
  /** If the project has a session in progress on this device, Save adds the capture to it. */
  joinsRecording: boolean;
}

export const EMPTY_VOICE_DRAFT: VoiceDraft = {
  transcript: '',
  isEnglish: true,
  items: [],
  hasEditedItems: false,
  spokenDurationSec: null,
  typedDurationSec: null,
  isShownStepChecked: null,
  joinsRecording: false,
};

export function getDraftDurationSec(draft: VoiceDraft): number {
  return draft.typedDurationSec ?? draft.spokenDurationSec ?? 0;
}

/** By default a new next step replaces the shown one, as in a live session. */
export function shouldCompleteShownStep(draft: VoiceDraft): boolean {
  return draft.isShownStepChecked ?? getListItems(draft.items, 'nextSteps').length > 0;
}

/** Returns the words that `transcript` adds after the draft's transcript, or `null` if it changes earlier words. */
export function getAppendedText(draft: VoiceDraft, transcript: string): string | null {
  const appendedText = transcript.slice(draft.transcript.length);
  return transcript.startsWith(draft.transcript) && !/^\S/.test(appendedText) ? appendedText.trim() : null;
}

/** Returns the session's child records for the materials and issues of `draft`. */
export function createDraftEntries({ items }: VoiceDraft, sessionId: string, createId: () => string) {
  return {
    materialUses: getListItems(items, 'materials').map((item) =>
      createMaterialUse({ id: createId(), sessionId, ...getItemMaterial(item) }),
    ),
    issues: getListItems(items, 'issues').map((item) =>
      createIssue({ id: createId(), sessionId, text: formatItem(item) }),
    ),
  };
}

/** Returns the edits that append the notes and children of `values` to `targetSession`, whose duration is unchanged. */
export function getAppendEdits(journal: Journal, targetSession: Session, values: SessionFormValues): RecordSet {
  const sessionId = targetSession.id;
  const firstOrder = getNextPhotoOrder(journal, sessionId);
  return {
    sessions: [{ ...targetSession, notes: joinNotes([targetSession.notes, values.session.notes]) }],
    photos: values.photos.map((photo, index) => ({ ...photo, sessionId, order: firstOrder + index })),
    materialUses: values.materialUses.map((materialUse) => ({ ...materialUse, sessionId })),
    issues: values.issues.map((issue) => ({ ...issue, sessionId })),
  };
}

export function getDraftStepEdits(
  draft: VoiceDraft,
  project: Project,
  { journal, nowMs, createId }: { journal: Journal; nowMs: number; createId: () => string },
): RecordSet {
  const [shownStep] = getOpenSteps(journal, project);
  const edits = shownStep && shouldCompleteShownStep(draft) ? getCompleteStepEdits(journal, project, shownStep) : {};

  // Resume shows the newest step, so the first one spoken gets the highest createdAt.
  const minCreatedAt = getNewStepCreatedAt(journal, project.id, nowMs);
  const newSteps = getListItems(draft.items, 'nextSteps')
    .reverse()
    .map((item, index) =>
      createNextStep({
        id: createId(),
        projectId: project.id,
        text: formatItem(item),
        createdAt: minCreatedAt + index,
      }),
    );
  return { ...edits, nextSteps: [...(edits.nextSteps ?? []), ...newSteps] };
}
