import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {placeContextAtom} from '@/atoms/placeContext';
import {createAppStore} from '@/atoms/services';
import {ZOOM_LEVELS} from '@/domain/camera';
import {BRUSSELS_CENTER, calculateDistanceM} from '@/domain/geometry';
import {FakeApiError} from '@test/fakeApi/handler';
import {getMapState, moveMap} from '@test/FakeMapView';
import type {FakeServices} from '@test/fakeServices';
import {createCurrentMeasurement, createPlace} from '@test/fixtures/places';
import {createOnboardedServices, renderApp} from '@test/renderApp';

const GHENT_CENTER = {lat: 51.0543, lng: 3.7174};
const ACCESSIBLE_LABEL = /^Huis Leie, Accessible for you/;
const NOT_ACCESSIBLE_LABEL = /^Huis Leie, Not accessible/;

let services: FakeServices;
let serverPlace: ReturnType<typeof createPlace>;

beforeEach(async () => {
  services = createOnboardedServices();
  services.location.getCurrentPosition.mockReturnValue(new Promise(() => {}));
  serverPlace = createPlace({
    name: 'Huis Leie',
    ...GHENT_CENTER,
    currentMeasurement: createCurrentMeasurement({
      doorWidthCm: 90,
      stepHeightCm: 0,
    }),
  });
  services.fakeApi.database.places.push(serverPlace);
  await renderApp(services);
});

function findButton(name: string | RegExp) {
  return screen.findByRole('button', {name});
}

async function loadGhent(zoom: number) {
  await moveMap({center: GHENT_CENTER, zoom});
  await findButton(ACCESSIBLE_LABEL);
}

async function cacheDetail() {
  await fireEvent.press(await findButton(ACCESSIBLE_LABEL));
  await waitFor(() =>
    expect(services.storage.listKeys()).toContain(
      `placeCache.detail.${serverPlace.id}`,
    ),
  );
}

async function restartApp(connectivity: 'online' | 'offline') {
  await screen.unmount();
  services.network.setConnectivity(connectivity);
  await renderApp(services);
}

describe('after viewing tiles', () => {
  beforeEach(() => loadGhent(ZOOM_LEVELS.street));

  it.each([
    ['offline', GHENT_CENTER],
    ['online', BRUSSELS_CENTER],
  ] as const)(
    'centres an %s launch without a position on %j',
    async (connectivity, expectedCenter) => {
      await restartApp(connectivity);

      expect(
        calculateDistanceM(getMapState().camera.center, expectedCenter),
      ).toBeLessThan(1);
    },
  );

  it('shows the tiles and their age while an overview is slow', async () => {
    services.fakeApi.interceptRequest = () => new Promise(() => {});
    await restartApp('online');

    await moveMap({center: GHENT_CENTER, zoom: ZOOM_LEVELS.district});

    expect(await findButton(ACCESSIBLE_LABEL)).toBeOnTheScreen();
    expect(screen.getByText(/^Updating places saved/)).toBeOnTheScreen();
  });

  it('updates a tile from a newer overview', async () => {
    serverPlace.currentMeasurement.stepHeightCm = 12;
    await moveMap({zoom: ZOOM_LEVELS.district});
    await findButton(NOT_ACCESSIBLE_LABEL);

    await restartApp('offline');
    await moveMap({center: GHENT_CENTER, zoom: ZOOM_LEVELS.street});

    expect(await findButton(NOT_ACCESSIBLE_LABEL)).toBeOnTheScreen();
  });

  it('updates a tile from a newer search result', async () => {
    serverPlace.currentMeasurement.stepHeightCm = 12;
    await fireEvent.press(await findButton('Search for a place or address'));
    await fireEvent.changeText(screen.getByRole('searchbox'), 'leie');
    await findButton(NOT_ACCESSIBLE_LABEL);

    await restartApp('offline');
    await moveMap({center: GHENT_CENTER, zoom: ZOOM_LEVELS.street});

    expect(await findButton(NOT_ACCESSIBLE_LABEL)).toBeOnTheScreen();
  });

  it('shows the age of a cached detail in the sheet when the server fails', async () => {
    await cacheDetail();
    services.fakeApi.interceptRequest = () =>
      Promise.reject(new FakeApiError(500, 'internal_error'));
    await restartApp('online');
    await loadGhent(ZOOM_LEVELS.street);

    await fireEvent.press(await findButton(ACCESSIBLE_LABEL));

    expect(await screen.findByText(/^Showing details saved/)).toBeOnTheScreen();
  });

  it('omits a cached detail that a newer tile no longer has', async () => {
    await cacheDetail();
    serverPlace.status = 'closed';
    await restartApp('online');
    await moveMap({center: GHENT_CENTER, zoom: ZOOM_LEVELS.street});
    await waitFor(() => expect(getMapState().markers).toEqual([]));

    const {placeStore} = createAppStore(services).get(placeContextAtom);

    expect(placeStore.listCachedPlaces().map(({id}) => id)).not.toContain(
      serverPlace.id,
    );
  });
});

describe('after viewing an overview', () => {
  beforeEach(() => loadGhent(ZOOM_LEVELS.district));

  it.each([ZOOM_LEVELS.district, ZOOM_LEVELS.street])(
    'shows its places and age at zoom %d after an offline restart',
    async zoom => {
      await restartApp('offline');

      await moveMap({center: GHENT_CENTER, zoom});

      expect(await findButton(ACCESSIBLE_LABEL)).toBeOnTheScreen();
      expect(screen.getByText(/^Showing places saved/)).toBeOnTheScreen();
    },
  );

  it('prefers a newer detail to the stored overview', async () => {
    serverPlace.currentMeasurement.stepHeightCm = 12;
    services.fakeApi.interceptRequest = ({url}) =>
      url.pathname === '/places' ? new Promise(() => {}) : undefined;
    await cacheDetail();

    await restartApp('offline');
    await moveMap({center: GHENT_CENTER, zoom: ZOOM_LEVELS.district});

    expect(await findButton(NOT_ACCESSIBLE_LABEL)).toBeOnTheScreen();
  });
});
