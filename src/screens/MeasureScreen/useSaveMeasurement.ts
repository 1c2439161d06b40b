import {useSetAtom} from 'jotai';
import {useState} from 'react';

import type {PlaceSummary} from '@/api/generated';
import {enqueueActionAtom} from '@/atoms/actionQueue';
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
  const enqueueAction = useSetAtom(enqueueActionAtom);
  const requireSignIn = useRequireSignIn();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  function saveMeasurement(payload: SavedMeasurement) {
    // The session can expire while the form is open.
    requireSignIn('measure', () => {
      try {
        enqueueAction({type, payload, place});
      } catch {
        setHasSaveFailed(true);
        return;
      }
      onSaved(payload);
    });
  }

  return {saveMeasurement, hasSaveFailed};
}
