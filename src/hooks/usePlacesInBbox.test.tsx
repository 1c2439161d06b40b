import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';

import {actionQueueAtom, enqueueActionAtom} from '@/atoms/actionQueue';
import {createAppStore} from '@/atoms/services';
import {BRUSSELS_CENTER} from '@/domain/geometry';
import type {ActionInput} from '@/offline/queue/pendingAction';
import {FakeApiError} from '@test/fakeApi/handler';
import {getMapState, moveMap} from '@test/FakeMapView';
import type {FakeServices} from '@test/fakeServices';
import {createMeasurementInput, createPlaceInput} from '@test/fixtures/actions';
import {fixturePlaces} from '@test/fixtures/places';
import {createOnboardedServices, renderApp} from '@test/renderApp';
import {storeSession} from '@test/storeSession';

const PLACE_ID = fixturePlaces.accessible.id;
const ACCESSIBLE_MARKER = 'Maison Orla, Accessible for you';
const NOT_ACCESSIBLE_MARKER = 'Maison Orla, Not accessible';

let services: FakeServices;

beforeEach(() => {
  services = createOnboardedServices();
  jest.mocked(AppState.addEventListener).mockClear();
});

function findButton(name: string | RegExp) {
  return screen.findByRole('button', {name});
}

async function loadMap() {
  await renderApp(services);
  await findButton(ACCESSIBLE_MARKER);
  await waitFor(() => expect(screen.queryByText('Loading places')).toBeNull());
}

async function restartOffline() {
  await screen.unmount();
  services.network.setConnectivity('offline');
  await renderApp(services);
}

async function cacheDetail() {
  await fireEvent.press(await findButton(ACCESSIBLE_MARKER));
  await waitFor(() =>
    expect(services.storage.listKeys()).toContain(
      `placeCache.detail.${PLACE_ID}`,
    ),
  );
}

function getServerPlace() {
  return services.fakeApi.database.places.find(({id}) => id === PLACE_ID)!;
}

function raiseStepOnServer() {
  getServerPlace().currentMeasurement.stepHeightCm = 12;
}

describe('cache', () => {
  beforeEach(loadMap);

  it('shows the last area and its age after an offline restart', async () => {
    await restartOffline();

    expect(await findButton(ACCESSIBLE_MARKER)).toBeOnTheScreen();
    expect(
      screen.getByText(/^Showing places saved .* at \d\d:\d\d/),
    ).toBeOnTheScreen();
  });

  it('shows cached tiles when zoomed out offline', async () => {
    await restartOffline();

    await moveMap({zoom: 12});

    await waitFor(() =>
      expect(screen.queryByText('Loading places')).toBeNull(),
    );
    expect(await findButton(/^6 places/)).toBeOnTheScreen();
  });

  it.each([
    ['is slow', () => new Promise<void>(() => {}), /^Updating places saved/],
    [
      'fails',
      () => Promise.reject(new FakeApiError(500, 'internal_error')),
      /^Places couldn’t be updated/,
    ],
  ])(
    'shows cached places and says so when the server %s',
    async (_name, interceptRequest, expectedText) => {
      await screen.unmount();
      services.fakeApi.interceptRequest = interceptRequest;

      await renderApp(services);

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
      expect(await findButton(ACCESSIBLE_MARKER)).toBeOnTheScreen();
    },
  );

  it('reuses the markers when a refetch changes no place', async () => {
    await screen.unmount();
    let releaseResponses = () => {};
    const responseGate = new Promise<void>(
      resolve => (releaseResponses = resolve),
    );
    services.fakeApi.interceptRequest = () => responseGate;
    await renderApp(services);
    await screen.findByText(/^Updating places saved/);
    const {markers} = getMapState();

    releaseResponses();

    await waitFor(() =>
      expect(screen.queryByText(/^Updating places saved/)).toBeNull(),
    );
    expect(getMapState().markers).toBe(markers);
  });

  it('updates a cached tile from a newer detail', async () => {
    raiseStepOnServer();
    await cacheDetail();

    await restartOffline();

    expect(await findButton(NOT_ACCESSIBLE_MARKER)).toBeOnTheScreen();
  });

  it('updates a cached detail from a newer tile', async () => {
    await cacheDetail();
    await screen.unmount();
    raiseStepOnServer();
    await renderApp(services);
    await findButton(NOT_ACCESSIBLE_MARKER);

    await restartOffline();
    await fireEvent.press(await findButton(NOT_ACCESSIBLE_MARKER));

    expect(
      await screen.findByText(/^Step 12 cm, your limit/),
    ).toBeOnTheScreen();
  });
});

describe('pending actions', () => {
  async function renderWithQueue(...inputs: ActionInput[]) {
    await storeSession(services);
    await loadMap();
    const store = createAppStore(services);
    inputs.forEach(input => store.set(enqueueActionAtom, input));
    await restartOffline();
  }

  it('shows and opens a place that exists only in the queue', async () => {
    const input = createPlaceInput();
    await renderWithQueue(input, createMeasurementInput(input.place));

    await fireEvent.press(await findButton('Café Lumen, Accessible for you'));

    expect(
      await screen.findByText('Door 78 cm, your chair 70 cm'),
    ).toBeOnTheScreen();
  });

  it('hides a place whose deletion is pending', async () => {
    await renderWithQueue({
      type: 'place.delete',
      payload: {id: PLACE_ID},
      place: fixturePlaces.accessible,
    });

    await findButton(/^De Kelder/);

    expect(screen.queryByRole('button', {name: ACCESSIBLE_MARKER})).toBeNull();
  });

  it('keeps sent actions visible before any refetch answers', async () => {
    const input = createPlaceInput();
    await renderWithQueue(input, createMeasurementInput(input.place));
    services.fakeApi.interceptRequest = ({method}) =>
      method === 'GET' ? new Promise(() => {}) : undefined;

    await act(() => services.network.setConnectivity('online'));

    await waitFor(() =>
      expect(
        createAppStore(services).get(actionQueueAtom)?.listActions(),
      ).toEqual([]),
    );
    expect(
      await findButton('Café Lumen, Accessible for you'),
    ).toBeOnTheScreen();
  });
});

describe('live updates', () => {
  const getConnection = () => services.webSockets.connections.at(-1)!;

  function setAppState(appState: AppStateStatus) {
    const {calls} = jest.mocked(AppState.addEventListener).mock;
    return act(() => calls.forEach(([_type, listener]) => listener(appState)));
  }

  beforeEach(async () => {
    await loadMap();
    getConnection().emitOpen();
  });

  it('recolours the marker of a changed place', async () => {
    raiseStepOnServer();

    getConnection().emitMessage(JSON.stringify({placeId: PLACE_ID}));

    expect(await findButton(NOT_ACCESSIBLE_MARKER)).toBeOnTheScreen();
  });

  it.each(['hidden', 'closed'] as const)(
    'removes the marker of a %s place',
    async status => {
      getServerPlace().status = status;

      getConnection().emitMessage(JSON.stringify({placeId: PLACE_ID}));

      await waitFor(() =>
        expect(
          screen.queryByRole('button', {name: ACCESSIBLE_MARKER}),
        ).toBeNull(),
      );
    },
  );

  it('refetches a tile that was outside the subscription', async () => {
    await moveMap({center: {lat: 50.9, lng: 4.4}});
    raiseStepOnServer();

    await moveMap({center: BRUSSELS_CENTER});

    expect(await findButton(NOT_ACCESSIBLE_MARKER)).toBeOnTheScreen();
  });

  it('disconnects in the background', async () => {
    await setAppState('background');

    expect(getConnection().state).toBe('closed');
  });

  it('refetches on return to the foreground', async () => {
    await setAppState('background');
    raiseStepOnServer();

    await setAppState('active');

    expect(await findButton(NOT_ACCESSIBLE_MARKER)).toBeOnTheScreen();
  });
});
