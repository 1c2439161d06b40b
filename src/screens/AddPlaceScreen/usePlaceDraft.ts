import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';

import {usePlaceForm} from '@/components/placeForm/usePlaceForm';
import type {PickedPosition} from '@/domain/placeForm';
import {usePhotoDraft} from '@/hooks/usePhotoDraft';
import {useServices} from '@/hooks/useServices';
import {useShowToast} from '@/hooks/useShowToast';
import {formatDateTime} from '@/i18n/format';
import {writeStoredValue} from '@/services/storedValue';

import {PLACE_DRAFT_FORMAT, type PlaceDraft} from './placeDraft';

/** Holds the form and its photos, and stores them from the first input until discardDraft is called. */
export function usePlaceDraft(
  position: PickedPosition,
  restoredDraft: PlaceDraft | undefined,
) {
  const {t} = useTranslation('measure');
  const {storage} = useServices();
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
  const isDiscardedRef = useRef(false);
  const {getValues, subscribe} = form;
  const hasInput =
    form.formState.isDirty ||
    photoDraft.photos.length > 0 ||
    // Android can kill the app while the camera is open, with only the pin set.
    photoDraft.isImporting ||
    restoredDraft !== undefined;

  useEffect(() => {
    function writeDraft() {
      if (!hasInput || isDiscardedRef.current) {
        storage.removeItem(PLACE_DRAFT_FORMAT.key);
        return;
      }
      const draft = {placeId, position, values: getValues(), createdAt};
      try {
        writeStoredValue(storage, PLACE_DRAFT_FORMAT, draft);
      } catch {
        // With storage full the form continues in memory, and saving reports the error.
      }
    }
    writeDraft();
    return subscribe({formState: {values: true}, callback: writeDraft});
  }, [createdAt, getValues, hasInput, placeId, position, storage, subscribe]);

  useEffect(() => {
    if (restoredDraft) {
      const time = formatDateTime(restoredDraft.createdAt, t);
      showToast({kind: 'info', title: t('draftRestored', {time})});
    }
  }, [restoredDraft, showToast, t]);

  function discardDraft() {
    isDiscardedRef.current = true;
    storage.removeItem(PLACE_DRAFT_FORMAT.key);
  }

  return {placeId, form, photoDraft, hasInput, discardDraft};
}
