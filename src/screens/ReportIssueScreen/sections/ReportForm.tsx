import {useSetAtom} from 'jotai';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {v4 as createUuid} from 'uuid';

import type {PhotoSummary, PlaceSummary, ReportCreate} from '@/api/generated';
import {zReportReason} from '@/api/generated/zod.gen';
import {enqueueActionAtom} from '@/atoms/actionQueue';
import {Button} from '@/components/Button';
import {ConfirmationSheet} from '@/components/ConfirmationSheet';
import {FieldError} from '@/components/FieldError';
import {FormHeading} from '@/components/FormHeading';
import {Notice} from '@/components/Notice';
import {PhotoImage} from '@/components/photos/PhotoImage';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenLayout} from '@/components/ScreenLayout';
import {TextField} from '@/components/TextField';
import {useLeaveConfirmation} from '@/hooks/useLeaveConfirmation';
import {formatPlaceName} from '@/i18n/placeText';

import {PhotoOptions} from '../components/PhotoOptions';
import {ReasonOptions} from '../components/ReasonOptions';
import {
  MAX_NOTE_LENGTH,
  type ReportFormValues,
  useReportForm,
} from '../useReportForm';

const PHOTO_REASONS = ['inappropriate_photo', 'other'] as const;

type Props = {
  place: PlaceSummary;
  photos: PhotoSummary[];
  /** The photo that the report is about, when that is already decided. */
  photoId: string | null;
  /** The record to edit. Its photo cannot change. */
  report: ReportCreate | undefined;
  onQueued: (reportId: string) => void;
};

export function ReportForm({place, photos, photoId, report, onQueued}: Props) {
  const {t, i18n} = useTranslation('report');
  const enqueueAction = useSetAtom(enqueueActionAtom);
  const [reportId] = useState(() => report?.id ?? createUuid());
  const {form, hasInput, discardDraft} = useReportForm(
    place.id,
    photoId,
    report,
  );
  const {control, handleSubmit, setError} = form;
  const {errors} = form.formState;
  const reasonField = useController({control, name: 'reason'}).field;
  const photoField = useController({control, name: 'photoId'}).field;
  const noteField = useController({control, name: 'note'}).field;
  const {sheetProps} = useLeaveConfirmation(hasInput, discardDraft);

  const needsPhotoChoice =
    reasonField.value === 'inappropriate_photo' &&
    !photoId &&
    !report &&
    photos.length > 0;
  const noteLengths = {
    length: noteField.value?.length ?? 0,
    maxLength: MAX_NOTE_LENGTH,
  };

  function submitReport(values: ReportFormValues) {
    if (needsPhotoChoice && !values.photoId) {
      setError('photoId', {type: 'required'});
      return;
    }
    const payload = {
      id: reportId,
      reason: values.reason,
      note: values.note?.trim() || null,
    };
    try {
      enqueueAction(
        report
          ? {type: 'report.update', payload, place}
          : {
              type: 'report.create',
              payload: {
                ...payload,
                photoId: needsPhotoChoice ? values.photoId : photoId,
              },
              place,
            },
      );
    } catch {
      setError('root', {type: 'storage'});
      return;
    }
    discardDraft();
    onQueued(payload.id);
  }

  const actions = (
    <>
      {errors.root && <Notice tone="danger" message={t('error.notSaved')} />}
      <Button
        label={t(report ? 'save' : 'submit')}
        onPress={handleSubmit(submitReport)}
      />
    </>
  );

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          leading="close"
          title={t(report ? 'editTitle' : 'title')}
        />
      }
      actions={actions}
      contentClassName="gap-4">
      <FormHeading
        title={t('question')}
        subtitle={formatPlaceName(place, i18n)}
      />
      {photoId && (
        <View
          accessible
          role="img"
          aria-label={t('reportedPhoto')}
          className="h-44 overflow-hidden rounded-card bg-surface">
          <PhotoImage photoId={photoId} />
        </View>
      )}
      <ReasonOptions
        reasons={photoId ? PHOTO_REASONS : zReportReason.options}
        value={reasonField.value}
        onChange={reasonField.onChange}
      />
      {errors.reason && <FieldError message={t('error.reason')} />}
      {needsPhotoChoice && (
        <PhotoOptions
          photos={photos}
          value={photoField.value}
          onChange={photoField.onChange}
        />
      )}
      {needsPhotoChoice && errors.photoId && (
        <FieldError message={t('error.photo')} />
      )}
      <TextField
        ref={noteField.ref}
        multiline
        label={t('note.label')}
        value={noteField.value ?? ''}
        onChangeText={noteField.onChange}
        hint={t('note.hint', noteLengths)}
        errorMessage={errors.note && t('error.note', noteLengths)}
      />
      <ConfirmationSheet {...sheetProps} />
    </ScreenLayout>
  );
}
