import { useField, useFormikContext } from 'formik';

import { type ErrorParams, useErrorText } from '../../i18n/use-error-text';

/** One value of the surrounding form. Its error shows from the first attempt to submit. */
export function useFormField<Value>(name: string, errorParams?: ErrorParams) {
  const { translateErrorCode } = useErrorText();
  const { submitCount } = useFormikContext();
  const [{ value }, { error }, helpers] = useField<Value>(name);

  return {
    value,
    setValue: (newValue: Value) => void helpers.setValue(newValue),
    errorText:
      submitCount > 0 && error !== undefined ? translateErrorCode(error, errorParams) : undefined,
  };
}
