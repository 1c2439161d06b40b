import {once} from 'node:events';
import type {Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import {setTimeout} from 'node:timers/promises';

import {listFixturePlaces} from '@test/fixtures/places';

import {createFakeApiServer} from './fakeApiServer';

jest.mock('node:timers/promises', () => ({setTimeout: jest.fn()}));
jest.useRealTimers();

const [place] = listFixturePlaces();
let server: Server;
let baseUrl: string;

function fetchPlace() {
  return fetch(`${baseUrl}/places/${place?.id}`);
}

function putSwitches(switches: object) {
  return fetch(`${baseUrl}/dev/switches`, {
    method: 'PUT',
    body: JSON.stringify(switches),
  });
}

beforeEach(async () => {
  server = createFakeApiServer({delayMs: 0}).listen(0, '127.0.0.1');
  await once(server, 'listening');
  baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
});

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

it('serves a fixture place', async () => {
  const response = await fetchPlace();

  expect(await response.json()).toEqual(place);
});

it.each([401, 403, 503])(
  'answers %i when status is set to it',
  async status => {
    await putSwitches({status});

    expect((await fetchPlace()).status).toBe(status);
  },
);

it('answers normally after the switches are cleared', async () => {
  await putSwitches({status: 500});
  await putSwitches({});

  expect((await fetchPlace()).status).toBe(200);
});

it('waits for delayMs before it answers', async () => {
  await putSwitches({delayMs: 2000});
  await fetchPlace();

  expect(setTimeout).toHaveBeenLastCalledWith(2000);
});

it('refuses a status that is not 401, 403 or 5xx', async () => {
  expect((await putSwitches({status: 200})).status).toBe(400);
});

it('stays reachable while status is set', async () => {
  await putSwitches({status: 503});
  const response = await fetch(`${baseUrl}/reachability`, {method: 'HEAD'});

  expect(response.status).toBe(204);
});
