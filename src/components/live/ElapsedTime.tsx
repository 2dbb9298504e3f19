import { Text, View } from 'react-native';

import { formatElapsedTime } from '../../domain/duration';
import { useElapsedSec } from '../../hooks/useElapsedSec';

// DM Sans has no tabular figures, so each character gets a cell of fixed width. Widths are in em.
const DIGIT_WIDTH = 0.64;
const COLON_WIDTH = 0.26;
const LINE_HEIGHT_RATIO = 1.125;

const getCharacterWidth = (character: string) => (character === ':' ? COLON_WIDTH : DIGIT_WIDTH);

interface ElapsedTimeProps {
  sessionId: string;
  maxFontSize: number;
  /** The font size is reduced until the time fits this width. */
  maxWidth?: number;
}

/** The only component that renders on a timer tick. */
export function ElapsedTime({ sessionId, maxFontSize, maxWidth = Infinity }: ElapsedTimeProps) {
  const elapsedText = formatElapsedTime(useElapsedSec(sessionId));
  const characters = [...elapsedText];
  const totalWidthEm = characters.reduce((width, character) => width + getCharacterWidth(character), 0);
  const fontSize = Math.min(maxFontSize, Math.floor(maxWidth / totalWidthEm));

  return (
    <View
      accessible
      role="timer"
      aria-label={elapsedText}
      className="flex-row items-center"
      style={{ height: maxFontSize * LINE_HEIGHT_RATIO }}
    >
      {characters.map((character, index) => (
        <View key={index} className="items-center" style={{ width: fontSize * getCharacterWidth(character) }}>
          <Text
            allowFontScaling={false}
            className="text-center font-heading text-foreground"
            style={{ fontSize, width: fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
          >
            {character}
          </Text>
        </View>
      ))}
    </View>
  );
}
