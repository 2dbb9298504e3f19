import { GradientFill } from './GradientFill';
import { Icon, type IconData } from './Icon';
import { Spinner } from './Spinner';
import { Text, type TextColor } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'on-primary' },
  secondary: { className: 'bg-card', color: 'foreground' },
  /** For use inside a card. */
  raised: { className: 'bg-raised', color: 'foreground' },
  /** For use inside a tinted banner. */
  onTint: { className: 'bg-sheet', color: 'foreground' },
  outline: { className: 'border border-muted', color: 'foreground' },
  inverse: { className: 'bg-foreground', color: 'background' },
  danger: { className: 'bg-danger-fill', color: 'on-primary' },
  /** For use on the primary gradient. */
  light: { className: 'bg-on-primary', color: 'primary' },
  text: { className: '', color: 'accent' },
} satisfies Record<string, { className: string; color: TextColor }>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  /** A 44 pt pill instead of the 56 pt button. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  icon?: IconData;
}

export function Button({
  label,
  variant = 'primary',
  isCompact,
  isBusy,
  icon,
  className = '',
  onPress,
  ...props
}: ButtonProps) {
  const { className: variantClass, color } = VARIANTS[variant];
  const sizeClass = isCompact ? 'min-h-11 gap-1.5 rounded-full px-4 py-1' : 'min-h-14 gap-2 rounded-card px-4 py-2';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      className={`flex-row items-center justify-center overflow-hidden ${sizeClass} ${variantClass} ${className}`}
      {...props}
    >
      {variant === 'primary' && <GradientFill />}
      {isBusy ? (
        <Spinner label="Working" color={color} />
      ) : (
        icon && <Icon icon={icon} size={isCompact ? 16 : 22} color={color} />
      )}
      <Text
        variant={isCompact ? 'label' : 'button'}
        color={color}
        maxFontSizeMultiplier={1.5}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
