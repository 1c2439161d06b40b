import {useAtomValue, useSetAtom} from 'jotai';
import {useState} from 'react';

import type {PlaceSummary} from '@/api/generated';
import {actionQueueAtom, enqueueActionAtom} from '@/atoms/actionQueue';
import {useRequireSignIn} from '@/hooks/useRequireSignIn';
import type {ActionOfType} from '@/offline/queue/pendingAction';

export type SavedMeasurement = ActionOfType<'measurement.update'>['payload'] & {
  pushToOsm: boolean;
};

type Options = {
  type: 'measurement.create' | 'measurement.update';
  place: PlaceSummary;
  onSaved: (measurement: SavedMeasurement) => void;
};

export function useSaveMeasurement({type, place, onSaved}: Options) {
  const hasQueue = useAtomValue(actionQueueAtom) !== null;
  const enqueueAction = useSetAtom(enqueueActionAtom);
  const requireSignIn = useRequireSignIn();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  function enqueueMeasurement(payload: SavedMeasurement) {
    try {
      enqueueAction({type, payload, place});
    } catch {
      setHasSaveFailed(true);
      return;
    }
    onSaved(payload);
  }

  function saveMeasurement(payload: SavedMeasurement) {
    // An expired session keeps its queue, so payload cannot pass to another account.
    if (hasQueue) {
      enqueueMeasurement(payload);
    } else {
      // The account was deleted while the form was open.
      requireSignIn('measure', () => enqueueMeasurement(payload));
    }
  }

  return {saveMeasurement, hasSaveFailed};
}
