import clsx from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {ColorName} from '@/theme/tokens';
import {useIsLargeText} from '@/theme/useIsLargeText';

import {AppText} from './AppText';
import {Icon, type IconComponent} from './Icon';

export type RowContentProps = {
  title: string;
  subtitle?: string;
  /** The current setting, after the title. */
  value?: string;
  /** Omitted with large text, which needs the width. */
  icon?: IconComponent;
  /** Replaces icon, for example with an IconTile. */
  leading?: ReactNode;
  color?: ColorName;
};

export const ROW_CLASSES = 'min-h-[52px] flex-row items-center gap-3 py-2.5';

/** The icon and texts that ListRow, SwitchRow and OptionSheet share. */
export function RowContent({
  title,
  subtitle,
  value,
  icon,
  leading,
  color,
}: RowContentProps) {
  const isLargeText = useIsLargeText();
  return (
    <>
      {!isLargeText &&
        (leading ?? (icon && <Icon icon={icon} color={color} />))}
      <View
        className={clsx(
          'flex-1',
          !isLargeText && 'flex-row items-center gap-3',
        )}>
        <View className={clsx(!isLargeText && 'flex-1')}>
          <AppText weight={subtitle ? 'semibold' : 'medium'} color={color}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText size="caption" color="textSecondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText
            size="secondary"
            color="textSecondary"
            className={clsx(!isLargeText && 'max-w-[50%] text-right')}>
            {value}
          </AppText>
        ) : null}
      </View>
    </>
  );
}
