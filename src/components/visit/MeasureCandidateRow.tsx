import Info from 'lucide-react-native/icons/info';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@/components/IconButton';
import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {CATEGORY_ICONS} from '@/components/place/categoryIcons';
import {getCategory} from '@/domain/categories';
import type {MeasureCandidate} from '@/domain/measureCandidates';
import {useOpenPlaceDetail} from '@/hooks/useOpenPlaceDetail';
import {formatDistance} from '@/i18n/format';
import {
  formatPlaceName,
  formatPlaceSubtitle,
  joinParts,
} from '@/i18n/placeText';

type Props = {
  candidate: MeasureCandidate;
  hasDivider?: boolean;
  onPress: () => void;
};

export function MeasureCandidateRow({
  candidate: {place, distanceM, reason},
  ...rowProps
}: Props) {
  const {t, i18n} = useTranslation('visit');
  const openPlaceDetail = useOpenPlaceDetail();
  const name = formatPlaceName(place, i18n);
  return (
    <ListRow
      {...rowProps}
      leading={
        <IconTile
          tone="primary"
          icon={CATEGORY_ICONS[getCategory(place.categoryId).key]}
        />
      }
      title={name}
      subtitle={joinParts([
        formatDistance(distanceM, t),
        formatPlaceSubtitle(place, i18n),
        t(`measureNearby.reason.${reason}`),
      ])}
      trailing={
        <IconButton
          icon={Info}
          color="textSecondary"
          label={t('measureNearby.details', {name})}
          onPress={() => openPlaceDetail(place)}
        />
      }
    />
  );
}
