import { displayNameSchema } from '@farm/core/profile/schemas';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { ScreenProps } from '../../navigation/routes';
import { FormScreen } from '../../ui/form/form-screen';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { ScrollContent } from '../../ui/scroll-content';
import { Text } from '../../ui/text';
import { SignOutButton } from './sign-out-button';
import { useUpdateProfile } from './use-profile';

const formSchema = z.object({ displayName: displayNameSchema });

/** The only screen of an account that has no name yet. */
export function WelcomeScreen() {
  const { t } = useTranslation();
  const form = useNameForm('');
  return (
    <FormScreen
      form={form}
      title={t('profile.welcome')}
      submitLabel={t('profile.continue')}
      canDiscard
    >
      <ScrollContent>
        <Text variant="figure">{t('profile.nameQuestion')}</Text>
        <NameField />
        <SignOutButton />
      </ScrollContent>
    </FormScreen>
  );
}

export function EditNameScreen({ navigation, route }: ScreenProps<'EditName'>) {
  const { t } = useTranslation();
  const form = useNameForm(route.params.displayName, () => navigation.goBack());
  return (
    <FormScreen form={form} title={t('profile.editName')} submitLabel={t('ui.save')}>
      <ScrollContent>
        <NameField />
      </ScrollContent>
    </FormScreen>
  );
}

function useNameForm(displayName: string, onSuccess?: () => void) {
  const update = useUpdateProfile();
  return useForm({
    schema: formSchema,
    initialValues: { displayName },
    submit: (body) => update.mutateAsync(body),
    onSuccess,
  });
}

function NameField() {
  const { t } = useTranslation();
  const { handleSubmit } = useFormikContext();
  return (
    <TextField
      name="displayName"
      label={t('profile.name')}
      autoComplete="name"
      autoCapitalize="words"
      autoFocus
      onSubmitEditing={() => handleSubmit()}
    />
  );
}
