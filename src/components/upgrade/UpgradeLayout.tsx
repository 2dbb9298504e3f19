import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CoverFan } from './CoverFan';
import { useGoBack } from '../../hooks/useGoBack';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { ScreenScrollView } from '../ui/ScreenScrollView';

const MIN_COVER_HEIGHT = 56;
/** Relative to the window width. Larger covers would reach under the close button. */
const MAX_COVER_HEIGHT_RATIO = 0.335;
/** The height that everything but the covers needs in order to fit without scrolling. */
const RESERVED_HEIGHT = 600;
/** Above this font scale the footer would leave too little room, so it scrolls with the content. */
const MAX_PINNED_FOOTER_FONT_SCALE = 1.3;

/** The user's covers and a close button, above a rounded panel that scrolls. */
export function UpgradeLayout({ footer, children }: { footer: ReactNode; children: ReactNode }) {
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowDimensions();
  const availableHeight = height - insets.top - insets.bottom - RESERVED_HEIGHT;
  const coverHeight = Math.min(width * MAX_COVER_HEIGHT_RATIO, Math.max(MIN_COVER_HEIGHT, availableHeight));
  const isFooterPinned = fontScale <= MAX_PINNED_FOOTER_FONT_SCALE;

  return (
    <Screen isEdgeToEdge footer={isFooterPinned && <View className="border-t border-border px-4 pt-3">{footer}</View>}>
      <View className="flex-1 bg-accent-tint" style={{ paddingTop: insets.top }}>
        <View className="py-3.5">
          <CoverFan height={coverHeight} />
          <IconButton
            icon={Cancel01Icon}
            label="Close"
            variant="raised"
            color="foreground"
            className="absolute left-3 top-1"
            onPress={goBack}
          />
        </View>
        <View className="flex-1 overflow-hidden rounded-t-sheet bg-background">
          <ScreenScrollView contentClassName="gap-3 px-4 pt-4">
            {children}
            {!isFooterPinned && footer}
          </ScreenScrollView>
        </View>
      </View>
    </Screen>
  );
}
