import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import Download01Icon from '@hugeicons/core-free-icons/Download01Icon';
import MicOff01Icon from '@hugeicons/core-free-icons/MicOff01Icon';
import PauseIcon from '@hugeicons/core-free-icons/PauseIcon';

import type { RecorderEndReason } from '../../store/voiceRecorderStore';
import type { IconData } from '../ui/Icon';
import type { Tone } from '../ui/tones';

interface RecorderNotice {
  icon: IconData;
  tone: Tone;
  title: string;
  message: string;
}

const PAUSED_NOTICE: RecorderNotice = {
  icon: PauseIcon,
  tone: 'accent',
  title: 'Recording paused',
  message: 'Nothing is lost. Carry on when you’re ready.',
};

export const RECORDER_NOTICES: Record<RecorderEndReason, RecorderNotice> = {
  stopped: PAUSED_NOTICE,
  interrupted: PAUSED_NOTICE,
  timeLimit: {
    icon: Clock01Icon,
    tone: 'accent',
    title: 'That’s three minutes',
    message: 'Everything you said is kept. You can type the rest.',
  },
  silence: {
    icon: MicOff01Icon,
    tone: 'accent',
    title: 'Didn’t catch anything',
    message: 'Hold the phone a little closer, or move away from anything noisy.',
  },
  denied: {
    icon: MicOff01Icon,
    tone: 'issue',
    title: 'Benchnote can’t listen yet',
    message: 'Allow the microphone in your phone’s settings. The audio never leaves this phone.',
  },
  failed: {
    icon: MicOff01Icon,
    tone: 'issue',
    title: 'Recording didn’t work',
    message: 'A call or another app may be using the microphone.',
  },
  unavailable: {
    icon: MicOff01Icon,
    tone: 'issue',
    title: 'Speech isn’t available here',
    message:
      'Dictation is off, or this phone can’t recognize your language offline. Benchnote never sends audio away, so type it instead.',
  },
  languageMissing: {
    icon: Download01Icon,
    tone: 'accent',
    title: 'Your language isn’t installed',
    message: 'Your phone needs a one-time download to recognize speech offline. Until then, you can type.',
  },
};
