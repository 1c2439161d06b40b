import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {OptionSheet} from '@/components/OptionSheet';
import type {NearbyPlace} from '@/hooks/useNearbyPlaces';
import {formatDistance} from '@/i18n/format';
import {
  formatPlaceName,
  formatPlaceSubtitle,
  joinParts,
} from '@/i18n/placeText';

type Props = {
  stops: NearbyPlace[];
  selectedId: string;
  onSelect: (placeId: string) => void;
};

export function StopPicker({stops, selectedId, onSelect}: Props) {
  const {t, i18n} = useTranslation('visit');
  const [isVisible, setIsVisible] = useState(false);
  const options = stops.map(({place, distanceM}) => ({
    value: place.id,
    label: formatPlaceName(place, i18n),
    description: joinParts([
      formatPlaceSubtitle(place, i18n),
      formatDistance(distanceM, t),
    ]),
  }));
  return (
    <>
      <Button
        variant="text"
        label={t('stop.change')}
        onPress={() => setIsVisible(true)}
      />
      <OptionSheet
        isVisible={isVisible}
        title={t('stop.question')}
        options={options}
        value={selectedId}
        onSelect={onSelect}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}
