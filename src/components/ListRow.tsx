import clsx from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {joinLabels} from '@/i18n/joinLabels';
import {useIsLargeText} from '@/theme/useIsLargeText';

import {AppPressable} from './AppPressable';
import {Icon} from './Icon';
import {ROW_CLASSES, RowContent, type RowContentProps} from './RowContent';

type Props = RowContentProps & {
  onPress?: () => void;
  /** `link` is for a row that leaves the app. */
  role?: 'button' | 'link';
  /** Replaces the chevron. It is outside the pressable area, so it can be a control. */
  trailing?: ReactNode;
  hasDivider?: boolean;
};

export function ListRow({
  onPress,
  role = 'button',
  trailing,
  hasDivider = false,
  ...content
}: Props) {
  const isLargeText = useIsLargeText();
  // With large text, a wide trailing control wraps below the texts.
  const className = clsx(
    ROW_CLASSES,
    isLargeText ? 'shrink grow basis-48' : 'flex-1',
  );
  return (
    <View
      className={clsx(
        'flex-row items-center gap-x-3',
        isLargeText && 'flex-wrap',
        hasDivider && 'border-b border-divider',
      )}>
      {onPress ? (
        <AppPressable
          role={role}
          label={joinLabels(content.title, content.subtitle, content.value)}
          onPress={onPress}
          className={className}>
          <RowContent {...content} />
          {trailing === undefined && (
            <View className={clsx(isLargeText && '-mx-3')}>
              <Icon
                icon={role === 'link' ? ExternalLink : ChevronRight}
                size={20}
                color="textSecondary"
              />
            </View>
          )}
        </AppPressable>
      ) : (
        <View accessible className={className}>
          <RowContent {...content} />
        </View>
      )}
      {trailing}
    </View>
  );
}
