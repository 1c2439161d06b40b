import {act, screen, waitFor} from '@testing-library/react-native';

import {listRequestBodies} from '@test/contribute';
import {pressButtons} from '@test/controls';
import {FakeApiError} from '@test/fakeApi/handler';
import {FAKE_AUTHORIZE_URL} from '@test/fakeApi/osmHandlers';
import type {FakeServices} from '@test/fakeServices';
import {
  createServicesWithLink,
  insertMeasurement,
  setLinkState,
} from '@test/osm';
import {createOnboardedServices, renderApp} from '@test/renderApp';

const REDIRECT_URL = 'rolvia://osm-link?code=c1&state=s1';

async function openLinkScreen(services: FakeServices) {
  await renderApp(services);
  await pressButtons('Profile', /^OpenStreetMap/);
  return services;
}

async function launchAppWithUrl(services: FakeServices, url = REDIRECT_URL) {
  services.links.getLaunchUrl.mockResolvedValue(url);
  return renderApp(services);
}

it('asks a visitor to sign in', async () => {
  await openLinkScreen(createOnboardedServices());

  expect(await screen.findByText(/^Sign in to link/)).toBeOnTheScreen();
});

it('says that linking is unavailable when the server has no OSM settings', async () => {
  await openLinkScreen(await createServicesWithLink('unavailable'));

  expect(await screen.findByText('Linking is unavailable')).toBeOnTheScreen();
});

it('says before linking that edits are public and permanent', async () => {
  await openLinkScreen(await createServicesWithLink('not_linked'));

  expect(await screen.findByText('Public, under your name')).toBeOnTheScreen();
  expect(screen.getByText('There for good')).toBeOnTheScreen();
});

it.each([
  ['not_linked', 'Link my account'],
  ['revoked', 'Link again'],
] as const)('links through the browser from state %s', async (state, label) => {
  const {links} = await openLinkScreen(await createServicesWithLink(state));

  await pressButtons(label);
  await waitFor(() =>
    expect(links.openUrl).toHaveBeenCalledWith(FAKE_AUTHORIZE_URL),
  );
  await act(() => links.emitUrl(REDIRECT_URL));
  await screen.findByText('Linked as TestMapper');
  await pressButtons('Back');

  expect(
    await screen.findByRole('button', {name: 'OpenStreetMap, Linked'}),
  ).toBeOnTheScreen();
});

it('completes a launch URL once, also after a restart', async () => {
  const services = await launchAppWithUrl(
    await createServicesWithLink('not_linked'),
  );
  await screen.findByText('Linked as TestMapper');

  await act(() => services.links.emitUrl(REDIRECT_URL));
  await screen.unmount();
  await openLinkScreen(services);
  await screen.findByText('Linked as TestMapper');

  expect(listRequestBodies(services, 'POST', '/osm/link')).toEqual([
    {code: 'c1', state: 's1'},
  ]);
});

it.each([
  ['access_denied', /didn’t give Rolvia access/],
  ['server_error', /can’t reach OpenStreetMap/],
])('explains the redirect error %s', async (error, expectedText) => {
  await launchAppWithUrl(
    await createServicesWithLink('not_linked'),
    `rolvia://osm-link?error=${error}&state=s1`,
  );

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['osm_authorization_invalid', /has expired/],
  ['osm_scope_missing', /leave every box ticked/],
  ['osm_account_restricted', /can’t edit/],
])('explains the completion error %s', async (code, expectedText) => {
  const services = await createServicesWithLink('not_linked');
  services.fakeApi.failRequests(
    'POST',
    '/osm/link',
    new FakeApiError(422, code),
  );

  await launchAppWithUrl(services);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shows the link when only the response of the completion is lost', async () => {
  const services = await createServicesWithLink('not_linked');
  services.fakeApi.interceptRequest = ({method, url}) => {
    if (method === 'POST' && url.pathname === '/osm/link') {
      setLinkState(services, 'linked');
      throw new FakeApiError(504, 'gateway_timeout');
    }
  };

  await launchAppWithUrl(services);

  expect(await screen.findByText('Linked as TestMapper')).toBeOnTheScreen();
});

it('sends earlier measurements only after a confirmation', async () => {
  const services = await createServicesWithLink('not_linked');
  const measurement = insertMeasurement(services, 'not_requested');
  await launchAppWithUrl(services);

  await pressButtons('Send to OpenStreetMap');
  expect(measurement.osmSyncState).toBe('not_requested');
  await pressButtons('Send');

  await screen.findByText('Sending 1 measurement');
  expect(measurement.osmSyncState).toBe('pending');
});

it.each(['linked', 'revoked'] as const)(
  'unlinks from state %s',
  async state => {
    const {fakeApi} = await openLinkScreen(await createServicesWithLink(state));

    await pressButtons('Unlink account', 'Unlink');

    await screen.findByRole('button', {name: 'Link my account'});
    expect(fakeApi.database.osmLinkStates.size).toBe(0);
  },
);

it('shows a failed unlink in the sheet', async () => {
  const services = await openLinkScreen(await createServicesWithLink('linked'));
  services.fakeApi.failRequests(
    'DELETE',
    '/osm/link',
    new FakeApiError(500, 'internal_error'),
  );

  await pressButtons('Unlink account', 'Unlink');

  expect(await screen.findByText(/having trouble/)).toBeOnTheScreen();
});

it('loads the link on Retry after an error', async () => {
  const services = await createServicesWithLink('linked');
  services.fakeApi.failRequests(
    'GET',
    '/osm/link',
    new FakeApiError(500, 'internal_error'),
  );
  await openLinkScreen(services);
  await screen.findByText('This didn’t load');
  services.fakeApi.interceptRequest = null;

  await pressButtons('Retry');

  expect(await screen.findByText('Linked as TestMapper')).toBeOnTheScreen();
});

it('loads the link on reconnect', async () => {
  const services = await createServicesWithLink('linked');
  services.network.setConnectivity('offline');
  await openLinkScreen(services);
  await screen.findByText(/Connect to manage your link/);

  await act(() => services.network.setConnectivity('online'));

  expect(await screen.findByText('Linked as TestMapper')).toBeOnTheScreen();
});

it('deletes the stored OSM name at sign-out', async () => {
  const {storage} = await renderApp(await createServicesWithLink('linked'));
  await pressButtons('Profile');
  await screen.findByRole('button', {name: 'OpenStreetMap, Linked'});

  await pressButtons(/^Sign out/);

  await screen.findByRole('button', {name: 'OpenStreetMap, Not linked'});
  expect(storage.getItem('osmLink')).not.toContain('TestMapper');
});
