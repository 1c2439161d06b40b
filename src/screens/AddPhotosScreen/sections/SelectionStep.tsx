import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {PlaceSummary} from '@/api/generated';
import {Button} from '@/components/Button';
import {ConfirmationSheet} from '@/components/ConfirmationSheet';
import {FormHeading} from '@/components/FormHeading';
import {Notice} from '@/components/Notice';
import {PhotosField} from '@/components/photos/PhotosField';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenLayout} from '@/components/ScreenLayout';
import {type DraftPhoto, getDefaultPhotoTag} from '@/domain/photos';
import {useLeaveConfirmation} from '@/hooks/useLeaveConfirmation';
import {usePhotoDraft} from '@/hooks/usePhotoDraft';
import {formatPlaceName} from '@/i18n/placeText';

import {PhotoGuide} from '../components/PhotoGuide';

type Props = {place: PlaceSummary; onQueued: (photos: DraftPhoto[]) => void};

export function SelectionStep({place, onQueued}: Props) {
  const {t, i18n} = useTranslation('photos');
  const draft = usePhotoDraft(place.id);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const {photos, isImporting} = draft;
  const hasPhotos = photos.length > 0;
  const {sheetProps} = useLeaveConfirmation(
    hasPhotos || isImporting,
    draft.discardPhotos,
  );

  function submitPhotos() {
    try {
      draft.enqueuePhotos(place);
    } catch {
      setHasSaveFailed(true);
      return;
    }
    onQueued(photos);
  }

  const actions = hasPhotos && (
    <>
      {hasSaveFailed && <Notice tone="danger" message={t('add.saveFailed')} />}
      <Button
        label={t('add.submit', {count: photos.length})}
        isLoading={isImporting}
        onPress={submitPhotos}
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
        draft={draft}
        defaultTag={getDefaultPhotoTag(place.categoryId)}
      />
      <ConfirmationSheet {...sheetProps} />
    </ScreenLayout>
  );
}
