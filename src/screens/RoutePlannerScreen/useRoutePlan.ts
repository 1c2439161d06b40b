import {useAtomValue} from 'jotai';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {RouteMode} from '@/api/generated';
import {isOfflineAtom} from '@/atoms/connectivity';
import {
  lastRouteAtom,
  type PlannedRoute,
  type PlannerEndpoint,
} from '@/atoms/lastRoute';
import {useRequestPosition} from '@/hooks/useRequestPosition';
import {useUserLocation} from '@/hooks/useUserLocation';
import type {StackParamList} from '@/navigation/routeParams';

export type EndpointRole = 'origin' | 'destination';

/** `locating` becomes the next fix, so a route stays as it is while the user moves along it. */
export type EndpointValue = PlannerEndpoint | 'locating' | null;

export type RoutePlan = Record<EndpointRole, EndpointValue> & {mode: RouteMode};

export function getResolvedEndpoint(
  value: EndpointValue,
): PlannerEndpoint | null {
  return value === 'locating' ? null : value;
}

/** Holds the user's choices. Opened offline without params, it starts on the last route. */
export function useRoutePlan(params: StackParamList['RoutePlanner']) {
  const {t} = useTranslation('route');
  const {isDenied} = useUserLocation();
  const requestPosition = useRequestPosition();
  const isOffline = useAtomValue(isOfflineAtom);
  const lastRoute = useAtomValue(lastRouteAtom);

  function restoreEndpoint(endpoint: PlannerEndpoint): PlannerEndpoint {
    const {lat, lng, source} = endpoint;
    return source === 'currentLocation'
      ? {lat, lng, label: t('endpoints.earlierLocation')}
      : endpoint;
  }

  function restorePlan({origin, destination, mode}: PlannedRoute): RoutePlan {
    return {
      origin: restoreEndpoint(origin),
      destination: restoreEndpoint(destination),
      mode,
    };
  }

  const [plan, setPlan] = useState<RoutePlan>(() =>
    isOffline && lastRoute && !params
      ? restorePlan(lastRoute)
      : {
          origin: params?.origin ?? (isDenied ? null : 'locating'),
          destination: params?.destination ?? null,
          mode: 'walk',
        },
  );

  const resolveCurrentLocation = useEffectEvent(async () => {
    const position = await requestPosition();
    const endpoint: EndpointValue = position && {
      lat: position.lat,
      lng: position.lng,
      label: t('endpoints.currentLocation'),
      source: 'currentLocation',
    };
    setPlan(({origin, destination, mode}) => ({
      origin: origin === 'locating' ? endpoint : origin,
      destination: destination === 'locating' ? endpoint : destination,
      mode,
    }));
  });
  const isLocating = [plan.origin, plan.destination].includes('locating');
  useEffect(() => {
    if (isLocating) {
      resolveCurrentLocation();
    }
  }, [isLocating]);

  return {
    plan,
    updatePlan: (changes: Partial<RoutePlan>) =>
      setPlan(previous => ({...previous, ...changes})),
    restoreRoute: (plannedRoute: PlannedRoute) =>
      setPlan(restorePlan(plannedRoute)),
  };
}
