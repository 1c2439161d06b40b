import {useAtomValue} from 'jotai';
import {useState} from 'react';

import type {PlaceDetail} from '@/api/generated';
import {queuedActionsAtom} from '@/atoms/actionQueue';
import {PlaceUnavailable} from '@/components/place/PlaceUnavailable';
import {usePlaceQuery} from '@/hooks/usePlaceQuery';
import type {ScreenProps} from '@/navigation/routeParams';
import {
  applyActionsToPlace,
  createPendingPlace,
} from '@/offline/queue/applyActions';
import type {PendingAction} from '@/offline/queue/pendingAction';

import {EditForm} from './sections/EditForm';

/** usePlaceQuery leaves out failed actions, which the user edits in order to resend them. */
function applyFailedActions(
  detail: PlaceDetail | undefined,
  placeId: string,
  actions: readonly PendingAction[],
): PlaceDetail | null {
  const failedActions = actions
    .filter(
      ({payload, status}) => payload.id === placeId && status === 'failed',
    )
    .filter(({type}) => type !== 'place.delete')
    .map((action): PendingAction => ({...action, status: 'pending'}));
  const creation = failedActions.find(action => action.type === 'place.create');
  const place = creation ? createPendingPlace(creation) : detail;
  return place ? applyActionsToPlace(place, failedActions) : null;
}

export function EditPlaceScreen({route}: ScreenProps<'EditPlace'>) {
  const {placeId} = route.params;
  const query = usePlaceQuery(placeId);
  const place = applyFailedActions(
    query.detail,
    placeId,
    useAtomValue(queuedActionsAtom),
  );

  // Changes are relative to the first version, so a refetch neither resets nor alters them.
  const [initialPlace, setInitialPlace] = useState(place);
  if (place && !initialPlace) {
    setInitialPlace(place);
  }
  return initialPlace ? (
    <EditForm place={initialPlace} />
  ) : (
    <PlaceUnavailable query={query} />
  );
}
