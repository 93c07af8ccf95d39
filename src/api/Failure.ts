import { ApiError, type ApiErrorBody } from './ApiError';

/** A serializable error. The code device stands for every error that is not an ApiError. */
export interface Failure extends Omit<ApiErrorBody, 'code'> {
  isFailure: true;
  code: ApiErrorBody['code'] | 'device';
}

function isFailure(error: unknown): error is Failure {
  return typeof error === 'object' && error !== null && 'isFailure' in error;
}

export function toFailure(error: unknown): Failure {
  if (isFailure(error)) return error;
  if (error instanceof ApiError) return { ...error.body, isFailure: true };
  return { code: 'device', message: String(error), isFailure: true };
}
