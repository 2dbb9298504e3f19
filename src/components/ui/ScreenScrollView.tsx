import { useContext, type ComponentProps } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { GUTTER } from '../../constants/layout';
import { ScreenLayoutContext } from '../../context/ScreenLayoutContext';

/** Leaves room for the error line beneath the focused field. */
const FOCUSED_FIELD_MARGIN = 48;

type ScreenScrollViewProps = ComponentProps<typeof KeyboardAwareScrollView> & { contentClassName?: string };

/** The scrolling content of a `Screen`. It keeps the focused field above the keyboard and the footer. */
export function ScreenScrollView({ contentClassName = 'gap-3 px-4 pt-1', children, ...props }: ScreenScrollViewProps) {
  const { footerHeight, bottomInset } = useContext(ScreenLayoutContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomInset + GUTTER }}
      {...props}
    >
      <View className={`grow ${contentClassName}`}>{children}</View>
    </KeyboardAwareScrollView>
  );
}
