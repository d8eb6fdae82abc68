import type { ReactNode } from 'react';
import { Form } from 'react-admin';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { createFormResolver } from './form-resolver';

export interface SchemaFormProps<Values extends FieldValues> {
  schema: z.ZodType<Values, FieldValues>;
  initialValues?: FieldValues;
  onSubmit: (values: Values) => void;
  children?: ReactNode;
}

/** A form outside a resource's create and edit pages. It ignores the surrounding record. */
export function SchemaForm<Values extends FieldValues>({
  schema,
  initialValues = {},
  onSubmit,
  children,
}: SchemaFormProps<Values>) {
  return (
    <Form
      noValidate
      disableInvalidFormNotification
      record={initialValues}
      resolver={createFormResolver(schema)}
      onSubmit={(values: FieldValues) => onSubmit(values as Values)}
    >
      {children}
    </Form>
  );
}
