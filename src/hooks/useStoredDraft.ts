import {useEffect, useRef} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';

import {type StoredValueFormat, writeStoredValue} from '@/services/storedValue';

import {useServices} from './useServices';

/**
 * Stores the result of createDraft whenever it or the form's values change, and
 * deletes the stored draft for null. Returns a function that deletes the draft
 * and stops storing it.
 */
export function useStoredDraft<Values extends FieldValues, Draft>(
  {
    getValues,
    subscribe,
  }: Pick<UseFormReturn<Values>, 'getValues' | 'subscribe'>,
  format: StoredValueFormat<Draft>,
  createDraft: (values: Values) => NoInfer<Draft> | null,
): () => void {
  const {storage} = useServices();
  const isDiscardedRef = useRef(false);

  useEffect(() => {
    function writeDraft() {
      const draft = isDiscardedRef.current ? null : createDraft(getValues());
      if (draft === null) {
        storage.removeItem(format.key);
        return;
      }
      try {
        writeStoredValue(storage, format, draft);
      } catch {
        // With storage full the form continues in memory, and saving reports the error.
      }
    }
    writeDraft();
    return subscribe({formState: {values: true}, callback: writeDraft});
  }, [createDraft, format, getValues, storage, subscribe]);

  return function discardDraft() {
    isDiscardedRef.current = true;
    storage.removeItem(format.key);
  };
}
