import {v4 as createUuid} from 'uuid';

import type {
  MeasurementRead,
  OsmLinkState,
  OsmSyncReason,
  OsmSyncState,
} from '@/api/generated';
import {EMPTY_MEASUREMENT} from '@/offline/queue/applyMeasurement';

import type {FakeServices} from './fakeServices';
import {fixtureAccounts} from './fixtures/accounts';
import {createPlace} from './fixtures/places';
import {createOnboardedServices} from './renderApp';
import {storeSession} from './storeSession';

export function setLinkState({fakeApi}: FakeServices, state: OsmLinkState) {
  fakeApi.database.osmLinkStates.set(fixtureAccounts.contributor.id, state);
}

/** Returns signed-in services without places, whose server reports state. */
export async function createServicesWithLink(state: OsmLinkState) {
  const services = await storeSession(createOnboardedServices());
  services.fakeApi.database.places = [];
  setLinkState(services, state);
  return services;
}

/** Stores a place with the contributor's measurement, and returns the server's row. */
export function insertMeasurement(
  {fakeApi: {database}}: FakeServices,
  osmSyncState: OsmSyncState,
  osmSyncReason: OsmSyncReason | null = null,
) {
  const place = createPlace();
  const measuredAt = new Date().toISOString();
  const measurement: MeasurementRead = {
    ...EMPTY_MEASUREMENT,
    id: createUuid(),
    placeId: place.id,
    doorWidthCm: 78,
    measuredAt,
    createdAt: measuredAt,
    source: 'contributor',
    status: 'active',
    syncedToOsm: osmSyncState === 'synced',
    osmSyncState,
    osmSyncReason,
  };
  database.places.push(place);
  database.measurements.push(measurement);
  database.authorIds.set(measurement.id, fixtureAccounts.contributor.id);
  return measurement;
}
