import { LIGHT_COLORS, type ColorName } from '../../constants/colors';
import type { TextStyle } from '../../lib/report/pageMetrics';
import { Text, type TextProps } from '../ui/Text';

interface PreviewTextProps extends Omit<TextProps, 'color'> {
  textStyle: TextStyle;
  /** Screen points for each point of paper. */
  scale: number;
  color?: ColorName;
}

/** Text on a miniature page. Like the printed page, it follows neither the color scheme nor the system's text size. */
export function PreviewText({ textStyle, scale, color = 'foreground', ...props }: PreviewTextProps) {
  const { fontSizePt, lineHeightPt } = textStyle;
  return (
    <Text
      allowFontScaling={false}
      style={{ fontSize: fontSizePt * scale, lineHeight: lineHeightPt * scale, color: LIGHT_COLORS[color] }}
      {...props}
    />
  );
}
