import ArrowLeft01Icon from '@hugeicons/core-free-icons/ArrowLeft01Icon';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconData } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useGoBack } from '../../hooks/useGoBack';

interface HeaderProps {
  title: string;
  subtitle?: ReactNode;
  backIcon?: IconData;
  backLabel?: string;
  /** Defaults to leaving the screen. */
  onBack?: () => void;
  /** Controls at the end of the header. */
  children?: ReactNode;
}

export function Header({
  title,
  subtitle,
  backIcon = ArrowLeft01Icon,
  backLabel = 'Back',
  onBack,
  children,
}: HeaderProps) {
  const goBack = useGoBack();
  return (
    <View className="min-h-[60px] flex-row items-center px-1.5 py-1">
      <IconButton icon={backIcon} label={backLabel} onPress={onBack ?? goBack} />
      <View className="flex-1 px-1">
        <Text role="heading" variant="title" numberOfLines={1}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="meta" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {children}
    </View>
  );
}

/** The header of a tab. */
export function LargeHeader({ title }: { title: string }) {
  return (
    <Text role="heading" variant="largeTitle" className="px-4 pb-3 pt-3">
      {title}
    </Text>
  );
}
