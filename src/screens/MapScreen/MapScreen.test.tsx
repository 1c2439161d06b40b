import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {hasSeenOnboardingAtom} from '@/atoms/preferences';
import {createAppStore} from '@/atoms/services';
import {ZOOM_LEVELS} from '@/domain/camera';
import {parseBbox} from '@/domain/geometry';
import {FakeApiError} from '@test/fakeApi/handler';
import {getMapState, moveMap, pressMap} from '@test/FakeMapView';
import {createFakeServices, type FakeServices} from '@test/fakeServices';
import {createPlace} from '@test/fixtures/places';
import {pressButton} from '@test/pressButton';
import {createOnboardedServices, renderApp} from '@test/renderApp';

const GHENT = {lat: 51.0543, lng: 3.7174};
const ACCESSIBLE_MARKER = 'Maison Orla, Accessible for you';

function findButton(name: string | RegExp) {
  return screen.findByRole('button', {name});
}

async function toggleChip(name: string) {
  await fireEvent.press(screen.getByRole('switch', {name}));
}

async function waitUntilLoaded() {
  await waitFor(() => expect(screen.queryByText('Loading places')).toBeNull());
}

async function renderLoadedMap(services?: FakeServices) {
  const renderedServices = await renderApp(services);
  await findButton(/^Maison Orla/);
  await waitUntilLoaded();
  return renderedServices;
}

function listImageNames() {
  return getMapState()
    .markers.map(({imageName}) => imageName)
    .sort();
}

describe('markers', () => {
  it('shows the category and fit of each place', async () => {
    await renderLoadedMap();

    expect(listImageNames()).toEqual([
      'bar_not_accessible',
      'museum_unknown',
      'parking_unknown',
      'pharmacy_listed',
      'restaurant_accessible',
      'toilet_unknown',
    ]);
  });

  it('follows a profile change without a request', async () => {
    const {fakeApi} = await renderLoadedMap();
    const requestCount = fakeApi.requests.length;
    await pressButton('Profile');

    await fireEvent.changeText(
      await screen.findByLabelText('Chair width in centimetres'),
      '80',
    );
    await pressButton('Map');

    expect(await findButton('Maison Orla, Not accessible')).toBeOnTheScreen();
    // Its label counts the accessible places, of which none is left.
    expect(await findButton('List')).toBeOnTheScreen();
    expect(fakeApi.requests).toHaveLength(requestCount);
  });

  it('enlarges the pressed marker', async () => {
    await renderApp();

    await pressButton(ACCESSIBLE_MARKER);

    expect(listImageNames()).toContain('restaurant_accessible_selected');
  });

  it('closes the sheet on a map press', async () => {
    await renderApp();
    await pressButton(ACCESSIBLE_MARKER);
    await screen.findByRole('heading', {name: 'Maison Orla'});

    await pressMap(GHENT);

    expect(screen.queryByRole('heading', {name: 'Maison Orla'})).toBeNull();
  });

  it('zooms in on a pressed cluster', async () => {
    await renderLoadedMap();
    await moveMap({zoom: 12});

    await pressButton('6 places, 1 accessible for you');

    await waitFor(() => expect(getMapState().camera.zoom).toBe(14));
  });

  it('lists the places of a cluster that share one coordinate', async () => {
    const services = createOnboardedServices();
    services.fakeApi.database.places = [
      createPlace({name: 'Ground Floor'}),
      createPlace({name: 'First Floor'}),
    ];
    await renderApp(services);

    await pressButton('2 places');
    await pressButton(/^First Floor/);

    expect(
      await screen.findByRole('heading', {name: 'First Floor'}),
    ).toBeOnTheScreen();
  });
});

describe('camera', () => {
  it.each([
    ['Zoom in', 18],
    ['Zoom out', 16],
  ])('changes the zoom with the %s button', async (name, expectedZoom) => {
    await renderLoadedMap();

    await pressButton(name);

    await waitFor(() => expect(getMapState().camera.zoom).toBe(expectedZoom));
  });

  it('centres on a map press', async () => {
    await renderLoadedMap();

    await pressMap(GHENT);

    await waitFor(() =>
      expect(getMapState().camera.center.lat).toBeCloseTo(GHENT.lat),
    );
  });
});

describe('filters', () => {
  it('shows only accessible places', async () => {
    await renderLoadedMap();

    await toggleChip('Only accessible');

    expect(listImageNames()).toEqual(['restaurant_accessible']);
  });

  it('offers the listed places when few accessible ones are in view', async () => {
    await renderLoadedMap();
    await toggleChip('Only accessible');

    await pressButton('Show listed places too');

    expect(listImageNames()).toEqual([
      'pharmacy_listed',
      'restaurant_accessible',
    ]);
  });

  it('shows only parking, and asks for a parking profile', async () => {
    await renderLoadedMap();

    await toggleChip('Parking');

    expect(listImageNames()).toEqual(['parking_unknown']);
    expect(await findButton('Set my parking space')).toBeOnTheScreen();
  });

  it('clears filters that match nothing', async () => {
    await renderLoadedMap(
      createOnboardedServices({parkWidthCm: 350, parkLengthCm: 500}),
    );
    await toggleChip('Parking');
    await toggleChip('Only accessible');

    await pressButton('Clear filters');

    expect(listImageNames()).toHaveLength(6);
  });
});

describe('loading', () => {
  it('requests no tile twice while panning', async () => {
    const {fakeApi} = await renderLoadedMap();
    const {center} = getMapState().camera;

    await moveMap({center: {...center, lat: center.lat + 0.005}});
    await waitUntilLoaded();
    await moveMap({center});

    const urls = fakeApi.requests.map(({url}) => url.href);
    expect(urls).toEqual([...new Set(urls)]);
  });

  it.each([
    [1, 12],
    [0, ZOOM_LEVELS.street],
  ])(
    'sends %d requests for a change to zoom %d',
    async (expectedCount, zoom) => {
      const {fakeApi} = await renderLoadedMap();
      const tileRequestCount = fakeApi.requests.length;

      await moveMap({zoom});

      await waitUntilLoaded();
      expect(fakeApi.requests).toHaveLength(tileRequestCount + expectedCount);
    },
  );

  it('requests only the visible subtiles of a new area at street zoom', async () => {
    const {fakeApi} = await renderLoadedMap();
    const tileRequestCount = fakeApi.requests.length;

    await moveMap({center: {lat: 51.05, lng: 3.72}, zoom: ZOOM_LEVELS.street});

    await waitUntilLoaded();
    const minLngs = fakeApi.requests
      .slice(tileRequestCount)
      .map(({url}) => parseBbox(url.searchParams.get('bbox')!).minLng);
    expect(minLngs).toEqual([3.71875, 3.72, 3.71875, 3.72]);
  });

  it('keeps the markers while an overview loads', async () => {
    const {fakeApi} = await renderLoadedMap();
    fakeApi.interceptRequest = () => new Promise(() => {});

    await moveMap({zoom: 12});

    expect(await screen.findByText('Loading places')).toBeOnTheScreen();
    expect(listImageNames()).toEqual(['cluster_6_accessible']);
  });

  it('retries after a server error', async () => {
    const services = createOnboardedServices();
    services.fakeApi.interceptRequest = () => {
      throw new FakeApiError(500, 'internal_error');
    };
    await renderApp(services);
    await screen.findByText('Places didn’t load');
    services.fakeApi.interceptRequest = null;

    await pressButton('Retry');

    expect(await findButton(ACCESSIBLE_MARKER)).toBeOnTheScreen();
  });

  it('replaces the offline banner with places on reconnect', async () => {
    const services = createOnboardedServices();
    services.network.setConnectivity('offline');
    await renderApp(services);
    await screen.findByText('You’re offline');
    await waitUntilLoaded();

    await act(() => services.network.setConnectivity('online'));

    expect(await findButton(ACCESSIBLE_MARKER)).toBeOnTheScreen();
    expect(screen.queryByText('You’re offline')).toBeNull();
  });
});

describe('notices', () => {
  it('shows the coverage hint far from every place', async () => {
    await renderLoadedMap();

    await moveMap({center: GHENT});

    expect(
      await screen.findByText('Area not yet covered — add places'),
    ).toBeOnTheScreen();
  });

  it('says that the default profile is not the user’s own, until dismissed', async () => {
    const services = createFakeServices();
    createAppStore(services).set(hasSeenOnboardingAtom, true);
    await renderLoadedMap(services);
    expect(screen.getByText(/aren’t your own yet/)).toBeOnTheScreen();

    await pressButton('Close');

    expect(screen.queryByText(/aren’t your own yet/)).toBeNull();
  });
});

describe('list view', () => {
  function listRowNames() {
    return screen
      .getAllByRole('button', {
        name: /^(Maison Orla|De Kelder|Linden Pharmacy|Print Museum)/,
      })
      .map(row => row.props.accessibilityLabel.split(',')[0]);
  }

  async function openList() {
    await renderApp();
    await pressButton('List · 1 accessible');
    await screen.findByRole('heading', {name: '6 places in view'});
  }

  it('sorts by distance', async () => {
    await openList();

    expect(listRowNames()).toEqual([
      'Maison Orla',
      'De Kelder',
      'Print Museum',
      'Linden Pharmacy',
    ]);
  });

  it('sorts by fit', async () => {
    await openList();

    await pressButton('Sort order: Nearest');
    await fireEvent.press(screen.getByRole('radio', {name: /^Best fit/}));

    expect(listRowNames()).toEqual([
      'Maison Orla',
      'Linden Pharmacy',
      'Print Museum',
      'De Kelder',
    ]);
  });

  it('offers to zoom out when no place is in view', async () => {
    await renderLoadedMap();
    await moveMap({center: {lat: 50.851, lng: 4.3525}});
    await pressButton('List');
    await screen.findByText('No places in view');

    await pressButton('Zoom out');

    expect(await findButton(/^Print Museum/)).toBeOnTheScreen();
  });
});
