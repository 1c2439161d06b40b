import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {PlaceDetail} from '@/api/generated';
import {Button} from '@/components/Button';
import {ConfirmationSheet} from '@/components/ConfirmationSheet';
import {PlaceEditor} from '@/components/placeForm/PlaceEditor';
import {usePlaceForm} from '@/components/placeForm/usePlaceForm';
import {calculatePlaceChanges, type PickedPosition} from '@/domain/placeForm';
import {useLeaveConfirmation} from '@/hooks/useLeaveConfirmation';
import {useSaveAction} from '@/hooks/useSaveAction';

export function EditForm({place}: {place: PlaceDetail}) {
  const {t} = useTranslation('placeForm');
  const navigation = useNavigation();
  const saveAction = useSaveAction();
  const form = usePlaceForm(place);
  const [position, setPosition] = useState<PickedPosition>(place);
  const {lat, lng} = position;
  const {sheetProps, allowLeaving} = useLeaveConfirmation(
    form.formState.isDirty || lat !== place.lat || lng !== place.lng,
  );

  const submitForm = form.handleSubmit(fields => {
    const changes = calculatePlaceChanges(
      place,
      {...fields, lat, lng},
      form.getValues('openingHours.mode'),
    );
    const payload = {id: place.id, ...changes};
    const isUnchanged = Object.keys(changes).length === 0;
    if (
      isUnchanged ||
      saveAction({type: 'place.update', place, payload}, t('saved'))
    ) {
      allowLeaving();
      navigation.goBack();
    }
  });

  return (
    <>
      <PlaceEditor
        title={t('editTitle')}
        form={form}
        storedHours={place.openingHours}
        position={position}
        onPositionChange={setPosition}
        submitButton={<Button label={t('save')} onPress={submitForm} />}
      />
      <ConfirmationSheet {...sheetProps} />
    </>
  );
}
