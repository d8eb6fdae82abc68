import { codeRequestSchema } from '@farm/core/auth/schemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScreenProps } from '../../navigation/routes';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FormScreen } from '../../ui/form/form-screen';
import { useForm } from '../../ui/form/use-form';
import { ScrollContent } from '../../ui/scroll-content';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { ContactField } from './contact-field';
import { ParcelPicture } from './parcel-picture';
import { useSession } from './session-provider';
import { useRequestCode } from './use-request-code';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { endReason } = useSession();
  const requestCode = useRequestCode();
  const form = useForm({
    schema: codeRequestSchema,
    initialValues: { contact: '' },
    submit: async ({ contact }) => {
      await requestCode(contact.address);
      return contact.address;
    },
    onSuccess: (contact) => navigation.navigate('VerifyCode', { contact, isPasswordReset: false }),
  });

  return (
    <FormScreen form={form} title={t('ui.appName')} submitLabel={t('auth.sendCode')} canDiscard>
      {endReason === 'accountDeleted' && <Banner icon="check" message={t('auth.accountDeleted')} />}
      {endReason === 'revoked' && <Banner icon="logout" message={t('errors.unauthenticated')} />}
      <ScrollContent>
        <View style={styles.picture}>
          <ParcelPicture />
        </View>
        <View style={styles.introduction}>
          <Text variant="figure">{t('auth.headline')}</Text>
          <Text color="mutedText">{t('auth.introduction')}</Text>
        </View>
        <ContactField onSubmit={form.handleSubmit} />
        <Button
          kind="text"
          label={t('auth.usePassword')}
          onPress={() => navigation.navigate('PasswordSignIn', { contact: form.values.contact })}
        />
      </ScrollContent>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  picture: { marginTop: -spacing.lg, marginHorizontal: -spacing.lg },
  introduction: { gap: spacing.sm, marginVertical: spacing.xs },
});
