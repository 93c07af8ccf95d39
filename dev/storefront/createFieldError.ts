import { ApiError, type ApiErrorCode } from '../../src/api/ApiError';
import type { ApiSchemas } from '../../src/api/types';

export function createFieldError(
  field: string,
  fieldCode: ApiSchemas['FieldErrorCode'],
  code: ApiErrorCode = 'invalid_request',
): ApiError {
  return new ApiError({
    code,
    message: `${field}: ${fieldCode}`,
    fields: [{ field, code: fieldCode }],
  });
}
