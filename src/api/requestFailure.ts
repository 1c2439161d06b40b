import {AxiosError, isAxiosError} from 'axios';

import {zErrorResponse} from './generated/zod.gen';

export type RequestFailure = {
  /** The server's error code, or `network_error`, `timeout` or `unexpected_error`. */
  code: string;
  /** null when no HTTP error response arrived. */
  status: number | null;
  field?: string;
  retryAfterMs?: number;
};

/** An authenticated request was not sent, because its account is not signed in. */
export class SignedOutError extends Error {}

const TIMEOUT_CODES: unknown[] = [
  AxiosError.ECONNABORTED,
  AxiosError.ETIMEDOUT,
];

export function parseRequestFailure(error: unknown): RequestFailure {
  if (error instanceof SignedOutError) {
    return {code: 'signed_out', status: 401};
  }
  if (!isAxiosError(error)) {
    return {code: 'unexpected_error', status: null};
  }
  if (!error.response) {
    const isTimeout = TIMEOUT_CODES.includes(error.code);
    return {code: isTimeout ? 'timeout' : 'network_error', status: null};
  }
  const {data, headers, status} = error.response;
  // A proxy's error page has no ErrorResponse body.
  const body = zErrorResponse.safeParse(data).data;
  return {
    code: body?.code ?? 'unexpected_error',
    status,
    field: body?.field ?? undefined,
    retryAfterMs: Number(headers['retry-after']) * 1000 || undefined,
  };
}
