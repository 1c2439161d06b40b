import {useTranslation} from 'react-i18next';

import type {PlaceSummary} from '@/api/generated';
import {BottomSheet} from '@/components/BottomSheet';
import {PlaceRow} from '@/components/place/PlaceRow';
import type {Cluster} from '@/domain/clustering';
import {sortPlaces} from '@/domain/placeFilter';

type Props = {
  cluster: Cluster;
  onSelect: (place: PlaceSummary) => void;
  onClose: () => void;
};

/** Lists the places of a cluster that zooming in cannot split. */
export function ClusterSheet({cluster, onSelect, onClose}: Props) {
  const {t} = useTranslation('map');

  function selectPlace(place: PlaceSummary) {
    onClose();
    onSelect(place);
  }

  return (
    <BottomSheet
      isVisible
      title={t('clusterSheetTitle', {count: cluster.length})}
      onClose={onClose}>
      {sortPlaces(cluster, 'fit', cluster[0].place).map(({place}) => (
        <PlaceRow key={place.id} place={place} onPress={selectPlace} />
      ))}
    </BottomSheet>
  );
}
