import type { CoreStores } from './coreStores';
import type { JournalState } from './journalStore';
import { COLLECTION_NAMES, getChangedFields } from '../domain/records';
import { buildWidgetSnapshot } from '../domain/widgetSnapshot';
import { createSerialQueue } from '../lib/tasks/serialQueue';
import type { Unsubscribe } from '../services/System';

const UNPUBLISHED_SESSION_FIELDS = ['durationSec', 'notes', 'updatedAt', 'uploadState'];

/** False for an autosave, a note, and the server's acknowledgement of either. */
function canChangeSnapshot({ journal, lastChanges, replacedSessions }: JournalState): boolean {
  const recordCount = COLLECTION_NAMES.reduce((count, name) => count + (lastChanges[name]?.length ?? 0), 0);
  if (recordCount > replacedSessions.length) return true;
  return replacedSessions.some((previousSession) => {
    const session = journal.getRecord('sessions', previousSession.id) ?? previousSession;
    const changedFields = Object.keys(getChangedFields(previousSession, session));
    return changedFields.some((field) => !UNPUBLISHED_SESSION_FIELDS.includes(field));
  });
}

/** Keeps the published widget snapshot equal to the journal's. */
export function createWidgetStore({ services, journalStore }: CoreStores) {
  const { widgetPublisher, system } = services;
  const runSerially = createSerialQueue();
  let publishedJson: string | null = null;
  let isPublishQueued = false;

  async function publishChangedSnapshot(): Promise<void> {
    isPublishQueued = false;
    publishedJson ??= await widgetPublisher.readSnapshot();
    const snapshotJson = JSON.stringify(buildWidgetSnapshot(journalStore.getJournal()));
    if (snapshotJson === publishedJson) return;
    await widgetPublisher.publishSnapshot(snapshotJson);
    publishedJson = snapshotJson;
  }

  function queuePublish(): void {
    if (isPublishQueued) return;
    isPublishQueued = true;
    // A failure leaves publishedJson unchanged, so the next journal or app state change retries.
    void Promise.allSettled([runSerially(publishChangedSnapshot)]);
  }

  function startPublishing(): Unsubscribe {
    queuePublish();
    const unsubscribeFromJournal = journalStore.state.subscribe((state) => canChangeSnapshot(state) && queuePublish());
    const unsubscribeFromAppState = system.onAppStateChange(queuePublish);
    return () => {
      unsubscribeFromJournal();
      unsubscribeFromAppState();
    };
  }

  return { startPublishing };
}
