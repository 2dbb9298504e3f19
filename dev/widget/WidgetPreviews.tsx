import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import Notebook01Icon from '@hugeicons/core-free-icons/Notebook01Icon';
import { StyleSheet, View } from 'react-native';

import { SmallWidgetPreview } from './SmallWidgetPreview';
import { useOpenLink } from './useOpenLink';
import { GradientFill } from '../../src/components/ui/GradientFill';
import { Icon } from '../../src/components/ui/Icon';
import { Text } from '../../src/components/ui/Text';
import { Touchable } from '../../src/components/ui/Touchable';
import { PROJECTS_URL } from '../../src/domain/links';
import type { WidgetSnapshot } from '../../src/domain/widgetSnapshot';

const CLOCK_FONT = { fontSize: 64, lineHeight: 64 };
const TITLE_FONT = { fontSize: 15, lineHeight: 20 };

/** Draws the inline, rectangular and small widgets with the app's components. A press opens the widget's link. */
export function WidgetPreviews({ snapshot }: { snapshot: WidgetSnapshot }) {
  const openLink = useOpenLink();
  const { lastProject, emptyTitle } = snapshot;
  const title = lastProject?.title ?? emptyTitle;
  const openWidgetLink = () => openLink(lastProject?.openUrl ?? PROJECTS_URL);

  return (
    <View className="items-center overflow-hidden rounded-feature bg-primary" style={styles.wallpaper}>
      <GradientFill />
      <Touchable aria-label="Inline widget" className="min-h-11 max-w-full justify-center" onPress={openWidgetLink}>
        <Text variant="heading" color="on-primary" numberOfLines={1} allowFontScaling={false}>
          {title}
        </Text>
      </Touchable>
      <Text aria-hidden variant="heading" color="on-primary" allowFontScaling={false} style={CLOCK_FONT}>
        9:41
      </Text>
      <Touchable
        aria-label="Lock Screen widget"
        className="flex-row items-center gap-2 overflow-hidden rounded-card"
        style={styles.rectangularWidget}
        onPress={openWidgetLink}
      >
        <View className="absolute inset-0 bg-on-primary" style={styles.widgetBackground} />
        <Icon icon={lastProject === null ? Add01Icon : Notebook01Icon} size={20} color="on-primary" />
        <Text
          variant="heading"
          color="on-primary"
          numberOfLines={2}
          allowFontScaling={false}
          className="flex-1"
          style={TITLE_FONT}
        >
          {title}
        </Text>
      </Touchable>
      <SmallWidgetPreview snapshot={snapshot} onPress={openWidgetLink} />
    </View>
  );
}

const styles = StyleSheet.create({
  wallpaper: { padding: 24, paddingTop: 8 },
  rectangularWidget: { width: 158, height: 64, marginTop: 8, marginBottom: 20, paddingHorizontal: 12 },
  widgetBackground: { opacity: 0.15 },
});
