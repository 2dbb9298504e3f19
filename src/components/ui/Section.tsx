import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** Muted text at the end of the heading row. */
  detail?: string;
  /** A 44 pt control at the end of the heading row. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, detail, action, children }: SectionProps) {
  return (
    <View className={action ? '-mt-2' : 'gap-2 pt-1'}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="heading" className={`shrink ${action ? 'py-1.5' : ''}`}>
          {title}
        </Text>
        {detail ? (
          <Text variant="meta" color="muted">
            {detail}
          </Text>
        ) : null}
        {action}
      </View>
      {children}
    </View>
  );
}

export function SectionAddButton({ label, onPress }: { label: string; onPress: () => void }) {
  return <IconButton icon={Add01Icon} label={label} color="accent" className="-mr-2.5" onPress={onPress} />;
}
