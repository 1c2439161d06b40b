import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppPressable} from '@/components/AppPressable';
import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import type {IconComponent} from '@/components/Icon';
import {IconTile} from '@/components/IconTile';
import {FitIcon} from '@/components/place/FitIcon';
import {Skeleton} from '@/components/Skeleton';
import type {FitStatus} from '@/domain/fit';
import {joinLabels} from '@/i18n/joinLabels';
import {useIsLargeText} from '@/theme/useIsLargeText';

type Props = {
  icon: IconComponent;
  title: string;
  status: FitStatus | 'loading';
  /** The reason for status. Empty lines are left out. */
  lines?: (string | undefined)[];
  onPress?: () => void;
  /** Offered only while status is `unknown`. */
  onMeasure?: () => void;
  /** A control below the texts. */
  footer?: ReactNode;
  isLast?: boolean;
};

export function VisitRow({
  icon,
  title,
  status,
  lines = [],
  onPress,
  onMeasure,
  footer,
  isLast = false,
}: Props) {
  const {t} = useTranslation(['visit', 'fit', 'measure']);
  const isLargeText = useIsLargeText();
  const isLoading = status === 'loading';
  const visibleLines = isLoading ? [t('checking')] : lines.filter(Boolean);
  const label = joinLabels(
    title,
    ...visibleLines,
    isLoading ? null : t(`fit:status.${status}`),
  );

  const texts = (
    <>
      <AppText weight="semibold">{title}</AppText>
      {visibleLines.map(line => (
        <AppText key={line} size="caption" color="textSecondary">
          {line}
        </AppText>
      ))}
    </>
  );
  const textsClassName = clsx(!isLargeText && 'flex-1');
  return (
    <View className="flex-row gap-3">
      <View className="items-center pt-0.5">
        <IconTile icon={icon} size="small" />
        {!isLast && <View className="-mb-0.5 w-0.5 flex-1 bg-divider" />}
      </View>
      <View className={clsx('flex-1', !isLast && !footer && 'pb-3')}>
        <View className={clsx(!isLargeText && 'flex-row items-start gap-2')}>
          {onPress ? (
            <AppPressable
              role="button"
              label={label}
              onPress={onPress}
              className={textsClassName}>
              {texts}
            </AppPressable>
          ) : (
            <View
              accessible
              role="group"
              aria-label={label}
              aria-busy={isLoading}
              className={clsx('min-h-11', textsClassName)}>
              {texts}
            </View>
          )}
          {status === 'unknown' && onMeasure && (
            <Button
              variant="text"
              label={t('measure:action.measure')}
              accessibilityLabel={t('measureLabel', {name: title})}
              onPress={onMeasure}
              className="self-start"
            />
          )}
        </View>
        {footer ? <View className="items-start">{footer}</View> : null}
      </View>
      <View className="pt-[11px]">
        {isLoading ? (
          <Skeleton radius="full" className="h-[22px] w-[22px]" />
        ) : (
          <FitIcon status={status} size={22} />
        )}
      </View>
    </View>
  );
}
