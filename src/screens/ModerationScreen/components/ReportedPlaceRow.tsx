import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {OpenReport} from '@/api/generated';
import {AppPressable} from '@/components/AppPressable';
import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {IconTile} from '@/components/IconTile';
import {CATEGORY_ICONS} from '@/components/place/categoryIcons';
import {Tag} from '@/components/place/Tag';
import {getCategory} from '@/domain/categories';
import {formatRelativeDate} from '@/i18n/format';
import {joinLabels} from '@/i18n/joinLabels';
import {formatPlaceName, joinParts} from '@/i18n/placeText';
import {useIsLargeText} from '@/theme/useIsLargeText';

/** The open reports of one place, oldest first. */
export type ReportGroup = {id: string; reports: [OpenReport, ...OpenReport[]]};

type Props = {group: ReportGroup; onPress: () => void};

export function ReportedPlaceRow({group: {reports}, onPress}: Props) {
  const {t, i18n} = useTranslation(['moderation', 'report']);
  const isLargeText = useIsLargeText();
  const {place, createdAt} = reports[0];
  const name = formatPlaceName(place, i18n);
  const countText = t('reportCount', {count: reports.length});
  const disputedText = place.isDisputed ? t('disputed') : null;
  const reasons = joinParts(
    reports.map(({reason}) => t(`report:reason.${reason}.label`)),
  );
  const dateText = t('waitingSince', {date: formatRelativeDate(createdAt, t)});

  return (
    <AppPressable
      role="button"
      label={joinLabels(countText, disputedText, name, reasons, dateText)}
      onPress={onPress}
      className="flex-row items-center gap-3 border-b border-divider py-3.5">
      {!isLargeText && (
        <IconTile icon={CATEGORY_ICONS[getCategory(place.categoryId).key]} />
      )}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap gap-1">
          <Tag label={countText} tone="warning" />
          {disputedText && <Tag label={disputedText} tone="danger" />}
        </View>
        <AppText size="heading" weight="bold">
          {name}
        </AppText>
        <AppText size="secondary">{reasons}</AppText>
        <AppText size="caption" color="textSecondary">
          {dateText}
        </AppText>
      </View>
      <Icon icon={ChevronRight} color="textSecondary" />
    </AppPressable>
  );
}
