import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import { View } from 'react-native';

import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const BORDER_CLASSES = { accent: 'border-accent', issue: 'border-issue', muted: 'border-muted' };

interface CheckCircleProps {
  isChecked: boolean;
  color?: keyof typeof BORDER_CLASSES;
}

/** The indicator alone, for a row that is itself the checkbox or radio button. */
export function CheckCircle({ isChecked, color = 'muted' }: CheckCircleProps) {
  if (!isChecked) return <View className={`h-6 w-6 rounded-full border-[1.5px] ${BORDER_CLASSES[color]}`} />;
  return (
    <View className="h-6 w-6 items-center justify-center overflow-hidden rounded-full">
      <GradientFill />
      <Icon icon={Tick02Icon} size={16} color="on-primary" strokeWidth={2} />
    </View>
  );
}

export function Checkbox({ label, onPress, ...props }: CheckCircleProps & { label: string; onPress: () => void }) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={props.isChecked}
      onPress={onPress}
      className="h-11 w-11 items-center justify-center"
    >
      <CheckCircle {...props} />
    </Touchable>
  );
}
