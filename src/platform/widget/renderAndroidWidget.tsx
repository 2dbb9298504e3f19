import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import Notebook01Icon from '@hugeicons/core-free-icons/Notebook01Icon';
import type { IconSvgElement } from '@hugeicons/react-native';
import { PixelRatio } from 'react-native';
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type FlexWidgetStyle,
  type HexColor,
  type TextWidgetProps,
} from 'react-native-android-widget';

import { DARK_COLORS, LIGHT_COLORS, PRIMARY_GRADIENT, type ColorName } from '../../constants/colors';
import { FONT_FAMILIES } from '../../constants/typography';
import { PROJECTS_URL } from '../../domain/links';
import { getWidgetLayout, WIDGET_METRICS, type WidgetLayout } from '../../domain/widgetLayout';
import { NEXT_STEP_PROMPT, type ProjectSnapshot, type WidgetSnapshot } from '../../domain/widgetSnapshot';

type WidgetPalette = Record<ColorName, HexColor>;

const { padding, radius, badgeSize, badgeRadius, badgeGap, iconSize } = WIDGET_METRICS;

const CARD_STYLE: FlexWidgetStyle = { width: 'match_parent', height: 'match_parent', padding, borderRadius: radius };
const BADGE_STYLE: FlexWidgetStyle = {
  width: badgeSize,
  height: badgeSize,
  marginBottom: badgeGap,
  borderRadius: badgeRadius,
  alignItems: 'center',
  justifyContent: 'center',
};
const GRADIENT_STYLE: FlexWidgetStyle = {
  backgroundGradient: { from: PRIMARY_GRADIENT.colors[0], to: PRIMARY_GRADIENT.colors[2], orientation: 'LEFT_RIGHT' },
};

/** The fonts of `getWidgetLayout` already include the font scale, so Android must not apply it again. */
function WidgetText(props: TextWidgetProps) {
  return <TextWidget allowFontScaling={false} truncate="END" {...props} />;
}

function renderBadge(icon: IconSvgElement, iconColor: HexColor, backgroundStyle: FlexWidgetStyle) {
  const paths = icon.map(([, attributes]) => `<path d="${attributes.d}"/>`).join('');
  const strokeAttributes = `fill="none" stroke="${iconColor}" stroke-width="1.5" stroke-linecap="round"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" ${strokeAttributes}>${paths}</svg>`;
  return (
    <FlexWidget style={{ ...BADGE_STYLE, ...backgroundStyle }}>
      <SvgWidget svg={svg} style={{ width: iconSize, height: iconSize }} />
    </FlexWidget>
  );
}

function renderProject({ title, nextStep, openUrl }: ProjectSnapshot, layout: WidgetLayout, colors: WidgetPalette) {
  const stepText = nextStep ?? NEXT_STEP_PROMPT;
  const stepColor = nextStep === null ? colors.muted : colors.foreground;
  return (
    <FlexWidget
      accessibilityLabel={`${title}. Next step: ${stepText}`}
      clickAction="OPEN_URI"
      clickActionData={{ uri: openUrl }}
      style={{ ...CARD_STYLE, backgroundColor: colors.sheet }}
    >
      {layout.hasBadge && renderBadge(Notebook01Icon, colors['on-primary'], GRADIENT_STYLE)}
      <WidgetText
        text={title}
        maxLines={layout.titleLineCount}
        style={{ ...layout.titleFont, fontFamily: FONT_FAMILIES.heading, color: colors.foreground }}
      />
      <FlexWidget style={{ flex: 1 }} />
      <WidgetText
        text="Next step"
        style={{ ...layout.labelFont, fontFamily: FONT_FAMILIES.label, color: colors.accent }}
      />
      <WidgetText
        text={stepText}
        maxLines={layout.stepLineCount}
        style={{ ...layout.stepFont, fontFamily: FONT_FAMILIES.regular, color: stepColor }}
      />
    </FlexWidget>
  );
}

function renderEmptyState(title: string, layout: WidgetLayout, colors: WidgetPalette) {
  return (
    <FlexWidget
      accessibilityLabel={title}
      clickAction="OPEN_URI"
      clickActionData={{ uri: PROJECTS_URL }}
      style={{ ...CARD_STYLE, backgroundColor: colors.sheet }}
    >
      {layout.hasBadge && renderBadge(Add01Icon, colors.accent, { backgroundColor: colors['accent-tint'] })}
      <FlexWidget style={{ flex: 1 }} />
      <WidgetText
        text={title}
        maxLines={layout.emptyTitleLineCount}
        style={{ ...layout.titleFont, fontFamily: FONT_FAMILIES.heading, color: colors.foreground }}
      />
    </FlexWidget>
  );
}

/** Returns the widget in both color schemes; the launcher shows the current one. */
export function renderAndroidWidget({ lastProject, emptyTitle }: WidgetSnapshot, height: number) {
  const layout = getWidgetLayout(height, PixelRatio.getFontScale());
  const renderScheme = (colors: WidgetPalette) =>
    lastProject === null ? renderEmptyState(emptyTitle, layout, colors) : renderProject(lastProject, layout, colors);
  return { light: renderScheme(LIGHT_COLORS as WidgetPalette), dark: renderScheme(DARK_COLORS as WidgetPalette) };
}
