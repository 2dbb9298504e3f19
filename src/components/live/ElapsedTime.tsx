import { Text, View } from 'react-native';

import { formatElapsedTime } from '../../domain/duration';
import { useElapsedSec } from '../../hooks/useElapsedSec';

// In em. The zero is the widest digit.
const MAX_DIGIT_WIDTH = 0.71;
const COLON_WIDTH = 0.26;
const LINE_HEIGHT_RATIO = 1.125;

const getMaxWidth = (character: string) => (character === ':' ? COLON_WIDTH : MAX_DIGIT_WIDTH);

interface ElapsedTimeProps {
  sessionId: string;
  maxFontSize: number;
  /** The font size is reduced until the time fits this width. */
  maxWidth?: number;
}

/**
 * The only component that renders on a timer tick. DM Sans has no tabular figures, so the time is left-aligned in a
 * view of fixed width: a digit then moves only in a tick that also changes it.
 */
export function ElapsedTime({ sessionId, maxFontSize, maxWidth = Infinity }: ElapsedTimeProps) {
  const elapsedText = formatElapsedTime(useElapsedSec(sessionId));
  const widthEm = [...elapsedText].reduce((width, character) => width + getMaxWidth(character), 0);
  const fontSize = Math.min(maxFontSize, Math.floor(maxWidth / widthEm));

  return (
    <View
      accessible
      role="timer"
      aria-label={elapsedText}
      className="justify-center"
      style={{ width: fontSize * widthEm, height: maxFontSize * LINE_HEIGHT_RATIO }}
    >
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        ellipsizeMode="clip"
        className="font-heading text-foreground"
        style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
      >
        {elapsedText}
      </Text>
    </View>
  );
}
