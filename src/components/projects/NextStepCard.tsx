import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import Flag02Icon from '@hugeicons/core-free-icons/Flag02Icon';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Checkbox } from '../ui/CheckCircle';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Applies if pressing the card opens the whole text. */
const MAX_LINE_COUNT = 4;

interface NextStepCardProps {
  label?: string;
  text: string;
  /** `text` is a prompt to add a step. */
  isPlaceholder?: boolean;
  isDone?: boolean;
  /** Without it, a flag replaces the checkbox. */
  onToggleDone?: () => void;
  onPress?: () => void;
  action?: ReactNode;
}

export function NextStepCard({
  label = 'Next step',
  text,
  isPlaceholder,
  isDone = false,
  onToggleDone,
  onPress,
  action,
}: NextStepCardProps) {
  const contentClass = 'flex-1 flex-row items-center gap-2 py-3 pr-3.5';
  const content = (
    <>
      <View className="flex-1">
        <Text variant="chip" color="accent">
          {label}
        </Text>
        <Text
          variant="heading"
          color={isPlaceholder || isDone ? 'secondary' : 'foreground'}
          numberOfLines={onPress && MAX_LINE_COUNT}
          className={isDone ? 'line-through' : ''}
        >
          {text}
        </Text>
      </View>
      {isPlaceholder && <Icon icon={Add01Icon} size={20} color="accent" />}
    </>
  );

  return (
    <View className="min-h-[66px] flex-row items-center gap-0.5 rounded-card bg-accent-tint pl-1">
      {onToggleDone ? (
        <Checkbox label={`Done: ${text}`} color="accent" isChecked={isDone} onPress={onToggleDone} />
      ) : (
        <View className="w-11 items-center">
          <Icon icon={Flag02Icon} size={22} color="accent" />
        </View>
      )}
      {onPress ? (
        <Touchable className={contentClass} onPress={onPress}>
          {content}
        </Touchable>
      ) : (
        <View className={contentClass}>{content}</View>
      )}
      {action}
    </View>
  );
}
