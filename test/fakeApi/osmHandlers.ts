import type * as api from '@/api/generated';

import {
  defineHandler,
  FakeApiError,
  type FakeDatabase,
  type Handler,
} from './handler';
import {RecordTable} from './records';
import {authenticateRequest} from './tokenHandlers';

export const FAKE_AUTHORIZE_URL = 'https://osm.test/oauth2/authorize';

const PENDING_SYNC = {osmSyncState: 'pending', osmSyncReason: null} as const;

export function getInitialSyncState(
  database: FakeDatabase,
  accessToken: string | null,
  pushToOsm = false,
): api.OsmSyncState {
  const account = authenticateRequest(database, accessToken);
  if (database.osmLinkStates.get(account.id) !== 'linked') {
    return 'not_requested';
  }
  return pushToOsm ? 'pending' : 'declined';
}

/** No job runs: a pending measurement stays pending until a test changes it. */
export function createOsmHandlers(database: FakeDatabase): Handler[] {
  const measurements = new RecordTable(database, () => database.measurements);

  function getAccountId(accessToken: string | null): string {
    return authenticateRequest(database, accessToken).id;
  }

  function getLinkedAccountId(accessToken: string | null): string {
    const accountId = getAccountId(accessToken);
    if (database.osmLinkStates.get(accountId) !== 'linked') {
      throw new FakeApiError(409, 'osm_not_linked');
    }
    return accountId;
  }

  function listUnsentMeasurements(accountId: string): api.MeasurementRead[] {
    return database.measurements.filter(
      ({id, osmSyncState, osmSyncReason}) =>
        database.authorIds.get(id) === accountId &&
        (osmSyncState === 'not_requested' || osmSyncReason === 'link_revoked'),
    );
  }

  function describeLink(accountId: string): api.OsmLinkRead {
    const state = database.osmLinkStates.get(accountId) ?? 'not_linked';
    return {
      state,
      displayName:
        state === 'linked' || state === 'revoked' ? 'TestMapper' : null,
      unsentMeasurementCount: listUnsentMeasurements(accountId).length,
    };
  }

  return [
    defineHandler<api.GetOsmLinkData, api.OsmLinkRead>(
      'GET',
      '/osm/link',
      ({accessToken}) => describeLink(getAccountId(accessToken)),
    ),
    defineHandler<api.StartOsmLinkData, api.OsmAuthorizationRead>(
      'POST',
      '/osm/authorizations',
      () => ({authorizeUrl: FAKE_AUTHORIZE_URL}),
    ),
    defineHandler<api.CompleteOsmLinkData, api.OsmLinkRead>(
      'POST',
      '/osm/link',
      ({accessToken}) => {
        const accountId = getAccountId(accessToken);
        database.osmLinkStates.set(accountId, 'linked');
        return describeLink(accountId);
      },
    ),
    defineHandler<api.DeleteOsmLinkData, void>(
      'DELETE',
      '/osm/link',
      ({accessToken}) => {
        database.osmLinkStates.delete(getAccountId(accessToken));
      },
    ),
    defineHandler<api.PushUnsentMeasurementsData, api.OsmPushBatch>(
      'POST',
      '/osm/pushes',
      ({accessToken}) => {
        const rows = listUnsentMeasurements(getLinkedAccountId(accessToken));
        rows.forEach(row => Object.assign(row, PENDING_SYNC));
        return {queuedCount: rows.length};
      },
    ),
    defineHandler<api.PushMeasurementData, api.MeasurementRead>(
      'POST',
      '/measurements/{id}/push',
      request => {
        getLinkedAccountId(request.accessToken);
        return measurements.updateRow(request, PENDING_SYNC);
      },
    ),
  ];
}
