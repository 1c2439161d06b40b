import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';

import {usePlaceForm} from '@/components/placeForm/usePlaceForm';
import type {PickedPosition, PlaceFormValues} from '@/domain/placeForm';
import {usePhotoDraft} from '@/hooks/usePhotoDraft';
import {useShowToast} from '@/hooks/useShowToast';
import {useStoredDraft} from '@/hooks/useStoredDraft';
import {formatDateTime} from '@/i18n/format';

import {PLACE_DRAFT_FORMAT, type PlaceDraft} from './placeDraft';

/** Holds the form and its photos, and stores them from the first input until discardDraft is called. */
export function usePlaceDraft(
  position: PickedPosition,
  restoredDraft: PlaceDraft | undefined,
) {
  const {t} = useTranslation('measure');
  const showToast = useShowToast();
  const [{placeId, createdAt}] = useState(
    () =>
      restoredDraft ?? {
        placeId: createUuid(),
        createdAt: new Date().toISOString(),
      },
  );
  const form = usePlaceForm(undefined, restoredDraft?.values);
  const photoDraft = usePhotoDraft(placeId);
  const hasInput =
    form.formState.isDirty ||
    photoDraft.photos.length > 0 ||
    // Android can kill the app while the camera is open, with only the pin set.
    photoDraft.isImporting ||
    restoredDraft !== undefined;

  const createDraft = useCallback(
    (values: PlaceFormValues) =>
      hasInput ? {placeId, position, values, createdAt} : null,
    [createdAt, hasInput, placeId, position],
  );
  const discardDraft = useStoredDraft(form, PLACE_DRAFT_FORMAT, createDraft);

  useEffect(() => {
    if (restoredDraft) {
      const time = formatDateTime(restoredDraft.createdAt, t);
      showToast({kind: 'info', title: t('draftRestored', {time})});
    }
  }, [restoredDraft, showToast, t]);

  return {placeId, form, photoDraft, hasInput, discardDraft};
}
