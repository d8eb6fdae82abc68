import { passwordChangeSchema } from '@farm/core/auth/schemas';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../api/api-context';
import type { ScreenProps } from '../../navigation/routes';
import { FormScreen } from '../../ui/form/form-screen';
import { useForm } from '../../ui/form/use-form';
import { ScrollContent } from '../../ui/scroll-content';
import { useToast } from '../../ui/toast';
import { NewPasswordField } from '../auth/password-fields';
import { useRecentSignIn } from '../auth/use-recent-sign-in';
import { useStoreProfile } from './use-profile';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const { requireRecentSignIn, reauthenticationDialog } = useRecentSignIn();
  const api = useApi();
  const storeProfile = useStoreProfile();
  const showToast = useToast();
  const form = useForm({
    schema: passwordChangeSchema,
    initialValues: { password: '' },
    submit: async (body) => {
      await requireRecentSignIn();
      await storeProfile(await api.changePassword({ body }));
    },
    onSuccess: () => {
      showToast(t('profile.password.saved'));
      navigation.goBack();
    },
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
