import {useAtomValue} from 'jotai';
import {View} from 'react-native';

import type {PlaceSummary} from '@/api/generated';
import {profileAtom} from '@/atoms/profile';
import {AppMapView} from '@/components/map/AppMapView';
import {MapAttribution} from '@/components/map/MapAttribution';
import {ZOOM_LEVELS} from '@/domain/camera';
import {getPlaceImageName} from '@/domain/markerImages';
import {ratePlace} from '@/domain/placeFilter';

/** A picture of the streets around a place, since many places have no name or address. */
export function LocationMap({place}: {place: PlaceSummary}) {
  const ratedPlace = ratePlace(place, useAtomValue(profileAtom));
  const position = {lat: place.lat, lng: place.lng};
  const imageName = getPlaceImageName(ratedPlace, {isSelected: true});
  return (
    <View
      aria-hidden
      className="min-h-40 justify-end overflow-hidden rounded-card border border-divider bg-surface p-2">
      <View className="absolute inset-0">
        <AppMapView
          isStatic
          initialCamera={{center: position, zoom: ZOOM_LEVELS.neighborhood}}
          markers={[{id: place.id, position, imageName, label: '', zIndex: 0}]}
        />
      </View>
      <MapAttribution />
    </View>
  );
}
