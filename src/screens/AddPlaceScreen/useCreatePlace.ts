import {useSetAtom} from 'jotai';
import {useRef} from 'react';

import {enqueueActionAtom} from '@/atoms/actionQueue';
import {
  isSurveyedPosition,
  type PickedPosition,
  type PlaceFields,
} from '@/domain/placeForm';
import type {ActionInput} from '@/offline/queue/pendingAction';

export function useCreatePlace(id: string) {
  const enqueueAction = useSetAtom(enqueueActionAtom);
  const isQueuedRef = useRef(false);

  /** Throws when nothing was stored. A second call, after the photos failed, updates the place. */
  function enqueuePlace(
    fields: PlaceFields,
    position: PickedPosition,
  ): ActionInput['place'] {
    const place = {
      id,
      name: fields.name,
      categoryId: fields.categoryId,
      localizedNames: {},
    };
    const payload = {id, ...fields, lat: position.lat, lng: position.lng};
    enqueueAction(
      isQueuedRef.current
        ? {type: 'place.update', place, payload}
        : {
            type: 'place.create',
            place,
            payload: {
              ...payload,
              isPositionSurveyed: isSurveyedPosition(position),
            },
          },
    );
    isQueuedRef.current = true;
    return place;
  }

  return enqueuePlace;
}
