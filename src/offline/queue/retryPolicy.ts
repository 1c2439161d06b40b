import {parseRequestFailure} from '@/api/requestFailure';

import type {DeliveryState, PendingAction} from './pendingAction';
import {InterruptedUploadError, MissingPhotoFileError} from './sendAction';

const MAX_ATTEMPT_COUNT = 5;
const FIRST_BACKOFF_MS = 2000;
const BACKOFF_FACTOR = 3;
const DEFAULT_DELAY_MS = 10_000;

type FailureDecision = DeliveryState & {
  /** The time until the action can be sent again. */
  delayMs: number;
};

/** action is the state before the request that failed with error. */
export function applyRetryPolicy(
  action: PendingAction,
  error: unknown,
  isOffline: boolean,
): FailureDecision {
  const {code, status, retryAfterMs} = parseRequestFailure(error);
  const isRefused = status !== null && status < 500 && status !== 408;
  const unchanged: FailureDecision = {
    status: 'pending',
    attempts: action.attempts,
    mayBeApplied: action.mayBeApplied || !isRefused,
    lastError: {code, status},
    delayMs: DEFAULT_DELAY_MS,
  };
  const failed: FailureDecision = {...unchanged, status: 'failed', delayMs: 0};

  if (error instanceof MissingPhotoFileError) {
    return {...failed, lastError: {code: 'photo_file_missing', status}};
  }
  if (error instanceof InterruptedUploadError) {
    return {...failed, lastError: {code: 'network_error', status}};
  }
  if (status === 401 || status === 429) {
    return {...unchanged, delayMs: retryAfterMs ?? DEFAULT_DELAY_MS};
  }
  if (isRefused) {
    return failed;
  }
  // A phone can report a connection that reaches no server: that is offline too.
  if (isOffline || code === 'network_error') {
    return {...unchanged, delayMs: isOffline ? 0 : DEFAULT_DELAY_MS};
  }
  const attempts = action.attempts + 1;
  return attempts >= MAX_ATTEMPT_COUNT
    ? {...failed, attempts}
    : {
        ...unchanged,
        attempts,
        delayMs: FIRST_BACKOFF_MS * BACKOFF_FACTOR ** action.attempts,
      };
}
