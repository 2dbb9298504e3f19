import { View } from 'react-native';

import { Icon, type IconData } from './Icon';
import { TONES, type Tone } from './tones';

const SIZES = {
  row: { className: 'h-9 w-9 rounded-photo', iconSize: 20 },
  dialog: { className: 'h-14 w-14 rounded-full', iconSize: 26 },
  hero: { className: 'h-[88px] w-[88px] rounded-full', iconSize: 44 },
};

interface IconTileProps {
  icon: IconData;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

export function IconTile({ icon, tone = 'neutral', size = 'row' }: IconTileProps) {
  return (
    <View className={`items-center justify-center ${SIZES[size].className} ${TONES[tone].backgroundClass}`}>
      <Icon icon={icon} size={SIZES[size].iconSize} color={TONES[tone].color} />
    </View>
  );
}
