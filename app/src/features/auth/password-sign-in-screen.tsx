import { parseContact } from '@farm/core/auth/contact';
import { passwordLoginSchema } from '@farm/core/auth/schemas';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../api/api-context';
import { useErrorText } from '../../i18n/use-error-text';
import type { ScreenProps } from '../../navigation/routes';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FormScreen } from '../../ui/form/form-screen';
import { useForm } from '../../ui/form/use-form';
import { ScrollContent } from '../../ui/scroll-content';
import { ContactField } from './contact-field';
import { CurrentPasswordField } from './password-fields';
import { useSession } from './session-provider';
import { useRequestCode } from './use-request-code';

export function PasswordSignInScreen({ navigation, route }: ScreenProps<'PasswordSignIn'>) {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const { startSession } = useSession();
  const api = useApi();
  const form = useForm({
    schema: passwordLoginSchema,
    initialValues: { contact: route.params.contact, password: '' },
    submit: async (_parsed, values) => startSession(await api.logIn({ body: values })),
  });
  const resetRequest = useMutation({
    mutationFn: useRequestCode(),
    onSuccess: (_result, contact) =>
      navigation.navigate('VerifyCode', { contact, isPasswordReset: true }),
  });

  function startPasswordReset() {
    const contact = parseContact(form.values.contact);
    if (contact) resetRequest.mutate(contact.address);
    // With an invalid contact, submitting sends nothing and shows the contact's error.
    else form.handleSubmit();
  }

  return (
    <FormScreen form={form} title={t('auth.usePassword')} submitLabel={t('auth.signIn')} canDiscard>
      <ScrollContent>
        <ContactField />
        <CurrentPasswordField />
        <Button
          kind="text"
          label={t('auth.forgotPassword')}
          isLoading={resetRequest.isPending}
          onPress={startPasswordReset}
        />
        {resetRequest.isError && (
          <Banner tone="danger" message={describeError(resetRequest.error)} />
        )}
      </ScrollContent>
    </FormScreen>
  );
}
