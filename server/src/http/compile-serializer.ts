import { once } from 'es-toolkit';
import { z } from 'zod';

/**
 * The returned function checks a response against `schema`, and drops every property that `schema`
 * lacks. The type provider's serializer does so with `z.encode`, which `z.compile` cannot speed up.
 */
export function compileSerializer({ schema }: { schema: z.ZodType }) {
  const getCompiledSchema = once(() => z.compile(schema));
  return (response: unknown): string => JSON.stringify(getCompiledSchema().parse(response));
}
