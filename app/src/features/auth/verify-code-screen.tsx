import { codeVerificationSchema } from '@farm/core/auth/schemas';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useApi } from '../../api/api-context';
import { useErrorText } from '../../i18n/use-error-text';
import { useLanguage } from '../../i18n/use-language';
import type { ScreenProps } from '../../navigation/routes';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FormScreen } from '../../ui/form/form-screen';
import { PasswordField } from '../../ui/form/password-field';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { ScrollContent } from '../../ui/scroll-content';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { formatContact } from './format-contact';
import { useSession } from './session-provider';
import { useRequestCode } from './use-request-code';

const formSchema = codeVerificationSchema.pick({ code: true, password: true });

export function VerifyCodeScreen({ route }: ScreenProps<'VerifyCode'>) {
  const { contact, isPasswordReset } = route.params;
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const { startSession } = useSession();
  const api = useApi();
  const language = useLanguage();
  const showToast = useToast();
  const form = useForm({
    schema: formSchema,
    initialValues: { code: '', password: isPasswordReset ? '' : undefined },
    submit: async (parsed) =>
      startSession(await api.verifyCode({ body: { ...parsed, contact, language } })),
  });
  const resend = useMutation({
    mutationFn: useRequestCode(),
    onSuccess: async () => {
      await form.setFieldValue('code', '', false);
      showToast(t('auth.codeResent'));
    },
  });
  const hasPasswordField = form.values.password !== undefined;

  return (
    <FormScreen
      form={form}
      title={t(isPasswordReset ? 'auth.resetTitle' : 'auth.codeTitle')}
      submitLabel={t('auth.signIn')}
      canDiscard
    >
      <ScrollContent>
        <View>
          <Text color="mutedText">{t('auth.codeSentTo')}</Text>
          <Text variant="screenTitle">{formatContact(contact)}</Text>
        </View>
        <TextField
          name="code"
          label={t('auth.code')}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onSubmitEditing={() => form.handleSubmit()}
        />
        {hasPasswordField && (
          <PasswordField
            name="password"
            label={t('auth.newPassword')}
            hint={t('auth.newPasswordHint')}
            autoComplete="new-password"
          />
        )}
        {!isPasswordReset && (
          <Button
            icon={hasPasswordField ? 'lock-off-outline' : 'lock-plus-outline'}
            label={t(hasPasswordField ? 'auth.skipPassword' : 'auth.addPassword')}
            onPress={() =>
              void form.setFieldValue('password', hasPasswordField ? undefined : '', false)
            }
          />
        )}
        <Button
          kind="text"
          label={t('auth.resendCode')}
          isLoading={resend.isPending}
          onPress={() => resend.mutate(contact)}
        />
        {resend.isError && <Banner tone="danger" message={describeError(resend.error)} />}
      </ScrollContent>
    </FormScreen>
  );
}
