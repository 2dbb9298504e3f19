import { Pressable, type PressableProps } from 'react-native';

export interface TouchableProps extends PressableProps {
  className?: string;
}

/** The base of every control: a button role, pressed feedback and a disabled appearance. */
export function Touchable({ className = '', disabled, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={`active:opacity-70 ${disabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    />
  );
}
