import { useEffect, useEffectEvent, useRef } from 'react';

import { useStackReset, type RootNavigation } from './useStackReset';
import { useConfirmDiscard } from '../components/ui/ConfirmDialog';
import { resolveLink, type LinkTarget } from '../domain/links';
import { useOverlayControls } from '../hooks/useOverlay';
import { useStartWork } from '../hooks/useStartWork';
import { useStores } from '../hooks/useStores';

/** Follows the link that launched the app, and each later one. Render it after the navigator. */
export function LinkHandler({ navigation }: { navigation: RootNavigation }) {
  const { services, journalStore, toastStore } = useStores();
  const { linkSource } = services;
  const { closeOverlaysExceptPrompts, hasUnsavedOverlay } = useOverlayControls();
  const confirmDiscard = useConfirmDiscard();
  const resetStack = useStackReset(navigation);
  const startWork = useStartWork();
  // A link that arrives while the discard dialog is open replaces the one that opened it.
  const latestTarget = useRef<LinkTarget>({ type: 'projects' });

  function openLatestTarget() {
    const target = latestTarget.current;
    closeOverlaysExceptPrompts();
    resetStack('projectId' in target ? target.projectId : null, () => {
      if (target.type === 'start') startWork(target.projectId);
      if (target.type === 'notFound') toastStore.showInfo('That project couldn’t be found. It may have been deleted.');
    });
  }

  const followPendingLink = useEffectEvent(() => {
    const url = linkSource.consumePendingUrl();
    const target = url === null ? null : resolveLink(journalStore.getJournal(), url);
    if (target === null) return;

    latestTarget.current = target;
    if (hasUnsavedOverlay()) confirmDiscard(openLatestTarget);
    else openLatestTarget();
  });

  useEffect(() => {
    // Subscribe first: a URL that arrives between the two calls would otherwise stay pending.
    const unsubscribe = linkSource.onUrlReceived(() => followPendingLink());
    followPendingLink();
    return unsubscribe;
  }, [linkSource]);

  return null;
}
