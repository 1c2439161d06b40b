/** Opens the data that each release left on a phone. Never edit a released fixture. */
import {screen} from '@testing-library/react-native';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {draftPhotosAtom} from '@/atoms/drafts';
import {lastRouteAtom} from '@/atoms/lastRoute';
import {selectedCategoryIdsAtom, sortOrderAtom} from '@/atoms/mapFilter';
import {osmLinkAtom} from '@/atoms/osmLink';
import {consumeOsmStateAtom} from '@/atoms/osmRedirect';
import {thumbnailCacheAtom} from '@/atoms/photos';
import * as preferenceAtoms from '@/atoms/preferences';
import {profileAtom} from '@/atoms/profile';
import {
  recordProfileChangesAtom,
  selectSyncAccountAtom,
} from '@/atoms/profileSync';
import {recentSearchesAtom} from '@/atoms/recentSearches';
import {savedPlacesAtom} from '@/atoms/savedPlaces';
import {createAppStore} from '@/atoms/services';
import {PlaceCache} from '@/offline/PlaceCache';
import {PLACE_DRAFT_FORMAT} from '@/screens/AddPlaceScreen/placeDraft';
import {lastCameraAtom} from '@/screens/MapScreen/useLastCamera';
import {getMeasurementDraftFormat} from '@/screens/MeasureScreen/measurementDraft';
import {getReportDraftFormat} from '@/screens/ReportIssueScreen/useReportForm';
import * as storedValue from '@/services/storedValue';
import {openContributeTab, readStoredQueue} from '@test/contribute';
import {createFakeServices, type FakeServices} from '@test/fakeServices';
import {fixtureAccounts} from '@test/fixtures/accounts';

type Fixture = {
  fileNames: string[];
  storage: Record<string, {version: number; value: unknown}>;
};

const FIXTURES_DIRECTORY = path.join(__dirname, 'data');

function restoreFixture({fileNames, storage}: Fixture) {
  const services = createFakeServices();
  services.network.setConnectivity('offline');
  for (const [key, item] of Object.entries(storage)) {
    services.storage.setItem(key, JSON.stringify(item));
  }
  for (const fileName of fileNames) {
    services.files.sourceByFileName.set(fileName, 'file:///cache/photo.jpg');
  }
  return services;
}

/** Makes each module that owns a storage key read it. */
function readAllKeys(services: FakeServices) {
  const store = createAppStore(services);
  [
    ...Object.values(preferenceAtoms),
    draftPhotosAtom,
    lastCameraAtom,
    lastRouteAtom,
    osmLinkAtom,
    recentSearchesAtom,
    savedPlacesAtom,
    selectedCategoryIdsAtom,
    sortOrderAtom,
    thumbnailCacheAtom,
  ].forEach(atom => store.get<unknown>(atom));

  // These modules read their keys only in order to change them.
  store.set(consumeOsmStateAtom, 'new-state');
  store.set(selectSyncAccountAtom, fixtureAccounts.contributor.id);
  store.set(recordProfileChangesAtom);
  store.set(profileAtom, {maxStepCm: 0});
  store.set(recordProfileChangesAtom);

  const cache = new PlaceCache(services.storage);
  cache.readOverview();
  cache.listTiles().forEach(tile => cache.readTile(tile));
  for (const placeId of cache.listDetailIds()) {
    cache.readDetail(placeId);
    storedValue.readStoredValue(
      services.storage,
      getMeasurementDraftFormat(placeId),
    );
    storedValue.readStoredValue(
      services.storage,
      getReportDraftFormat(placeId),
    );
  }
  storedValue.readStoredValue(services.storage, PLACE_DRAFT_FORMAT);
  readStoredQueue(services);
}

describe.each(readdirSync(FIXTURES_DIRECTORY))('%s', fileName => {
  const fixture: Fixture = JSON.parse(
    readFileSync(path.join(FIXTURES_DIRECTORY, fileName), 'utf8'),
  );

  it('returns the whole value of every stored key', () => {
    const {mock} = jest.spyOn(storedValue, 'readStoredValue').mockClear();

    readAllKeys(restoreFixture(fixture));

    const readEntries = mock.calls.map(([_storage, {key}], index) => [
      key,
      mock.results[index]?.value,
    ]);
    const storedEntries = Object.entries(fixture.storage).map(
      ([key, {value}]) => [key, value],
    );
    expect(Object.fromEntries(readEntries)).toMatchObject(
      Object.fromEntries(storedEntries),
    );
  });

  it('keeps the queue and the photo files after an offline launch', async () => {
    const services = restoreFixture(fixture);
    const expectedActions = readStoredQueue(services).listActions();
    await services.tokenStore.writeTokens({
      accessToken: 'access',
      refreshToken: 'refresh',
    });

    await openContributeTab(services);

    expect(await screen.findAllByText(/Café Lumen/)).not.toHaveLength(0);
    expect(readStoredQueue(services).listActions()).toEqual(expectedActions);
    expect([...services.files.sourceByFileName.keys()]).toEqual(
      fixture.fileNames,
    );
  });
});
