import {zodResolver} from '@hookform/resolvers/zod';
import {useCallback, useState} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

import type {ReportCreate} from '@/api/generated';
import {zReportCreate} from '@/api/generated/zod.gen';
import {DRAFT_KEY_PREFIX} from '@/atoms/drafts';
import {useServices} from '@/hooks/useServices';
import {useStoredDraft} from '@/hooks/useStoredDraft';
import {readStoredValue} from '@/services/storedValue';

const formSchema = zReportCreate.omit({id: true, placeId: true});
// A note over the length limit is restored too.
const draftSchema = formSchema.extend({note: z.string().nullable()}).partial();

export type ReportFormValues = z.output<typeof formSchema>;

export const MAX_NOTE_LENGTH = formSchema.shape.note
  .unwrap()
  .unwrap().maxLength;

/** draftId is the id of the edited report, or of the reported photo or place. */
export function getReportDraftFormat(draftId: string) {
  return {
    key: `${DRAFT_KEY_PREFIX}report/${draftId}`,
    version: 1,
    schema: draftSchema,
  };
}

/** Holds the form, and stores it from the first input until discardDraft is called. */
export function useReportForm(
  placeId: string,
  photoId: string | null,
  report: ReportCreate | undefined,
) {
  const {storage} = useServices();
  const [draftFormat] = useState(() =>
    getReportDraftFormat(report?.id ?? photoId ?? placeId),
  );
  const [restoredDraft] = useState(() => readStoredValue(storage, draftFormat));
  const form = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onChange',
    defaultValues: {
      reason: report?.reason ?? (photoId ? 'inappropriate_photo' : undefined),
      photoId,
      note: report?.note ?? '',
      ...restoredDraft,
    },
  });
  const hasInput = form.formState.isDirty || restoredDraft !== undefined;

  const createDraft = useCallback(
    (values: ReportFormValues) => (hasInput ? values : null),
    [hasInput],
  );
  const discardDraft = useStoredDraft(form, draftFormat, createDraft);

  return {form, hasInput, discardDraft};
}
