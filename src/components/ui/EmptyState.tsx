import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { Illustration, type IllustrationName } from '../illustrations/Illustration';

interface EmptyStateProps {
  illustration?: IllustrationName;
  title: string;
  message: string;
  /** Action buttons. */
  children?: ReactNode;
}

export function EmptyState({ illustration, title, message, children }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-6">
      {illustration && (
        <View className="pb-4">
          <Illustration name={illustration} />
        </View>
      )}
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text color="secondary" className="max-w-[300px] text-center">
        {message}
      </Text>
      {children ? <View className="min-w-[180px] gap-1 pt-3">{children}</View> : null}
    </View>
  );
}
