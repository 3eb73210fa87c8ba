import { AxiosError } from 'axios';
import { z } from 'zod';

export type ApiError =
  | { kind: 'network' }
  | { kind: 'timeout' }
  | { kind: 'http'; status: number; code: string; fields?: Record<string, unknown> };

const errorBodySchema = z.object({ code: z.string(), fields: z.record(z.string(), z.unknown()).nullish() });

const TIMEOUT_CODES: readonly unknown[] = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT];

/** The code of a response without the API's error body, such as a proxy's or a captive portal's. */
export const UNEXPECTED_RESPONSE_CODE = 'unexpected_response';

export function toApiError({ response, code }: AxiosError): ApiError {
  if (response === undefined) return { kind: TIMEOUT_CODES.includes(code) ? 'timeout' : 'network' };
  const body = errorBodySchema.safeParse(response.data).data;
  return {
    kind: 'http',
    status: response.status,
    code: body?.code ?? UNEXPECTED_RESPONSE_CODE,
    fields: body?.fields ?? undefined,
  };
}

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'kind' in error;
}

/** Returns the API's error code, `network` or `timeout`, or `unknown` when `error` is not an `ApiError`. */
export function getErrorCode(error: unknown): string {
  if (!isApiError(error)) return 'unknown';
  return error.kind === 'http' ? error.code : error.kind;
}

/** Returns null unless the API itself answered. */
export function getErrorStatus(error: unknown): number | null {
  const isApiResponse = isApiError(error) && error.kind === 'http' && error.code !== UNEXPECTED_RESPONSE_CODE;
  return isApiResponse ? error.status : null;
}
