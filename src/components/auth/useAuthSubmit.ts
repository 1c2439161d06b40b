import type {FieldPath, FieldValues, UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {parseRequestFailure} from '@/api/requestFailure';
import {describeAuthError} from '@/i18n/describeAuthError';

const FIELD_BY_ERROR_CODE: Record<string, string | undefined> = {
  email_taken: 'email',
  invalid_credentials: 'password',
  invalid_reset_code: 'code',
};

/** Returns form's submit handler. A rejection of sendValues becomes a field or root error. */
export function useAuthSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values, unknown, Values>,
  sendValues: (values: Values) => Promise<void>,
): () => void {
  const {t} = useTranslation('auth');
  const {isSubmitting} = form.formState;

  function setServerError(error: unknown) {
    const {code, field} = parseRequestFailure(error);
    const name = FIELD_BY_ERROR_CODE[code] ?? field;
    const fieldError = {type: 'server', message: describeAuthError(error, t)};
    if (name && name in form.getValues()) {
      form.setError(name as FieldPath<Values>, fieldError, {shouldFocus: true});
    } else {
      form.setError('root', fieldError);
    }
  }

  const submitForm = form.handleSubmit(values => {
    Keyboard.dismiss();
    return sendValues(values).catch(setServerError);
  });

  return () => {
    // The keyboard's return key stays enabled during a request.
    if (!isSubmitting) {
      submitForm();
    }
  };
}
