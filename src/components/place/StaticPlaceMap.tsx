import {useAtomValue} from 'jotai';
import {useWindowDimensions, View} from 'react-native';

import type {PlaceSummary} from '@/api/generated';
import {profileAtom} from '@/atoms/profile';
import {AppMapView} from '@/components/map/AppMapView';
import {MapAttribution} from '@/components/map/MapAttribution';
import {fitCamera, omitOverlappingPoints, ZOOM_LEVELS} from '@/domain/camera';
import {calculateBbox} from '@/domain/geometry';
import {getPlaceImageName} from '@/domain/markerImages';
import {ratePlace} from '@/domain/placeFilter';

const MAP_HEIGHT_PT = 192;
const MIN_MARKER_SPACING_PT = 40;
// The horizontal padding includes the screen's margins.
const PADDING_PT = {top: 42, right: 56, bottom: 52, left: 56};

type Props = {
  place: PlaceSummary;
  /** In order of importance. The camera fits place and the first of them. */
  otherPlaces?: PlaceSummary[];
};

/** A picture of the streets around a place, since many places have no name or address. */
export function StaticPlaceMap({place, otherPlaces = []}: Props) {
  const profile = useAtomValue(profileAtom);
  const {width} = useWindowDimensions();
  const places = [place, ...otherPlaces];
  const camera =
    otherPlaces.length > 0
      ? fitCamera(
          calculateBbox(places.slice(0, 2)),
          {width, height: MAP_HEIGHT_PT},
          PADDING_PT,
        )
      : {
          center: {lat: place.lat, lng: place.lng},
          zoom: ZOOM_LEVELS.neighborhood,
        };
  const markedPlaces = omitOverlappingPoints(
    places,
    camera.zoom,
    MIN_MARKER_SPACING_PT,
  );
  const markers = markedPlaces.map(markedPlace => ({
    id: markedPlace.id,
    position: {lat: markedPlace.lat, lng: markedPlace.lng},
    imageName: getPlaceImageName(ratePlace(markedPlace, profile), {
      isSelected: markedPlace === place,
    }),
    label: '',
    zIndex: 0,
  }));
  return (
    <View
      aria-hidden
      className="min-h-48 justify-end overflow-hidden rounded-card border border-divider bg-surface p-2">
      <View className="absolute inset-0">
        <AppMapView
          key={otherPlaces[0]?.id}
          isStatic
          initialCamera={camera}
          markers={markers}
        />
      </View>
      <MapAttribution />
    </View>
  );
}
