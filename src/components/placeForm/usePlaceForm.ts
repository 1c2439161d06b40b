import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';

import type {PlaceDetail} from '@/api/generated';
import {
  createPlaceFormSchema,
  createPlaceFormValues,
  type PlaceFields,
  type PlaceFormValues,
} from '@/domain/placeForm';

export type PlaceForm = UseFormReturn<PlaceFormValues, unknown, PlaceFields>;

export function usePlaceForm(
  editedPlace?: PlaceDetail,
  defaultValues = createPlaceFormValues(editedPlace),
): PlaceForm {
  return useForm({
    defaultValues,
    resolver: zodResolver(createPlaceFormSchema(editedPlace)),
  });
}
