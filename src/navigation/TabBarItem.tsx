import type {BottomTabNavigationOptions} from '@react-navigation/bottom-tabs';
import clsx from 'clsx';
import {Platform, View} from 'react-native';

import {AppPressable} from '@/components/AppPressable';
import {AppText} from '@/components/AppText';
import {tones} from '@/theme/tones';
import {useIsLandscape} from '@/theme/useIsLandscape';
import {useIsLargeText} from '@/theme/useIsLargeText';
import {useThemeColors} from '@/theme/useThemeColors';

type Props = {
  label: string;
  renderIcon: BottomTabNavigationOptions['tabBarIcon'];
  isSelected: boolean;
  onPress: () => void;
};

export function TabBarItem({label, renderIcon, isSelected, onPress}: Props) {
  const colors = useThemeColors();
  const isLargeText = useIsLargeText();
  const isLandscape = useIsLandscape();
  const isRow = isLargeText || isLandscape;
  const rowWidthClass = isLandscape ? 'grow justify-center' : 'w-1/2';
  const color = isSelected ? 'primary' : 'textSecondary';

  return (
    <AppPressable
      // VoiceOver has no trait for `tab`.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      label={label}
      aria-selected={isSelected}
      onPress={onPress}
      className={clsx(
        'items-center py-1.5',
        isRow ? ['flex-row gap-1 px-1', rowWidthClass] : 'flex-1 gap-0.5',
      )}>
      <View
        aria-hidden
        className={clsx(
          'h-8 items-center justify-center rounded-full',
          isLargeText ? 'w-9' : 'w-[58px]',
          isSelected ? tones.primary.className : 'bg-background',
        )}>
        {renderIcon?.({focused: isSelected, color: colors[color], size: 22})}
      </View>
      <AppText
        size="footnote"
        weight={isSelected ? 'bold' : 'medium'}
        color={color}
        className="shrink text-center">
        {label}
      </AppText>
    </AppPressable>
  );
}
