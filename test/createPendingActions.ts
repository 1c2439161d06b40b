import {ActionQueue} from '@/offline/queue/ActionQueue';
import type {ActionInput} from '@/offline/queue/pendingAction';

import {createFakeServices} from './fakeServices';

/** Returns the actions that a queue holds after it has received inputs. */
export function createPendingActions(...inputs: ActionInput[]) {
  const queue = new ActionQueue(createFakeServices(), 'account');
  inputs.forEach(input => queue.enqueueAction(input));
  return queue.listActions();
}
