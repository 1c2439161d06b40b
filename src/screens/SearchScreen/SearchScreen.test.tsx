import {fireEvent, screen} from '@testing-library/react-native';

import {FakeApiError} from '@test/fakeApi/handler';
import {fixtureAddress, fixturePostalCode} from '@test/fakeApi/searchHandlers';
import {getMapState} from '@test/FakeMapView';
import {pressButton} from '@test/pressButton';
import {renderApp} from '@test/renderApp';

const SEARCH_LABEL = 'Search for a place or address';

function findButton(name: string | RegExp) {
  return screen.findByRole('button', {name});
}

async function openSearch() {
  const services = await renderApp();
  await pressButton(SEARCH_LABEL);
  return services;
}

function typeText(text: string) {
  return fireEvent.changeText(screen.getByRole('searchbox'), text);
}

it('sends one request for quickly typed text, with a rounded proximity', async () => {
  const {fakeApi} = await openSearch();

  await typeText('mai');
  await typeText(' maison  orla ');
  await findButton(/^Maison Orla, Accessible for you/);

  const queries = fakeApi.requests
    .filter(({url}) => url.pathname === '/search')
    .map(({url}) => Object.fromEntries(url.searchParams));
  expect(queries).toEqual([{q: 'maison orla', proximity: '50.847,4.353'}]);
});

it('opens the detail of a place', async () => {
  await openSearch();
  await typeText('kelder');

  await pressButton(/^De Kelder/);

  expect(
    await screen.findByRole('heading', {name: 'De Kelder'}),
  ).toBeOnTheScreen();
});

it('centres the map on an address and marks it', async () => {
  await openSearch();
  await typeText('tilleul');

  await pressButton(/^Rue du Tilleul 5/);

  await findButton('The address you searched for');
  expect(getMapState().camera.center.lat).toBeCloseTo(fixtureAddress.lat, 5);
});

it.each([
  ['pressed', () => pressButton(/^1050 Ixelles/)],
  [
    'submitted',
    () => fireEvent(screen.getByRole('searchbox'), 'submitEditing'),
  ],
])('centres the map on a %s postal code', async (_name, selectPostalCode) => {
  await openSearch();
  await typeText('1050');

  await selectPostalCode();

  await findButton('Zoom in');
  expect(getMapState().camera.center.lat).toBeCloseTo(fixturePostalCode.lat, 5);
});

it('shows a skeleton while loading', async () => {
  const {fakeApi} = await openSearch();
  fakeApi.interceptRequest = () => new Promise(() => {});

  await typeText('orla');

  expect(
    screen.getByRole('progressbar', {name: 'Searching'}),
  ).toBeOnTheScreen();
});

it('names the text that has no results', async () => {
  await openSearch();

  await typeText('zzz');

  expect(await screen.findByText('Nothing found for “zzz”')).toBeOnTheScreen();
});

it('retries after a server error', async () => {
  const {fakeApi} = await openSearch();
  fakeApi.interceptRequest = () => {
    throw new FakeApiError(500, 'internal_error');
  };
  await typeText('tilleul');
  await screen.findByText('The search didn’t work');
  fakeApi.interceptRequest = null;

  await pressButton('Retry');

  expect(await findButton(/^Rue du Tilleul/)).toBeOnTheScreen();
});

it.each([
  ['fails', () => Promise.reject(new FakeApiError(500, 'internal_error'))],
  ['is slow', () => new Promise<void>(() => {})],
])(
  'searches the cache and says so when the server %s',
  async (_name, interceptRequest) => {
    const {fakeApi} = await renderApp();
    await findButton(/^Maison Orla/);
    fakeApi.interceptRequest = interceptRequest;
    await pressButton(SEARCH_LABEL);

    await typeText('orla');

    expect(await screen.findByText(/saved on this phone/)).toBeOnTheScreen();
    expect(await findButton(/^Maison Orla/)).toBeOnTheScreen();
  },
);

describe('recent searches', () => {
  beforeEach(async () => {
    await openSearch();
    await typeText('tilleul');
    await pressButton(/^Rue du Tilleul 5/);
    await pressButton(SEARCH_LABEL);
  });

  it('repeats the search for an opened result', async () => {
    await pressButton('Rue du Tilleul 5');

    expect(await findButton(/^Rue du Tilleul 5, 1050/)).toBeOnTheScreen();
  });

  it('clears the list', async () => {
    await pressButton('Clear recent searches');

    expect(screen.queryByText('Rue du Tilleul 5')).toBeNull();
  });
});
