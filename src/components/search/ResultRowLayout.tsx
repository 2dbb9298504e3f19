import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconData } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable, type TouchableProps } from '../ui/Touchable';

interface ResultRowLayoutProps extends TouchableProps {
  leading?: ReactNode;
  /** Joined into the line beneath the title. `false` elements are left out. */
  details: (string | false)[];
  trailingIcon?: IconData | null;
  /** The title. */
  children: ReactNode;
}

export function ResultRowLayout({
  leading,
  details,
  trailingIcon = ArrowRight01Icon,
  children,
  ...props
}: ResultRowLayoutProps) {
  return (
    <Touchable className="min-h-[60px] flex-row items-center gap-3 py-3 pl-3.5 pr-2.5" {...props}>
      {leading}
      <View className="flex-1">
        {children}
        <Text variant="meta" color="muted">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {trailingIcon && <Icon icon={trailingIcon} size={20} color="muted" />}
    </Touchable>
  );
}
