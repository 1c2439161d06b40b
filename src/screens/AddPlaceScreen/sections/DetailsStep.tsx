import {StackActions, useNavigation} from '@react-navigation/native';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import Ruler from 'lucide-react-native/icons/ruler';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';

import type {PlaceSummary} from '@/api/generated';
import {Button} from '@/components/Button';
import {ConfirmationSheet} from '@/components/ConfirmationSheet';
import {FieldError} from '@/components/FieldError';
import {PhotosField} from '@/components/photos/PhotosField';
import {PlaceEditor} from '@/components/placeForm/PlaceEditor';
import {SectionHeading} from '@/components/SectionHeading';
import {getDefaultPhotoTag} from '@/domain/photos';
import {
  DUPLICATE_RADIUS_M,
  type PickedPosition,
  type PlaceFields,
} from '@/domain/placeForm';
import {useLeaveConfirmation} from '@/hooks/useLeaveConfirmation';
import {useNearbyPlaces} from '@/hooks/useNearbyPlaces';
import {getPlaceSummaryOptions} from '@/hooks/usePlaceQuery';
import {useShowSavedToast} from '@/hooks/useShowSavedToast';

import {DuplicateSheet} from '../components/DuplicateSheet';
import type {PlaceDraft} from '../placeDraft';
import {useAddressPrefill} from '../useAddressPrefill';
import {useCreatePlace} from '../useCreatePlace';
import {usePlaceDraft} from '../usePlaceDraft';

type Props = {
  restoredDraft: PlaceDraft | undefined;
  position: PickedPosition;
  onPositionChange: (position: PickedPosition) => void;
};

type Submission = {fields: PlaceFields} | {existingPlace: PlaceSummary};

export function DetailsStep({
  restoredDraft,
  position,
  onPositionChange,
}: Props) {
  const {t} = useTranslation(['placeForm', 'photos', 'errors']);
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const showSavedToast = useShowSavedToast();
  const {placeId, form, photoDraft, hasInput, discardDraft} = usePlaceDraft(
    position,
    restoredDraft,
  );
  const enqueuePlace = useCreatePlace(placeId);
  const categoryId = useWatch({control: form.control, name: 'categoryId'});
  const [unconfirmedFields, setUnconfirmedFields] =
    useState<PlaceFields | null>(null);
  const {sheetProps, allowLeaving} = useLeaveConfirmation(hasInput, () => {
    photoDraft.discardPhotos();
    discardDraft();
  });
  const {nearbyPlaces, isLoading} = useNearbyPlaces(
    position,
    DUPLICATE_RADIUS_M,
  );
  const duplicates = nearbyPlaces.filter(
    ({place}) => place.categoryId === categoryId && place.id !== placeId,
  );
  useAddressPrefill(form, position);

  const {
    mutate: saveSubmission,
    isPending,
    isError,
  } = useMutation({
    onMutate: () => setUnconfirmedFields(null),
    async mutationFn(submission: Submission) {
      const place =
        'fields' in submission
          ? enqueuePlace(submission.fields, position)
          : submission.existingPlace;
      photoDraft.enqueuePhotos(place);
      discardDraft();
      return place;
    },
    onSuccess({id}, submission) {
      if ('fields' in submission) {
        showSavedToast(t('added'));
      } else {
        queryClient.setQueryData(
          getPlaceSummaryOptions(id).queryKey,
          submission.existingPlace,
        );
      }
      allowLeaving();
      navigation.dispatch(StackActions.replace('Measure', {placeId: id}));
    },
  });

  const submitForm = form.handleSubmit(fields => {
    Keyboard.dismiss();
    if (duplicates.length > 0) {
      setUnconfirmedFields(fields);
    } else {
      saveSubmission({fields});
    }
  });

  return (
    <>
      <PlaceEditor
        title={t('addTitle')}
        form={form}
        position={position}
        onPositionChange={onPositionChange}
        submitButton={
          <>
            {isError && <FieldError message={t('errors:saveFailed')} />}
            <Button
              icon={Ruler}
              label={t('add')}
              isLoading={isLoading || isPending || photoDraft.isImporting}
              onPress={submitForm}
            />
          </>
        }>
        <View>
          <SectionHeading title={t('photos:gallery.title')} />
          <PhotosField
            draft={photoDraft}
            defaultTag={categoryId ? getDefaultPhotoTag(categoryId) : undefined}
          />
        </View>
      </PlaceEditor>
      {unconfirmedFields && (
        <DuplicateSheet
          duplicates={duplicates}
          onSelect={existingPlace => saveSubmission({existingPlace})}
          onAddNew={() => saveSubmission({fields: unconfirmedFields})}
          onClose={() => setUnconfirmedFields(null)}
        />
      )}
      <ConfirmationSheet {...sheetProps} />
    </>
  );
}
