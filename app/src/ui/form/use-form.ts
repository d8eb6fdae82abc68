import { ApiError } from '@farm/core/api/client-errors';
import { useMutation } from '@tanstack/react-query';
import { type FormikValues, useFormik } from 'formik';
import { useEffect, useEffectEvent, useState } from 'react';
import type { z } from 'zod';
import { toFormikValidate } from 'zod-formik-adapter';

import { useIsOnline } from '../../api/use-is-online';

interface FormOptions<Values, Parsed, Result> {
  /** Its messages are codes from the `errors` section of a message file. */
  schema: z.ZodType<Parsed>;
  initialValues: Values;
  /** Gets the schema's output and the values as typed. A rejection is shown on the form. */
  submit: (parsed: Parsed, values: Values) => Promise<Result>;
  /** Runs once the form counts as saved, so it can navigate away with no confirmation dialog. */
  onSuccess?: (result: Result) => void;
  /** `submit` needs no connection, as when it writes to the outbox. */
  worksOffline?: boolean;
}

export type Form<Values extends FormikValues> = ReturnType<typeof useFormik<Values>> & {
  submitError: Error | null;
  worksOffline: boolean;
  canSubmit: boolean;
};

export function useForm<Values extends FormikValues, Parsed, Result>({
  schema,
  initialValues,
  submit,
  onSuccess,
  worksOffline = false,
}: FormOptions<Values, Parsed, Result>): Form<Values> {
  const canSubmit = useIsOnline() || worksOffline;
  const [success, setSuccess] = useState<{ result: Result }>();
  const submission = useMutation({
    mutationFn: (values: Values) => submit(schema.parse(values), values),
    // The values may hold a password, which must not outlive the form in the mutation cache.
    gcTime: 0,
  });

  const formik = useFormik({
    initialValues,
    validate: toFormikValidate<unknown>(schema),
    onSubmit: async (values, { resetForm, setFieldError }) => {
      try {
        const result = await submission.mutateAsync(values);
        resetForm({ values });
        setSuccess({ result });
      } catch (error) {
        const inputErrors = error instanceof ApiError ? (error.problem.errors ?? []) : [];
        for (const { path, message } of inputErrors) setFieldError(path, message);
      }
    },
  });

  const reportSuccess = useEffectEvent((result: Result) => onSuccess?.(result));
  useEffect(() => {
    if (success) reportSuccess(success.result);
  }, [success]);

  // The keyboard's return key submits too, and cannot be disabled as the button is.
  function handleSubmit() {
    if (canSubmit && !formik.isSubmitting) formik.handleSubmit();
  }

  // An error belongs to the values that caused it, so the next edit hides it.
  const submitError = submission.variables === formik.values ? submission.error : null;
  return { ...formik, handleSubmit, submitError, worksOffline, canSubmit };
}
