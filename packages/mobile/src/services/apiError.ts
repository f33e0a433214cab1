// The one error type of failed API calls.
import type { Schemas } from './schemas';

const NETWORK_ERROR_CODE = 'network_error';
const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Please try again.';

/** `message` is a sentence for the user. */
export class ApiError extends Error {
  /** The HTTP status, or 0 when the server did not answer. */
  readonly status: number;
  readonly code: string;
  readonly fieldErrors: Record<string, string>;
  readonly retryAfterSeconds: number | undefined;

  constructor(problem: Schemas['Problem']) {
    super(problem.title);
    this.name = 'ApiError';
    this.status = problem.status;
    this.code = problem.code;
    this.fieldErrors = problem.fieldErrors ?? {};
    this.retryAfterSeconds = problem.retryAfterSeconds;
  }
}

export function createNetworkError(): ApiError {
  return new ApiError({
    status: 0,
    code: NETWORK_ERROR_CODE,
    title: 'Covey can’t be reached. Check your connection and try again.',
  });
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function hasErrorStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

/** True when the request may not have reached the server. */
export function isNetworkError(error: unknown): boolean {
  return hasErrorCode(error, NETWORK_ERROR_CODE);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : UNEXPECTED_ERROR_MESSAGE;
}
