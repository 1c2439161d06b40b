import {act, fireEvent, screen} from '@testing-library/react-native';

import type {OsmLinkRead} from '@/api/generated';
import {isOsmPushEnabledAtom, osmLinkAtom} from '@/atoms/osmLink';
import {createAppStore} from '@/atoms/services';
import {enterText, pressButtons} from '@test/controls';
import type {FakeServices} from '@test/fakeServices';
import {createPlace} from '@test/fixtures/places';
import {openMeasure, saveMeasurement} from '@test/measure';
import {createServicesWithLink, setLinkState} from '@test/osm';

const SWITCH_NAME = /^Also save to OpenStreetMap/;
const PROMPT_NAME = /^Link OpenStreetMap/;

async function openReview(services: FakeServices) {
  await openMeasure(createPlace(), services);
  await enterText('Door width', '78');
  await pressButtons('Next');
  while (screen.queryByRole('button', {name: 'Skip'})) {
    await pressButtons('Skip');
  }
  return services;
}

/** Stores a link with the switch on, as a previous launch would have. */
function storeEnabledLink(services: FakeServices, displayName: string) {
  const link: OsmLinkRead = {
    state: 'linked',
    displayName,
    unsentMeasurementCount: 0,
  };
  const store = createAppStore(services);
  store.set(osmLinkAtom, link);
  store.set(isOsmPushEnabledAtom, true);
}

it('does not push until the switch is turned on', async () => {
  const services = await openReview(await createServicesWithLink('linked'));
  await screen.findByRole('switch', {name: SWITCH_NAME, checked: false});

  expect(await saveMeasurement(services)).toMatchObject({
    osmSyncState: 'declined',
  });
});

it('pushes when the switch is turned on', async () => {
  const services = await openReview(await createServicesWithLink('linked'));

  await fireEvent.press(await screen.findByRole('switch', {name: SWITCH_NAME}));

  expect(await saveMeasurement(services)).toMatchObject({
    osmSyncState: 'pending',
  });
});

it('shows the stored choice while the link cannot be fetched', async () => {
  const services = await createServicesWithLink('linked');
  storeEnabledLink(services, 'TestMapper');
  services.fakeApi.interceptRequest = ({url}) =>
    url.pathname === '/osm/link' ? new Promise(() => {}) : undefined;

  await openReview(services);

  expect(screen.getByRole('switch', {name: SWITCH_NAME})).toBeChecked();
});

it('resets the choice when another OSM account is linked', async () => {
  const services = await createServicesWithLink('linked');
  storeEnabledLink(services, 'OtherMapper');

  await openReview(services);

  expect(
    await screen.findByRole('switch', {name: /as TestMapper/}),
  ).not.toBeChecked();
});

it('does not push a measurement that was queued before linking', async () => {
  const services = await openReview(await createServicesWithLink('not_linked'));
  await act(() => services.network.setConnectivity('offline'));
  await pressButtons('Save measurement');

  setLinkState(services, 'linked');
  await act(() => services.network.setConnectivity('online'));

  await screen.findByText('Published for everyone');
  expect(services.fakeApi.database.measurements).toMatchObject([
    {osmSyncState: 'declined'},
  ]);
});

it('keeps pushToOsm when a queued measurement is edited', async () => {
  const services = await createServicesWithLink('linked');
  storeEnabledLink(services, 'TestMapper');
  await openReview(services);
  await act(() => services.network.setConnectivity('offline'));

  await pressButtons('Save measurement', 'Change answers', 'Save changes');
  await act(() => services.network.setConnectivity('online'));

  await screen.findByText('Published for everyone');
  expect(services.fakeApi.database.measurements).toMatchObject([
    {osmSyncState: 'pending'},
  ]);
});

it('opens the link screen from the prompt after saving without a link', async () => {
  await saveMeasurement(
    await openReview(await createServicesWithLink('not_linked')),
  );

  await pressButtons(PROMPT_NAME);

  expect(await screen.findByText('Link my account')).toBeOnTheScreen();
});

it.each(['linked', 'unavailable'] as const)(
  'shows no prompt in state %s',
  async state => {
    await saveMeasurement(
      await openReview(await createServicesWithLink(state)),
    );

    expect(screen.queryByRole('button', {name: PROMPT_NAME})).toBeNull();
  },
);
