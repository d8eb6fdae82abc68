import { useMutation } from '@tanstack/react-query';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { useErrorText } from '../../i18n/use-error-text';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useRequestCode } from './use-request-code';

/** Also empties the form's `code`. It reports in a banner, because a modal would cover a toast. */
export function ResendCodeButton({ contact }: { contact: string }) {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const { setFieldValue } = useFormikContext();
  const resend = useMutation({
    mutationFn: useRequestCode(),
    onSuccess: () => setFieldValue('code', '', false),
  });

  return (
    <>
      <Button
        kind="text"
        label={t('auth.resendCode')}
        isLoading={resend.isPending}
        onPress={() => resend.mutate(contact)}
      />
      {resend.isSuccess && <Banner icon="check" message={t('auth.codeResent')} />}
      {resend.isError && <Banner tone="danger" message={describeError(resend.error)} />}
    </>
  );
}
