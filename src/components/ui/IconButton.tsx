import { GradientFill } from './GradientFill';
import { Icon, type IconData } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import type { ColorName } from '../../constants/colors';

const VARIANTS = {
  bare: { className: '', color: 'foreground' },
  raised: { className: 'bg-raised', color: 'accent' },
  overlay: { className: 'bg-scrim', color: 'on-primary' },
  primary: { className: 'bg-primary', color: 'on-primary' },
} satisfies Record<string, { className: string; color: ColorName }>;

const SIZES = {
  regular: { className: 'h-11 w-11', iconSize: 22 },
  large: { className: 'h-14 w-14', iconSize: 26 },
  extraLarge: { className: 'h-[72px] w-[72px]', iconSize: 30 },
};

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconData;
  /** The accessible name. */
  label: string;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  variant = 'bare',
  size = 'regular',
  color,
  className = '',
  ...props
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      className={`items-center justify-center overflow-hidden rounded-full ${SIZES[size].className} ${VARIANTS[variant].className} ${className}`}
      {...props}
    >
      {variant === 'primary' && <GradientFill />}
      <Icon icon={icon} size={SIZES[size].iconSize} color={color ?? VARIANTS[variant].color} />
    </Touchable>
  );
}
