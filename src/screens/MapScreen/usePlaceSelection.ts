import {useEffect, useState} from 'react';

import type {PlaceSummary} from '@/api/generated';
import {ALL_CATEGORY_IDS} from '@/atoms/mapFilter';
import {calculateBbox, type LatLng} from '@/domain/geometry';
import {usePlacesInBbox} from '@/hooks/usePlacesInBbox';

import type {MapFocus} from './useMapCamera';

type Selection = {
  placeId: string;
  position: LatLng;
  initialPlace?: PlaceSummary;
};

export function usePlaceSelection(focus: MapFocus) {
  const [selection, setSelection] = useState<Selection | null>(null);

  useEffect(() => {
    setSelection(
      focus?.placeId ? {placeId: focus.placeId, position: focus} : null,
    );
  }, [focus]);

  // Reading the place from its tile keeps it current under any viewport and filter.
  const {places} = usePlacesInBbox(
    selection && calculateBbox([selection.position]),
    ALL_CATEGORY_IDS,
  );

  return {
    selectedPlace:
      places.find(({id}) => id === selection?.placeId) ??
      selection?.initialPlace,
    selectPlace: (place: PlaceSummary) =>
      setSelection({placeId: place.id, position: place, initialPlace: place}),
    clearSelection: () => setSelection(null),
  };
}
