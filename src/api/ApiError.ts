import type { ApiSchemas } from './types';

/** The server's codes, and two for a request that got no response. */
export type ApiErrorCode = ApiSchemas['ErrorCode'] | 'network' | 'timeout';

export interface ApiErrorBody extends Omit<ApiSchemas['Error'], 'code'> {
  code: ApiErrorCode;
}

export class ApiError extends Error {
  readonly body: ApiErrorBody;

  constructor(body: ApiErrorBody) {
    super(`${body.code}: ${body.message}`);
    this.name = 'ApiError';
    this.body = body;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): error is ApiError {
  return error instanceof ApiError && error.body.code === code;
}
