import {fireEvent, screen} from '@testing-library/react-native';

import type {Route} from '@/api/generated';

import {setRouteFactory} from './fakeApi/routeHandlers';
import type {FakeServices} from './fakeServices';
import {createRoute} from './fixtures/routes';
import {pressButton} from './pressButton';
import {createOnboardedServices, renderApp} from './renderApp';

export async function searchDestination(name: string) {
  await pressButton(/^(Choose a destination|To )/);
  await fireEvent.changeText(screen.getByRole('searchbox'), name);
  await pressButton(new RegExp(`^${name}, `));
}

/** Renders the app and plans from the current location to Print Museum. The API returns route. */
export async function planRoute(
  route: Route = createRoute(),
  services: FakeServices = createOnboardedServices(),
) {
  setRouteFactory(services.fakeApi.database, () => route);
  await renderApp(services);
  await pressButton('Plan a route');
  await searchDestination('Print Museum');
  return services;
}

export function getLastRouteRequest({fakeApi}: FakeServices) {
  return fakeApi.requests.filter(({url}) => url.pathname === '/route').at(-1);
}

export function getLastRouteQuery(services: FakeServices) {
  return Object.fromEntries(
    getLastRouteRequest(services)?.url.searchParams ?? [],
  );
}
