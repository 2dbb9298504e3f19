import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../ui/Text';

interface BackupHeadingProps {
  /** An icon or an illustration. */
  graphic: ReactNode;
  title: string;
  message: string;
}

export function BackupHeading({ graphic, title, message }: BackupHeadingProps) {
  return (
    <View className="items-center gap-1.5 pb-3 pt-5">
      {graphic}
      <Text role="heading" variant="title" className="pt-1 text-center">
        {title}
      </Text>
      <Text color="secondary" className="max-w-[320px] text-center">
        {message}
      </Text>
    </View>
  );
}
