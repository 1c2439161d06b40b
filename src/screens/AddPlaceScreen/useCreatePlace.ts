import {useSetAtom} from 'jotai';
import {useRef, useState} from 'react';
import {v4 as createUuid} from 'uuid';

import {enqueueActionAtom} from '@/atoms/actionQueue';
import {
  isSurveyedPosition,
  type PickedPosition,
  type PlaceFields,
} from '@/domain/placeForm';
import type {ActionInput} from '@/offline/queue/pendingAction';

export function useCreatePlace() {
  const enqueueAction = useSetAtom(enqueueActionAtom);
  const [id] = useState(() => createUuid());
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

  return {placeId: id, enqueuePlace};
}
