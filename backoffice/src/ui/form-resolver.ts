import { zodResolver } from '@hookform/resolvers/zod';
import type { FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod';

/** Validates a react-admin form, whose values are untyped. The form submits the schema's output. */
export function createFormResolver(schema: z.ZodType<FieldValues, FieldValues>): Resolver {
  return zodResolver(schema);
}
