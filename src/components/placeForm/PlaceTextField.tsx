import type {ComponentProps} from 'react';
import type {FieldPathByValue} from 'react-hook-form';

import type {PlaceFormValues} from '@/domain/placeForm';

import {TextField} from '../TextField';
import {usePlaceField} from './usePlaceField';

type Props = ComponentProps<typeof TextField> & {
  name: FieldPathByValue<PlaceFormValues, string>;
};

export function PlaceTextField({name, ...textFieldProps}: Props) {
  const {field, errorMessage} = usePlaceField(name);
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={errorMessage}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      {...textFieldProps}
    />
  );
}
