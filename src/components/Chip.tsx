import clsx from 'clsx';

import {useShadowStyle} from '@/theme/useShadowStyle';

import {AppPressable} from './AppPressable';
import {AppText} from './AppText';
import {Icon, type IconComponent} from './Icon';

const VARIANT_CLASSES = {
  filled: 'border-2 border-outline bg-surface px-3.5',
  floating: 'border-2 border-outline bg-background px-3.5',
  outlined: 'border border-controlBorder bg-background px-[15px]',
};

const SELECTED_CLASSES = 'border-2 border-outline bg-surfaceInverse px-3.5';

type Props = {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  variant?: keyof typeof VARIANT_CLASSES;
  /** Every role except `button` exposes isSelected as its checked state. */
  role?: 'button' | 'checkbox' | 'radio' | 'switch';
  isSelected?: boolean;
  /** Replaces label for screen readers, and must contain it. */
  accessibilityLabel?: string;
};

export function Chip({
  label,
  onPress,
  icon,
  variant = 'filled',
  role = 'button',
  isSelected = false,
  accessibilityLabel = label,
}: Props) {
  const shadowStyle = useShadowStyle('floating');
  const color = isSelected ? 'textInverse' : 'text';
  return (
    <AppPressable
      role={role}
      label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      className={clsx(
        'flex-row items-center justify-center gap-1.5 rounded-full py-1',
        isSelected ? SELECTED_CLASSES : VARIANT_CLASSES[variant],
      )}
      style={variant === 'floating' ? shadowStyle : undefined}>
      {icon && <Icon icon={icon} size={18} color={color} />}
      <AppText
        size="secondary"
        weight="semibold"
        color={color}
        className="shrink">
        {label}
      </AppText>
    </AppPressable>
  );
}
