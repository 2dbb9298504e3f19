import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import { View } from 'react-native';

import { RestoreLayout } from './BackupLayout';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface RestoreErrorProps {
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

export function RestoreError({ title, message, actionLabel, onAction }: RestoreErrorProps) {
  return (
    <RestoreLayout actions={<Button label={actionLabel} className="flex-1" onPress={onAction} />}>
      <EmptyState illustration="error" title={title} message={message}>
        <View className="flex-row items-center justify-center gap-1.5 rounded-card bg-success-tint px-3.5 py-2">
          <Icon icon={Tick02Icon} size={16} color="success" strokeWidth={2} />
          <Text variant="chip" color="success" className="shrink">
            Your journal hasn’t changed
          </Text>
        </View>
      </EmptyState>
    </RestoreLayout>
  );
}
