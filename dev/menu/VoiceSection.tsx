import { useStore } from 'zustand';

import { OptionChips } from './OptionChips';
import { Section } from '../../src/components/ui/Section';
import type { DevFakes } from '../devServices';
import { FAKE_SPEECH_MODES } from '../voice/fakeSpeechRecognizer';

function FakeRecognizerSection({ state }: { state: NonNullable<DevFakes['voice']['state']> }) {
  const { mode } = useStore(state);
  return (
    <Section title="Voice">
      <OptionChips
        label="Next recording"
        options={FAKE_SPEECH_MODES}
        value={mode}
        onChange={(newMode) => state.setState({ mode: newMode })}
      />
    </Section>
  );
}

/** Renders nothing on a phone, which uses its real recognizer. */
export function VoiceSection({ fakes }: { fakes: DevFakes }) {
  return fakes.voice.state && <FakeRecognizerSection state={fakes.voice.state} />;
}
