import {type FieldPath, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {PlaceFormErrorCode, PlaceFormValues} from '@/domain/placeForm';

/** Returns a field of the form in context, with its error in the user's words. */
export function usePlaceField<Name extends FieldPath<PlaceFormValues>>(
  name: Name,
) {
  const {t} = useTranslation('placeForm');
  const {field, fieldState} = useController<PlaceFormValues, Name>({name});
  const code = fieldState.error?.message as PlaceFormErrorCode | undefined;
  return {field, errorMessage: code && t(`errors.${code}`)};
}
