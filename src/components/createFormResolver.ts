import type { FieldErrors, FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod/v3';

/**
 * Validates a flat form with schema, and reports each field's first issue. Metro resolves
 * `@hookform/resolvers` to its CommonJS build, which would bundle react-hook-form a second time.
 */
export function createFormResolver<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, z.ZodTypeDef, Values>,
): Resolver<Values, unknown, Output> {
  return (values) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };
    const entries = result.error.issues.map(({ path, code, message }) => [
      path[0],
      { type: code, message },
    ]);
    return { values: {}, errors: Object.fromEntries(entries.reverse()) as FieldErrors<Values> };
  };
}
