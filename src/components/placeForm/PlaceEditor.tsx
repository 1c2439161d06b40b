import MapPin from 'lucide-react-native/icons/map-pin';
import {type PropsWithChildren, type ReactNode, useState} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {isSurveyedPosition, type PickedPosition} from '@/domain/placeForm';
import {useHardwareBack} from '@/hooks/useHardwareBack';

import {Card} from '../Card';
import {FieldError} from '../FieldError';
import {ListRow} from '../ListRow';
import {PositionPicker} from '../map/PositionPicker';
import {ScreenHeader} from '../ScreenHeader';
import {ScreenLayout} from '../ScreenLayout';
import {PlaceFormFields} from './PlaceFormFields';
import type {PlaceForm} from './usePlaceForm';

type Props = PropsWithChildren<{
  title: string;
  form: PlaceForm;
  /** The opening hours of the place that is being edited. */
  storedHours?: string | null;
  position: PickedPosition;
  onPositionChange: (position: PickedPosition) => void;
  submitButton: ReactNode;
}>;

/** The screen that Add place and Edit place share. children follow the fields. */
export function PlaceEditor({
  title,
  form,
  storedHours,
  position,
  onPositionChange,
  submitButton,
  children,
}: Props) {
  const {t} = useTranslation('placeForm');
  const [isMovingPin, setIsMovingPin] = useState(false);
  const closePicker = () => setIsMovingPin(false);
  const hasErrors = Object.keys(form.formState.errors).length > 0;
  useHardwareBack(isMovingPin ? closePicker : undefined);

  if (isMovingPin) {
    return (
      <PositionPicker
        title={t('pin.title')}
        hint={t('pin.hint')}
        initialPosition={position}
        onBack={closePicker}
        onConfirm={nextPosition => {
          onPositionChange(nextPosition);
          closePicker();
        }}
      />
    );
  }

  return (
    <ScreenLayout
      header={<ScreenHeader shouldFocusTitle title={title} leading="close" />}
      contentClassName="gap-4"
      actions={
        <>
          {hasErrors && <FieldError message={t('errors.summary')} />}
          {submitButton}
        </>
      }>
      <Card tone="primary" padding="rows">
        <ListRow
          icon={MapPin}
          title={t('position.title')}
          subtitle={t(
            isSurveyedPosition(position)
              ? 'position.surveyed'
              : 'position.manual',
          )}
          value={t('position.change')}
          onPress={() => setIsMovingPin(true)}
        />
      </Card>
      <FormProvider {...form}>
        <PlaceFormFields storedHours={storedHours} />
      </FormProvider>
      {children}
    </ScreenLayout>
  );
}
