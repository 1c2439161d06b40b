import {useAtom, useAtomValue} from 'jotai';
import {useEffect, useMemo} from 'react';

import {isOfflineAtom} from '@/atoms/connectivity';
import {lastRouteAtom, type PlannedRoute} from '@/atoms/lastRoute';
import {profileAtom} from '@/atoms/profile';
import {calculateDistanceM} from '@/domain/geometry';
import type {RouteRequest} from '@/domain/route';
import {useRouteQuery} from '@/hooks/useRouteQuery';

import {
  type EndpointRole,
  getResolvedEndpoint,
  type RoutePlan,
} from './useRoutePlan';

export type RouteResult = PlannedRoute & {
  /** Why the route may be out of date, or null when it is current. */
  staleReason: 'offline' | 'updating' | 'updateFailed' | null;
  hasProfileChanged: boolean;
  retry: () => void;
};

export type RouteState =
  | {status: 'incomplete'; missingRole: EndpointRole}
  | {status: 'locating' | 'loading'}
  /** error is null while the device is offline. */
  | {status: 'error'; error: Error | null; retry: () => void}
  | {status: 'success'; result: RouteResult};

function isSameRequest(first: RouteRequest, second: RouteRequest): boolean {
  return (
    first.mode === second.mode &&
    calculateDistanceM(first.origin, second.origin) === 0 &&
    calculateDistanceM(first.destination, second.destination) === 0
  );
}

/** Fetches and stores the route of plan. The stored route replaces a response that is missing. */
export function useRouteState(plan: RoutePlan): RouteState {
  const isOffline = useAtomValue(isOfflineAtom);
  const {chairWidthCm, maxStepCm} = useAtomValue(profileAtom);
  const [lastRoute, setLastRoute] = useAtom(lastRouteAtom);

  const request = useMemo(() => {
    const origin = getResolvedEndpoint(plan.origin);
    const destination = getResolvedEndpoint(plan.destination);
    return origin && destination && {origin, destination, mode: plan.mode};
  }, [plan]);
  const query = useRouteQuery(request);
  const {data: route, dataUpdatedAt: fetchedAt} = query;
  const error = query.isFetching ? null : query.error;
  const retry = () => query.refetch();

  const fetchedRoute = useMemo(
    () =>
      request && route
        ? {...request, limits: {chairWidthCm, maxStepCm}, route, fetchedAt}
        : null,
    [request, chairWidthCm, maxStepCm, route, fetchedAt],
  );
  useEffect(() => {
    if (fetchedRoute) {
      try {
        setLastRoute(fetchedRoute);
      } catch {
        // With full storage the route still shows; only its offline copy is missing.
      }
    }
  }, [fetchedRoute, setLastRoute]);

  if (!plan.origin || !plan.destination) {
    const missingRole = plan.origin ? 'destination' : 'origin';
    return {status: 'incomplete', missingRole};
  }
  if (!request) {
    return {status: 'locating'};
  }
  const plannedRoute =
    fetchedRoute ??
    (lastRoute && isSameRequest(lastRoute, request) ? lastRoute : null);
  if (!plannedRoute) {
    return isOffline || error
      ? {status: 'error', error: isOffline ? null : error, retry}
      : {status: 'loading'};
  }

  function getStaleReason(): RouteResult['staleReason'] {
    if (isOffline || error) {
      return isOffline ? 'offline' : 'updateFailed';
    }
    return fetchedRoute ? null : 'updating';
  }

  const {limits} = plannedRoute;
  const hasProfileChanged =
    limits.chairWidthCm !== chairWidthCm || limits.maxStepCm !== maxStepCm;
  const staleReason = getStaleReason();
  return {
    status: 'success',
    result: {...plannedRoute, staleReason, hasProfileChanged, retry},
  };
}
