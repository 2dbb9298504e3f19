import type { DevFakes } from '../devServices';

export function VoiceSection(_props: { fakes: DevFakes }) {
  return null;
}
