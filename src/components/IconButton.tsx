import clsx from 'clsx';

import type {ColorName} from '@/theme/tokens';
import {useShadowStyle} from '@/theme/useShadowStyle';

import {AppPressable} from './AppPressable';
import {Icon, type IconComponent} from './Icon';

const VARIANT_CLASSES = {
  plain: 'h-11 w-11',
  tile: 'h-11 w-11 rounded-tile border-2 border-outline bg-surface',
  round: 'h-11 w-11 rounded-full border-2 border-outline bg-surface',
  floating:
    'h-[52px] w-[52px] rounded-full border-2 border-outline bg-background',
};

type Props = {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorName;
  isDisabled?: boolean;
  className?: string;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = 'text',
  isDisabled = false,
  className,
}: Props) {
  const shadowStyle = useShadowStyle('floating');
  return (
    <AppPressable
      role="button"
      label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'items-center justify-center',
        VARIANT_CLASSES[variant],
        isDisabled && 'opacity-40',
        className,
      )}
      style={variant === 'floating' ? shadowStyle : undefined}>
      <Icon icon={icon} size={variant === 'plain' ? 24 : 22} color={color} />
    </AppPressable>
  );
}
