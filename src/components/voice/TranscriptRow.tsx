import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import { useStore } from 'zustand';

import { useOverlayControls } from '../../hooks/useOverlay';
import type { VoiceReviewStore } from '../../store/voiceReviewStore';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function TranscriptSheet({ transcript }: { transcript: string }) {
  return (
    <Sheet title="Transcript">
      <Text selectable className="rounded-card bg-card p-3.5">
        {transcript}
      </Text>
    </Sheet>
  );
}

export function TranscriptRow({ review }: { review: VoiceReviewStore }) {
  const { openOverlay } = useOverlayControls();
  const transcript = useStore(review.state, (draft) => draft.transcript);

  return (
    <Touchable
      aria-label="Transcript"
      className="min-h-11 flex-row items-center gap-2 rounded-card border border-border pl-3.5 pr-2.5"
      onPress={() => openOverlay(<TranscriptSheet transcript={transcript} />)}
    >
      <Text variant="chip" color="accent">
        Transcript
      </Text>
      <Text variant="meta" color="muted" numberOfLines={1} className="flex-1">
        {`“${transcript}”`}
      </Text>
      <Icon icon={ArrowRight01Icon} size={20} color="muted" />
    </Touchable>
  );
}
