import { profileDetailsSchema } from '@farm/core/profile/schemas';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../ui/form/form-screen';
import { useForm } from '../../ui/form/use-form';
import { ScrollContent } from '../../ui/scroll-content';
import { Text } from '../../ui/text';
import { NameField } from './name-field';
import { SignOutButton } from './sign-out-button';
import { useUpdateProfile } from './use-profile';

const formSchema = profileDetailsSchema.pick({ displayName: true });

/** The only screen of an account that has no name yet. */
export function WelcomeScreen() {
  const { t } = useTranslation();
  const update = useUpdateProfile();
  const form = useForm({
    schema: formSchema,
    initialValues: { displayName: '' },
    submit: (body) => update.mutateAsync(body),
  });

  return (
    <FormScreen
      form={form}
      title={t('profile.welcome')}
      submitLabel={t('profile.continue')}
      canDiscard
    >
      <ScrollContent>
        <Text variant="figure">{t('profile.nameQuestion')}</Text>
        <NameField autoFocus onSubmitEditing={() => form.handleSubmit()} />
        <SignOutButton kind="text" />
      </ScrollContent>
    </FormScreen>
  );
}
