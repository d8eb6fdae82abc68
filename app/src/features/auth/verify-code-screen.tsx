import { codeVerificationSchema } from '@farm/core/auth/schemas';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../api/api-context';
import { useLanguage } from '../../i18n/use-language';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { FormScreen } from '../../ui/form/form-screen';
import { useForm } from '../../ui/form/use-form';
import { ScrollContent } from '../../ui/scroll-content';
import { CodeField } from './code-field';
import { NewPasswordField } from './password-fields';
import { ResendCodeButton } from './resend-code-button';
import { useSession } from './session-provider';

const formSchema = codeVerificationSchema.pick({ code: true, password: true });

export function VerifyCodeScreen({ route }: ScreenProps<'VerifyCode'>) {
  const { contact, isPasswordReset } = route.params;
  const { t } = useTranslation();
  const { startSession } = useSession();
  const api = useApi();
  const language = useLanguage();
  const form = useForm({
    schema: formSchema,
    initialValues: { code: '', password: isPasswordReset ? '' : undefined },
    submit: async (parsed) =>
      startSession(await api.verifyCode({ body: { ...parsed, contact, language } })),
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
        <CodeField contact={contact} />
        {hasPasswordField && <NewPasswordField />}
        {!isPasswordReset && (
          <Button
            icon={hasPasswordField ? 'lock-off-outline' : 'lock-plus-outline'}
            label={t(hasPasswordField ? 'auth.skipPassword' : 'auth.addPassword')}
            onPress={() =>
              void form.setFieldValue('password', hasPasswordField ? undefined : '', false)
            }
          />
        )}
        <ResendCodeButton contact={contact} />
      </ScrollContent>
    </FormScreen>
  );
}
