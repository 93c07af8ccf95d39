import { ApiError, type ApiErrorBody, type ApiErrorCode } from '../../src/api/ApiError';

export function createApiError(code: ApiErrorCode, details: Partial<ApiErrorBody> = {}): ApiError {
  return new ApiError({ code, message: 'injected failure', ...details });
}
