import {useEffect, useEffectEvent, useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {PlaceSummary} from '@/api/generated';
import {MapAttribution} from '@/components/map/MapAttribution';
import {PlaceSheet} from '@/components/place/PlaceSheet';
import {useUserLocation} from '@/hooks/useUserLocation';
import {useIsLargeText} from '@/theme/useIsLargeText';

type Props = {
  place: PlaceSummary;
  onClose: () => void;
  /** Asks the map to show place above a sheet of that height. */
  onReveal: (sheetHeight: number) => void;
};

export function SelectedPlaceSection({place, onClose, onReveal}: Props) {
  const {getDistanceM} = useUserLocation();
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();
  const [sheetHeight, setSheetHeight] = useState(0);

  const revealPlace = useEffectEvent(onReveal);
  useEffect(() => {
    if (sheetHeight > 0) {
      revealPlace(sheetHeight);
    }
  }, [place.id, sheetHeight]);

  return (
    <>
      <PlaceSheet
        place={place}
        distanceM={getDistanceM(place)}
        onClose={onClose}
        onHeightChange={setSheetHeight}
      />
      {/* With large text the sheet leaves no map to attribute. */}
      {!isLargeText && (
        <View
          className="pointer-events-none absolute right-5 -mb-4"
          style={{bottom: sheetHeight, marginRight: insets.right}}>
          <MapAttribution />
        </View>
      )}
    </>
  );
}
