import {parseRequestFailure, type RequestFailure} from '@/api/requestFailure';

import {errors} from './en/errors';
import {isKeyOf} from './isKeyOf';
import type {Translate} from './translate';

/** Returns the message for the failure's code, or else for its HTTP status. */
export function describeRequestFailure(
  {code, status}: RequestFailure,
  t: Translate,
): string {
  if (code !== 'unexpected_error' && isKeyOf(errors.codes, code)) {
    return t(`codes.${code}`, {ns: 'errors'});
  }
  // All 5xx statuses share one message.
  const statusKey = String(status && Math.min(status, 500));
  return isKeyOf(errors.statuses, statusKey)
    ? t(`statuses.${statusKey}`, {ns: 'errors'})
    : t('codes.unexpected_error', {ns: 'errors'});
}

export function describeRequestError(error: unknown, t: Translate): string {
  return describeRequestFailure(parseRequestFailure(error), t);
}
