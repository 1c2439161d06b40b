import {useTranslation} from 'react-i18next';

import {requestResetCode} from '@/api/generated';
import {zForgotPasswordRequest} from '@/api/generated/zod.gen';
import {useApiClient} from '@/hooks/useApiClient';

/** Returns a function that requests a reset mail in the app's current language. */
export function useRequestResetCode(): (email: string) => Promise<void> {
  const {i18n} = useTranslation();
  const client = useApiClient();
  return async email => {
    const language = i18n.resolvedLanguage;
    const body = zForgotPasswordRequest.parse({email, language});
    await requestResetCode({client, body});
  };
}
