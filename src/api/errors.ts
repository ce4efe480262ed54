import { isAxiosError } from 'axios';

const TRANSIENT_CLIENT_STATUSES = [408, 429];

/** Returns the HTTP status of a failed request, or undefined when no response arrived. */
export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** Returns `code` from the API's `{code, detail}` error body, if the response has one. */
export function getErrorCode(error: unknown): string | undefined {
  return isAxiosError<{ code?: string } | undefined>(error) ? error.response?.data?.code : undefined;
}

/** Returns whether the server refused the request itself, so that repeating it would give the same answer. */
export function isRefusal(error: unknown): boolean {
  const status = getErrorStatus(error);
  return status !== undefined && status >= 400 && status < 500 && !TRANSIENT_CLIENT_STATUSES.includes(status);
}
