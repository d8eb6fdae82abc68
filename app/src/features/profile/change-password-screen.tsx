import { passwordChangeSchema } from '@farm/core/auth/schemas';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../api/api-context';
import type { ScreenProps } from '../../navigation/routes';
import { FormScreen } from '../../ui/form/form-screen';
import { useForm } from '../../ui/form/use-form';
import { ScrollContent } from '../../ui/scroll-content';
import { NewPasswordField } from '../auth/password-fields';
import { useCredentialChange } from './use-credential-change';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const api = useApi();
  const { changeCredential, reauthenticationDialog } = useCredentialChange(
    t('profile.password.saved'),
  );
  const form = useForm({
    schema: passwordChangeSchema,
    initialValues: { password: '' },
    submit: (body) => changeCredential(() => api.changePassword({ body })),
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen form={form} title={t('auth.password')} submitLabel={t('ui.save')}>
      <ScrollContent>
        <NewPasswordField autoFocus />
      </ScrollContent>
      {reauthenticationDialog}
    </FormScreen>
  );
}
