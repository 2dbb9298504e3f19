import { Path } from 'react-native-svg';

interface StrokeProps {
  d: string;
  color: string;
  width?: number;
}

/** An unfilled path with round caps and joins. */
export function Stroke({ d, color, width = 2 }: StrokeProps) {
  return <Path d={d} fill="none" stroke={color} strokeWidth={width} strokeLinecap="round" strokeLinejoin="round" />;
}
