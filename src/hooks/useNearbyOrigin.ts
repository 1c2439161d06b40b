import {useAtomValue} from 'jotai';
import {useState} from 'react';

import {mapCenterAtom} from '@/atoms/mapCenter';
import type {LatLng} from '@/domain/geometry';

import {useRequestPosition} from './useRequestPosition';
import {useUserLocation} from './useUserLocation';

export const ORIGIN_KINDS = ['user', 'map'] as const;

type OriginKind = (typeof ORIGIN_KINDS)[number];

export type NearbyOrigin = {
  kind: OriginKind;
  center: LatLng;
  selectKind: (kind: OriginKind) => void;
};

/** The centre of a nearby list: the user's position when it is known, otherwise the map's centre. */
export function useNearbyOrigin(): NearbyOrigin {
  const {position} = useUserLocation();
  const requestPosition = useRequestPosition();
  const mapCenter = useAtomValue(mapCenterAtom);
  const [selectedKind, setSelectedKind] = useState<OriginKind>('user');

  function selectKind(kind: OriginKind) {
    setSelectedKind(kind);
    if (kind === 'user') {
      requestPosition();
    }
  }

  return selectedKind === 'user' && position
    ? {kind: 'user', center: position, selectKind}
    : {kind: 'map', center: mapCenter, selectKind};
}
