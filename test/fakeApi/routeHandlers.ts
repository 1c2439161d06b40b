import type {
  GetRouteData,
  GetRouteResponse,
  ListParkingOptionsData,
  ListParkingOptionsResponse,
  Route,
} from '@/api/generated';
import {zParkingOption, zRouteMode} from '@/api/generated/zod.gen';
import {getCategory} from '@/domain/categories';
import {calculateDistanceM, type LatLng} from '@/domain/geometry';
import {PARKING_RADIUS_M} from '@/domain/parkingRanking';
import {
  type RouteRequest,
  type RouteSummary,
  summarizeRoute,
} from '@/domain/route';

import {
  defineHandler,
  FakeApiError,
  type FakeDatabase,
  type Handler,
} from './handler';
import {getVisiblePlace} from './placeHandlers';
import {createRoute} from '../fixtures/routes';

const MISSING_ROUTE_SUMMARY: RouteSummary = {
  distanceM: null,
  durationS: null,
  isCompliant: null,
  unknownKerbCount: null,
  originOffsetM: null,
  destinationOffsetM: null,
  offsetWarningKinds: [],
  warningKinds: [],
  blockingWarningKinds: [],
};

/** Returns null when no route exists. */
type RouteFactory = (request: RouteRequest) => Route | null;

const routeFactories = new WeakMap<FakeDatabase, RouteFactory>();

/** Replaces the default route, which has no warnings, in both endpoints. */
export function setRouteFactory(database: FakeDatabase, factory: RouteFactory) {
  routeFactories.set(database, factory);
}

function parsePoint(text: string | null): LatLng {
  const [lat = 0, lng = 0] = String(text).split(',').map(Number);
  return {lat, lng};
}

export function createRouteHandlers(database: FakeDatabase): Handler[] {
  const findRoute: RouteFactory = request =>
    (routeFactories.get(database) ?? createRoute)(request);

  return [
    defineHandler<GetRouteData, GetRouteResponse>(
      'GET',
      '/route',
      ({query}) => {
        const route = findRoute({
          origin: parsePoint(query.get('from')),
          destination: parsePoint(query.get('to')),
          mode: zRouteMode.parse(query.get('mode') ?? 'walk'),
        });
        if (!route) {
          throw new FakeApiError(404, 'route_not_found');
        }
        return route;
      },
    ),
    defineHandler<ListParkingOptionsData, ListParkingOptionsResponse>(
      'GET',
      '/places/{id}/parking',
      ({path}) => {
        const destination = getVisiblePlace(database, path.id);
        const getDistanceM = (bay: LatLng) =>
          calculateDistanceM(bay, destination);
        const items = database.places
          .filter(
            place =>
              place !== destination &&
              place.status === 'active' &&
              getCategory(place.categoryId).isParking &&
              getDistanceM(place) <= PARKING_RADIUS_M,
          )
          .sort((first, second) => getDistanceM(first) - getDistanceM(second))
          .map(place => {
            const route = findRoute({origin: place, destination, mode: 'walk'});
            const summary = route
              ? summarizeRoute(route)
              : MISSING_ROUTE_SUMMARY;
            return zParkingOption.parse({...summary, place});
          });
        return {items};
      },
    ),
  ];
}
