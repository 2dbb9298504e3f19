import { Header } from '../components/ui/Header';

export function VoiceCaptureScreen() {
  return <Header title="VoiceCapture" />;
}
