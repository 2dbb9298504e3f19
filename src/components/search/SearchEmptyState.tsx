import type { ComponentProps } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Illustration } from '../illustrations/Illustration';
import { EmptyState } from '../ui/EmptyState';
import { ScreenScrollView } from '../ui/ScreenScrollView';

const MAX_SHORT_WINDOW_HEIGHT = 740;
const SMALL_ILLUSTRATION_WIDTH = 150;

/** Keeps the text and its action in view: the illustration shrinks on a short phone, and is hidden by the keyboard. */
export function SearchEmptyState({ illustration, ...props }: ComponentProps<typeof EmptyState>) {
  const isKeyboardOpen = useKeyboardState((keyboard) => keyboard.isVisible);
  const isShortWindow = useWindowDimensions().height <= MAX_SHORT_WINDOW_HEIGHT;

  return (
    <ScreenScrollView contentClassName={`px-4 pt-2 ${isKeyboardOpen ? 'justify-start' : 'justify-center'}`}>
      {illustration && !isKeyboardOpen && (
        <View className="items-center">
          <Illustration name={illustration} width={isShortWindow ? SMALL_ILLUSTRATION_WIDTH : undefined} />
        </View>
      )}
      <View>
        <EmptyState {...props} />
      </View>
    </ScreenScrollView>
  );
}
