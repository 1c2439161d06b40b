import {createAppStore} from '@/atoms/services';
import {authenticatedClientAtom} from '@/atoms/session';
import {ActionQueue} from '@/offline/queue/ActionQueue';
import {startQueueSender} from '@/offline/queue/startQueueSender';

import type {FakeServices} from './fakeServices';
import {fixtureAccounts} from './fixtures/accounts';

/** Reads the contributor's queue from storage and starts sending it, as an app launch does. */
export function launchQueue(services: FakeServices) {
  const queue = new ActionQueue(services, fixtureAccounts.contributor.id);
  const onActionFailed = jest.fn();
  const stopSender = startQueueSender({
    queue,
    client: createAppStore(services).get(authenticatedClientAtom),
    files: services.files,
    network: services.network,
    onUploadProgress: () => {},
    onActionSent: () => {},
    onActionFailed,
  });
  return {queue, onActionFailed, stopSender};
}
