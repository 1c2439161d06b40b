import type {PlaceDetail} from '@/api/generated';
import {ActionQueue} from '@/offline/queue/ActionQueue';

import type {FakeServices} from './fakeServices';
import {fixtureAccounts} from './fixtures/accounts';
import {pressButton} from './pressButton';
import {createOnboardedServices, renderApp} from './renderApp';
import {storeSession} from './storeSession';

/** Returns signed-in services whose only places are those that the contributor created. */
export async function createContributorServices(...ownPlaces: PlaceDetail[]) {
  const services = await storeSession(createOnboardedServices());
  const {database} = services.fakeApi;
  database.places = structuredClone(ownPlaces);
  ownPlaces.forEach(({id}) =>
    database.authorIds.set(id, fixtureAccounts.contributor.id),
  );
  return services;
}

/** Reads the contributor's queue from storage. Change it before renderApp only. */
export function readStoredQueue(services: FakeServices) {
  return new ActionQueue(services, fixtureAccounts.contributor.id);
}

export async function openContributeTab(services: FakeServices) {
  await renderApp(services);
  await pressButton('Contribute');
  return services;
}

export function listRequestBodies(
  {fakeApi}: FakeServices,
  method: string,
  pathPrefix: string,
) {
  return fakeApi.requests
    .filter(
      request =>
        request.method === method &&
        request.url.pathname.startsWith(pathPrefix),
    )
    .map(({body}) => body);
}
