import {createFakeServices} from '@test/fakeServices';
import {fixturePlaces} from '@test/fixtures/places';

import {startLiveUpdates} from './liveUpdates';

jest.spyOn(Math, 'random').mockReturnValue(0);

function startUpdates() {
  const services = createFakeServices();
  const listeners = {onPlaceChange: jest.fn(), onReconnect: jest.fn()};
  const {connections} = services.webSockets;
  return {
    ...startLiveUpdates(services, listeners),
    ...listeners,
    connections,
    getConnection: () => connections.at(-1)!,
  };
}

it('sends the latest bbox once the connection opens', () => {
  const {setBbox, getConnection} = startUpdates();
  setBbox('1,1,2,2');
  setBbox('3,3,4,4');

  getConnection().emitOpen();

  expect(getConnection()).toMatchObject({
    url: 'ws://api.test/ws/place-updates',
    sentTexts: ['{"bbox":"3,3,4,4"}'],
  });
});

it('reports a change and ignores malformed messages', () => {
  const {getConnection, onPlaceChange} = startUpdates();
  const placeId = fixturePlaces.accessible.id;
  getConnection().emitOpen();

  ['{', '{"placeId":"../me"}', JSON.stringify({placeId})].forEach(text =>
    getConnection().emitMessage(text),
  );

  expect(onPlaceChange.mock.calls).toEqual([[placeId]]);
});

it('doubles the delay up to a limit while connections close at once', () => {
  const {getConnection} = startUpdates();

  const delaysMs = Array.from({length: 7}, () => {
    const closedAt = Date.now();
    getConnection().emitOpen();
    getConnection().emitClose();
    jest.advanceTimersToNextTimer();
    return Date.now() - closedAt;
  });

  expect(delaysMs).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
});

it('subscribes again and reports the gap after a reconnect', () => {
  const {setBbox, getConnection, onReconnect} = startUpdates();
  setBbox('1,1,2,2');
  getConnection().emitOpen();

  getConnection().emitClose();
  jest.advanceTimersToNextTimer();
  getConnection().emitOpen();

  expect(getConnection().sentTexts).toHaveLength(1);
  expect(onReconnect).toHaveBeenCalledTimes(1);
});

it('does not reconnect after stopUpdates', () => {
  const {stopUpdates, getConnection, connections} = startUpdates();
  getConnection().emitClose();

  stopUpdates();
  jest.runAllTimers();

  expect(connections).toHaveLength(1);
});
