import type {ComponentProps} from 'react';
import {useController} from 'react-hook-form';

import {TextField} from '../TextField';

type Props = ComponentProps<typeof TextField> & {
  name: 'email' | 'password' | 'code';
  /** Returns the message for the code of a zod issue. */
  describeIssue: (issueCode: string) => string;
};

/** A text field of the form in context. */
export function AuthField({name, describeIssue, ...textFieldProps}: Props) {
  const {
    field,
    fieldState: {error},
  } = useController({name});
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior="submit"
      errorMessage={
        error &&
        (error.type === 'server' ? error.message : describeIssue(error.type))
      }
      {...textFieldProps}
    />
  );
}
