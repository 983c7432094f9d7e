import type { SerializedError } from '@reduxjs/toolkit';
import { AxiosError } from 'axios';
import type { ErrorBody, ErrorCode, ErrorDetails } from './generated';

export type ApiError =
  | { kind: 'unreachable' }
  | { kind: 'timeout' }
  | { kind: 'response'; status: number; body: ErrorBody };

/** The `error` of a query or mutation. A `SerializedError` is an exception in our own code. */
export type RequestError = ApiError | SerializedError;

export function convertAxiosError(
  error: AxiosError<ErrorBody | undefined>,
): ApiError {
  if (error.code === AxiosError.ETIMEDOUT) {
    return { kind: 'timeout' };
  }
  // A response without our error body comes from a proxy or a captive portal.
  if (!error.response?.data?.code) {
    return { kind: 'unreachable' };
  }
  return {
    kind: 'response',
    status: error.response.status,
    body: error.response.data,
  };
}

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'kind' in error;
}

/** Reports whether no response arrived, so the request may or may not have taken effect. */
export function isConnectionError(error: unknown): boolean {
  return isApiError(error) && error.kind !== 'response';
}

function getErrorBody(error: unknown): ErrorBody | undefined {
  return isApiError(error) && error.kind === 'response'
    ? error.body
    : undefined;
}

export function getErrorCode(error: unknown): ErrorCode | undefined {
  return getErrorBody(error)?.code;
}

export function getErrorDetails(error: unknown): ErrorDetails {
  return getErrorBody(error)?.details ?? {};
}
