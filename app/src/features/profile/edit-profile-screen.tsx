import { profileDetailsSchema } from '@farm/core/profile/schemas';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../navigation/routes';
import { FormScreen } from '../../ui/form/form-screen';
import { useForm } from '../../ui/form/use-form';
import { YesNoField } from '../../ui/form/yes-no-field';
import { ScrollContent } from '../../ui/scroll-content';
import { NameField } from './name-field';
import { RegionField } from './region-field';
import { useUpdateProfile } from './use-profile';

export function EditProfileScreen({ navigation, route }: ScreenProps<'EditProfile'>) {
  const { t } = useTranslation();
  const update = useUpdateProfile();
  const form = useForm({
    schema: profileDetailsSchema,
    initialValues: route.params,
    submit: (body) => update.mutateAsync(body),
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen form={form} title={t('profile.edit')} submitLabel={t('ui.save')}>
      <ScrollContent>
        <NameField />
        <RegionField />
        <YesNoField
          name="isBankCustomer"
          label={t('profile.customer.question')}
          hint={t('profile.customer.hint')}
        />
      </ScrollContent>
    </FormScreen>
  );
}
