import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconData } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface BannerProps {
  icon: IconData;
  tone: Tone;
  title: string;
  message: string;
  children?: ReactNode;
}

export function Banner({ icon, tone, title, message, children }: BannerProps) {
  return (
    <View className={`flex-row gap-3 rounded-card p-3.5 ${TONES[tone].backgroundClass}`}>
      <Icon icon={icon} size={22} color={TONES[tone].color} />
      <View className="flex-1 gap-0.5">
        <Text variant="heading">{title}</Text>
        <Text variant="meta" color="secondary">
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}
