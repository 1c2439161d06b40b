import {useMutation} from '@tanstack/react-query';
import {useSetAtom} from 'jotai';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {PlaceSummary} from '@/api/generated';
import {enqueuePhotosAtom} from '@/atoms/photos';
import {Button} from '@/components/Button';
import {ConfirmationSheet} from '@/components/ConfirmationSheet';
import {FormHeading} from '@/components/FormHeading';
import {Notice} from '@/components/Notice';
import {PhotosField} from '@/components/photos/PhotosField';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenLayout} from '@/components/ScreenLayout';
import {type DraftPhoto, getDefaultPhotoTag} from '@/domain/photos';
import {useLeaveConfirmation} from '@/hooks/useLeaveConfirmation';
import {formatPlaceName} from '@/i18n/placeText';

import {PhotoGuide} from '../components/PhotoGuide';

type Props = {place: PlaceSummary; onQueued: (photos: DraftPhoto[]) => void};

export function SelectionStep({place, onQueued}: Props) {
  const {t, i18n} = useTranslation('photos');
  const enqueuePhotos = useSetAtom(enqueuePhotosAtom);
  const [photos, setPhotos] = useState<DraftPhoto[]>([]);
  const submission = useMutation({
    mutationFn: (selection: DraftPhoto[]) => enqueuePhotos(place, selection),
    onSuccess: (_result, selection) => onQueued(selection),
  });
  const hasPhotos = photos.length > 0;
  const {sheetProps} = useLeaveConfirmation(hasPhotos);

  const actions = hasPhotos && (
    <>
      {submission.isError && (
        <Notice tone="danger" message={t('add.saveFailed')} />
      )}
      <Button
        label={t('add.submit', {count: photos.length})}
        isLoading={submission.isPending}
        onPress={() => submission.mutate(photos)}
      />
    </>
  );

  return (
    <ScreenLayout
      header={<ScreenHeader leading="close" title={t('add.title')} />}
      actions={actions}
      contentClassName="gap-4">
      <FormHeading
        title={t(hasPhotos ? 'add.tagTitle' : 'add.guideTitle')}
        subtitle={formatPlaceName(place, i18n)}
      />
      {!hasPhotos && <PhotoGuide />}
      <PhotosField
        photos={photos}
        onChange={setPhotos}
        defaultTag={getDefaultPhotoTag(place.categoryId)}
      />
      <ConfirmationSheet {...sheetProps} />
    </ScreenLayout>
  );
}
