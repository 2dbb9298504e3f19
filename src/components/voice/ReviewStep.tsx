import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { LanguageBanner } from './LanguageBanner';
import { RecordingChoice } from './RecordingChoice';
import { ReviewList } from './ReviewList';
import { ShownStepChoice } from './ShownStepChoice';
import type { StepProps } from './stepProps';
import { TranscriptRow } from './TranscriptRow';
import { formatDuration } from '../../domain/duration';
import { getDraftDurationSec } from '../../domain/voiceDraft';
import { VOICE_LIST_NAMES } from '../../domain/voiceItems';
import { MAX_VOICE_PHOTO_COUNT } from '../../domain/voiceLimits';
import { useScreenBackPress } from '../../hooks/useBackPress';
import { useGoBack } from '../../hooks/useGoBack';
import { useOverlayControls } from '../../hooks/useOverlay';
import { useRecordingSessionId } from '../../hooks/useRecording';
import type { VoiceReviewStore } from '../../store/voiceReviewStore';
import { DurationSheet } from '../session/DurationSheet';
import { FormBanner } from '../sessionEdit/FormBanner';
import { PhotosSection } from '../sessionEdit/PhotosSection';
import { SaveButton } from '../sessionEdit/SaveButton';
import { Button } from '../ui/Button';
import { ChipButton } from '../ui/Chip';
import { DeferredMount } from '../ui/DeferredMount';
import { Header } from '../ui/Header';
import { Screen, ScreenFooter } from '../ui/Screen';
import { ScreenScrollView } from '../ui/ScreenScrollView';

function DurationButton({ review }: { review: VoiceReviewStore }) {
  const { openOverlay } = useOverlayControls();
  const durationSec = useStore(review.state, getDraftDurationSec);
  const joinsRecording = useStore(review.state, (draft) => draft.joinsRecording);
  const hasRecording = useRecordingSessionId(review.projectId) !== undefined;
  if (joinsRecording && hasRecording) return null;

  return (
    <View className="max-w-[45%] pr-2.5">
      <ChipButton
        label={durationSec === 0 ? 'Add time' : formatDuration(durationSec)}
        aria-label={`Time worked, ${formatDuration(durationSec)}`}
        icon={Clock01Icon}
        tone={durationSec === 0 ? 'accent' : 'card'}
        onPress={() => openOverlay(<DurationSheet initialDurationSec={durationSec} onSubmit={review.setDuration} />)}
      />
    </View>
  );
}

/** Blocks touches during Save, which has already read the draft while it waits for photos. */
function EditGuard({ review, children }: { review: VoiceReviewStore; children: ReactNode }) {
  const isEditing = useStore(review.form.state, ({ status }) => status === 'editing');
  return (
    <View collapsable={false} className="flex-1" style={{ pointerEvents: isEditing ? 'auto' : 'none' }}>
      {children}
    </View>
  );
}

function ReviewContent({ capture }: Pick<StepProps, 'capture'>) {
  const { review } = capture;
  const isEnglish = useStore(review.state, (draft) => draft.isEnglish);
  // The latest handler runs first. This component mounts after the navigator has registered its own, even at launch.
  useScreenBackPress(capture.closeReview);

  return (
    <ScreenScrollView>
      <FormBanner form={review.form} />
      <RecordingChoice review={review} />
      <TranscriptRow review={review} />
      {!isEnglish && <LanguageBanner />}
      {VOICE_LIST_NAMES.map((listName) => (
        <ReviewList key={listName} review={review} listName={listName} />
      ))}
      <ShownStepChoice review={review} />
      <PhotosSection
        form={review.form}
        isReadOnly={false}
        viewerTitle="Voice capture"
        maxCount={MAX_VOICE_PHOTO_COUNT}
        onAdd={review.addPhotos}
      />
    </ScreenScrollView>
  );
}

export function ReviewStep({ capture, onSubmit }: StepProps) {
  const { review } = capture;
  const goBack = useGoBack();

  return (
    <EditGuard review={review}>
      <Screen
        header={
          <Header title="Review" subtitle="Nothing is saved yet" onBack={capture.closeReview}>
            <DurationButton review={review} />
          </Header>
        }
        footer={
          <ScreenFooter>
            <Button label="Discard" variant="outline" className="flex-1" onPress={goBack} />
            <SaveButton form={review.form} onPress={onSubmit} />
          </ScreenFooter>
        }
      >
        <DeferredMount>
          <ReviewContent capture={capture} />
        </DeferredMount>
      </Screen>
    </EditGuard>
  );
}
