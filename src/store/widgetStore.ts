import type { CoreStores } from './coreStores';
import { buildWidgetSnapshot } from '../domain/widgetSnapshot';
import { createSerialQueue } from '../lib/tasks/serialQueue';
import type { Unsubscribe } from '../services/System';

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
    const unsubscribeFromJournal = journalStore.state.subscribe(queuePublish);
    const unsubscribeFromAppState = system.onAppStateChange(queuePublish);
    return () => {
      unsubscribeFromJournal();
      unsubscribeFromAppState();
    };
  }

  return { startPublishing };
}
