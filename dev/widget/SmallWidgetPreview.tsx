import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import Notebook01Icon from '@hugeicons/core-free-icons/Notebook01Icon';
import { View } from 'react-native';

import { GradientFill } from '../../src/components/ui/GradientFill';
import { Icon } from '../../src/components/ui/Icon';
import { Text } from '../../src/components/ui/Text';
import { Touchable } from '../../src/components/ui/Touchable';
import { getWidgetLayout, WIDGET_METRICS } from '../../src/domain/widgetLayout';
import { NEXT_STEP_PROMPT, type ProjectSnapshot, type WidgetSnapshot } from '../../src/domain/widgetSnapshot';

/** The small widget's edge on a 390 pt iPhone. */
const WIDGET_SIZE = 158;

const { padding, radius, badgeSize, badgeRadius, badgeGap, iconSize } = WIDGET_METRICS;
const layout = getWidgetLayout(WIDGET_SIZE, 1);
const badgeStyle = { width: badgeSize, height: badgeSize, borderRadius: badgeRadius, marginBottom: badgeGap };

function ProjectContent({ project }: { project: ProjectSnapshot }) {
  return (
    <>
      <View className="items-center justify-center overflow-hidden" style={badgeStyle}>
        <GradientFill />
        <Icon icon={Notebook01Icon} size={iconSize} color="on-primary" />
      </View>
      <Text variant="heading" allowFontScaling={false} numberOfLines={layout.titleLineCount} style={layout.titleFont}>
        {project.title}
      </Text>
      <View className="flex-1" />
      <Text variant="chip" color="accent" allowFontScaling={false} style={layout.labelFont}>
        Next step
      </Text>
      <Text
        color={project.nextStep === null ? 'muted' : 'foreground'}
        allowFontScaling={false}
        numberOfLines={layout.stepLineCount}
        style={layout.stepFont}
      >
        {project.nextStep ?? NEXT_STEP_PROMPT}
      </Text>
    </>
  );
}

function EmptyContent({ title }: { title: string }) {
  return (
    <>
      <View className="items-center justify-center bg-accent-tint" style={badgeStyle}>
        <Icon icon={Add01Icon} size={iconSize} color="accent" />
      </View>
      <View className="flex-1" />
      <Text variant="heading" allowFontScaling={false} style={layout.titleFont}>
        {title}
      </Text>
    </>
  );
}

export function SmallWidgetPreview({ snapshot, onPress }: { snapshot: WidgetSnapshot; onPress: () => void }) {
  const { lastProject, emptyTitle } = snapshot;
  return (
    <Touchable
      aria-label="Home Screen widget"
      className="bg-sheet"
      style={{ width: WIDGET_SIZE, height: WIDGET_SIZE, padding, borderRadius: radius }}
      onPress={onPress}
    >
      {lastProject === null ? <EmptyContent title={emptyTitle} /> : <ProjectContent project={lastProject} />}
    </Touchable>
  );
}
