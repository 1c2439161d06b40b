import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';

import type {PlaceDetail, PlaceSummary} from '@/api/generated';
import type {IconComponent} from '@/components/Icon';
import {Notice} from '@/components/Notice';
import {listPlaceWarnings, type PlaceWarning} from '@/domain/placeWarning';
import type {Tone} from '@/theme/tones';

const APPEARANCES: Record<PlaceWarning, {tone: Tone; icon: IconComponent}> = {
  closed: {tone: 'danger', icon: Ban},
  disputed: {tone: 'warning', icon: Flag},
  questioned: {tone: 'warning', icon: TriangleAlert},
};

export function PlaceWarnings({place}: {place: PlaceSummary | PlaceDetail}) {
  const {t} = useTranslation('place');
  return listPlaceWarnings(place).map(warning => (
    <Notice
      key={warning}
      {...APPEARANCES[warning]}
      title={t(`${warning}.title`)}
      message={t(`${warning}.body`)}
    />
  ));
}
