import clsx from 'clsx';
import {ActivityIndicator} from 'react-native';

import type {ColorName} from '@/theme/tokens';
import {tones} from '@/theme/tones';
import {useIsLargeText} from '@/theme/useIsLargeText';
import {useThemeColors} from '@/theme/useThemeColors';

import {AppPressable} from './AppPressable';
import {AppText} from './AppText';
import {Icon, type IconComponent} from './Icon';

type Appearance = {className: string; color: ColorName};

const VARIANTS = {
  primary: {className: 'bg-primary', color: 'textInverse'},
  tint: tones.primary,
  accent: {className: 'border-2 border-outline bg-accent', color: 'text'},
  neutral: tones.neutral,
  inverse: {className: 'bg-surfaceInverseRaised', color: 'textInverse'},
  danger: {className: 'bg-notAccessible', color: 'textInverse'},
  text: {className: '', color: 'primary'},
} satisfies Record<string, Appearance>;

const DISABLED_APPEARANCE: Appearance = {
  className: 'bg-placeholder',
  color: 'textSecondary',
};

export type ButtonAction = {
  label: string;
  onPress: () => void;
  /** Omitted with large text, which needs the width. */
  icon?: IconComponent;
};

type Props = ButtonAction & {
  variant?: keyof typeof VARIANTS;
  /** `large` is 56 pt high and `small` is 48 pt. */
  size?: 'large' | 'small';
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces label for screen readers, and must contain it. */
  accessibilityLabel?: string;
  className?: string;
};

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'large',
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: Props) {
  const colors = useThemeColors();
  const isLargeText = useIsLargeText();
  const appearance = isDisabled ? DISABLED_APPEARANCE : VARIANTS[variant];
  const isFilled = variant !== 'text';

  return (
    <AppPressable
      role="button"
      label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={clsx(
        'max-w-full flex-row items-center justify-center gap-2',
        isFilled && [
          'rounded-button py-2',
          isLargeText ? 'px-2' : 'px-4',
          size === 'large' ? 'min-h-14' : 'min-h-12',
          appearance.className,
        ],
        className,
      )}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[appearance.color]} />
      ) : (
        icon &&
        !isLargeText && <Icon icon={icon} size={20} color={appearance.color} />
      )}
      <AppText
        weight={isFilled ? 'bold' : 'semibold'}
        color={appearance.color}
        className={clsx('shrink', isFilled && 'text-center')}>
        {label}
      </AppText>
    </AppPressable>
  );
}
