import { getProfileContact } from '@farm/core/auth/contact';
import {
  codeProofSchema,
  passwordProofSchema,
  type Reauthentication,
} from '@farm/core/auth/schemas';
import type { Profile } from '@farm/core/profile/schemas';
import { useMutation } from '@tanstack/react-query';
import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { z } from 'zod';

import { useApi } from '../../api/api-context';
import { useErrorText } from '../../i18n/use-error-text';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useForm } from '../../ui/form/use-form';
import { FullScreenDialog } from '../../ui/full-screen-dialog';
import { ScrollContent } from '../../ui/scroll-content';
import { Text } from '../../ui/text';
import { CodeField } from './code-field';
import { formatContact } from './format-contact';
import { CurrentPasswordField } from './password-fields';
import { ResendCodeButton } from './resend-code-button';
import { useRequestCode } from './use-request-code';

interface ReauthenticationDialogProps {
  profile: Profile;
  onSuccess: () => void;
  onCancel: () => void;
}

/** Asks for the password if the account has one, and offers a code in either case. */
export function ReauthenticationDialog({
  profile,
  onSuccess,
  onCancel,
}: ReauthenticationDialogProps) {
  const { hasPassword } = profile;
  const { address } = getProfileContact(profile);
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const insets = useSafeAreaInsets();
  const codeRequest = useMutation({ mutationFn: useRequestCode() });

  return (
    <FullScreenDialog title={t('auth.reauthentication.title')} onClose={onCancel}>
      <ScrollContent contentContainerStyle={{ marginBottom: insets.bottom }}>
        {codeRequest.isSuccess ? (
          <ProofForm
            schema={codeProofSchema}
            input={<CodeField contact={address} />}
            footer={<ResendCodeButton contact={address} />}
            onSuccess={onSuccess}
          />
        ) : (
          <>
            <Text>{t(`auth.reauthentication.${hasPassword ? 'byPassword' : 'byCode'}`)}</Text>
            {hasPassword ? (
              <ProofForm
                schema={passwordProofSchema}
                input={<CurrentPasswordField autoFocus />}
                onSuccess={onSuccess}
              />
            ) : (
              <Text variant="screenTitle">{formatContact(address)}</Text>
            )}
            <Button
              kind={hasPassword ? 'text' : 'main'}
              label={t(hasPassword ? 'auth.reauthentication.useCode' : 'auth.sendCode')}
              isLoading={codeRequest.isPending}
              onPress={() => codeRequest.mutate(address)}
            />
          </>
        )}
        {codeRequest.isError && <Banner tone="danger" message={describeError(codeRequest.error)} />}
      </ScrollContent>
    </FullScreenDialog>
  );
}

interface ProofFormProps {
  schema: z.ZodType<Reauthentication>;
  input: ReactNode;
  /** Shown under the main button. */
  footer?: ReactNode;
  onSuccess: () => void;
}

function ProofForm({ schema, input, footer, onSuccess }: ProofFormProps) {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const api = useApi();
  const form = useForm({
    schema,
    initialValues: { code: '', password: '' },
    submit: (body) => api.reauthenticate({ body }),
    onSuccess,
  });

  return (
    <FormikProvider value={form}>
      {input}
      {!form.canSubmit && <Banner icon="wifi-off" message={t('ui.offline.blocked')} />}
      {form.submitError && <Banner tone="danger" message={describeError(form.submitError)} />}
      <Button
        kind="main"
        label={t('auth.reauthentication.confirm')}
        isLoading={form.isSubmitting}
        isDisabled={!form.canSubmit}
        onPress={form.handleSubmit}
      />
      {footer}
    </FormikProvider>
  );
}
