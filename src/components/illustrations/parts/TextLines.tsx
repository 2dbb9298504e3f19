import { ART_COLORS } from '../illustrationColors';
import { Stroke } from './Stroke';

const LINE_HEIGHT = 11;

interface TextLinesProps {
  x: number;
  y: number;
  widths: number[];
}

export function TextLines({ x, y, widths }: TextLinesProps) {
  const path = widths.map((width, index) => `M${x} ${y + index * LINE_HEIGHT}h${width}`).join('');
  return <Stroke d={path} color={ART_COLORS.grayLight} width={5} />;
}
