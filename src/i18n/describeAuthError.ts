import {parseRequestFailure} from '@/api/requestFailure';

import {describeRequestFailure} from './describeRequestError';
import {auth} from './en/auth';
import {isKeyOf} from './isKeyOf';
import type {Translate} from './translate';

const ns = 'auth';

/** Extends describeRequestError with the codes of the account routes and Retry-After. */
export function describeAuthError(error: unknown, t: Translate): string {
  const failure = parseRequestFailure(error);
  if (failure.status === 429 && failure.retryAfterMs) {
    const count = Math.ceil(failure.retryAfterMs / 60_000);
    return t('rateLimited', {ns, count});
  }
  return isKeyOf(auth.errors, failure.code)
    ? t(`errors.${failure.code}`, {ns})
    : describeRequestFailure(failure, t);
}
