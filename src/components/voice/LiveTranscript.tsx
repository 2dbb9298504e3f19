import { LinearGradient } from 'expo-linear-gradient';
import { useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { LanguageBanner } from './LanguageBanner';
import { useColors } from '../../hooks/useColors';
import { useServices } from '../../hooks/useStores';
import { canClassifyLanguage } from '../../lib/speech/parseTranscript';
import { getTranscriptText } from '../../lib/speech/transcript';
import type { VoiceRecorderStore } from '../../store/voiceRecorderStore';
import { Text } from '../ui/Text';

function SpeechPrompt({ isListening }: { isListening: boolean }) {
  const { locale } = useServices();
  return (
    <View className="gap-2">
      <Text variant="title" style={styles.transcript}>
        {isListening ? 'Go ahead, I’m listening' : 'Getting ready…'}
      </Text>
      <Text color="secondary" className="pb-2">
        Say what you did, what you used, what went wrong and what comes next, in any order.
      </Text>
      {!canClassifyLanguage(locale.languageTag) && <LanguageBanner />}
    </View>
  );
}

/** Fades the lines that scroll out of view. */
function TopFade() {
  const { background } = useColors();
  return <LinearGradient colors={[background, `${background}00`]} style={styles.topFade} />;
}

/** The text heard so far, followed by `children` and scrolled to its end. Words that may still change are muted. */
export function LiveTranscript({ recorder, children }: { recorder: VoiceRecorderStore; children: ReactNode }) {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const transcript = useStore(recorder.state, (state) => state.transcript);
  const isListening = useStore(recorder.state, ({ status }) => status === 'listening' || status === 'stopping');
  const { finalText, interimText } = transcript;
  const scrollToEnd = () => scrollRef.current?.scrollToEnd({ animated: false });

  return (
    <View className="flex-1">
      <ScrollView
        ref={scrollRef}
        contentContainerClassName="grow justify-between gap-4 px-4 pb-3 pt-5"
        onContentSizeChange={scrollToEnd}
        onLayout={scrollToEnd}
      >
        {getTranscriptText(transcript) === '' ? (
          <SpeechPrompt isListening={isListening} />
        ) : (
          <Text variant="title" style={styles.transcript}>
            {finalText === '' ? '' : `${finalText} `}
            <Text variant="title" color="muted" style={styles.transcript}>
              {interimText}
            </Text>
          </Text>
        )}
        {children}
      </ScrollView>
      <TopFade />
    </View>
  );
}

const styles = StyleSheet.create({
  transcript: { fontSize: 22, lineHeight: 31 },
  topFade: { position: 'absolute', top: 0, left: 0, right: 0, height: 20, pointerEvents: 'none' },
});
