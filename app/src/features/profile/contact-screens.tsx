import { codeProofSchema, codeRequestSchema } from '@farm/core/auth/schemas';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useApi } from '../../api/api-context';
import type { ScreenProps } from '../../navigation/routes';
import { FormScreen } from '../../ui/form/form-screen';
import { useForm } from '../../ui/form/use-form';
import { ScrollContent } from '../../ui/scroll-content';
import { Text } from '../../ui/text';
import { CodeField } from '../auth/code-field';
import { ContactField } from '../auth/contact-field';
import { formatContact } from '../auth/format-contact';
import { ResendCodeButton } from '../auth/resend-code-button';
import { useRecentSignIn } from '../auth/use-recent-sign-in';
import { useRequestCode } from '../auth/use-request-code';
import { useCredentialChange } from './use-credential-change';

export function ChangeContactScreen({ navigation, route }: ScreenProps<'ChangeContact'>) {
  const { currentContact } = route.params;
  const { t } = useTranslation();
  const { requireRecentSignIn, reauthenticationDialog } = useRecentSignIn();
  const requestCode = useRequestCode();
  const form = useForm({
    schema: codeRequestSchema.extend({
      contact: codeRequestSchema.shape.contact.refine(
        ({ address }) => address !== currentContact,
        'contactUnchanged',
      ),
    }),
    initialValues: { contact: '' },
    submit: async ({ contact }) => {
      // First, so that the user never has two codes waiting.
      await requireRecentSignIn();
      await requestCode(contact.address);
      return contact.address;
    },
    onSuccess: (contact) => navigation.navigate('VerifyContact', { contact }),
  });

  return (
    <FormScreen form={form} title={t('auth.contact')} submitLabel={t('profile.continue')}>
      <ScrollContent>
        <View>
          <Text color="mutedText">{t('profile.contact.current')}</Text>
          <Text variant="screenTitle">{formatContact(currentContact)}</Text>
        </View>
        <ContactField
          label={t('profile.contact.new')}
          hint={t('profile.contact.explanation')}
          onSubmit={form.handleSubmit}
        />
      </ScrollContent>
      {reauthenticationDialog}
    </FormScreen>
  );
}

export function VerifyContactScreen({ navigation, route }: ScreenProps<'VerifyContact'>) {
  const { contact } = route.params;
  const { t } = useTranslation();
  const api = useApi();
  const { changeCredential, reauthenticationDialog } = useCredentialChange(
    t('profile.contact.changed'),
  );
  const form = useForm({
    schema: codeProofSchema,
    initialValues: { code: '' },
    submit: ({ code }) => changeCredential(() => api.changeContact({ body: { contact, code } })),
    onSuccess: () => navigation.popToTop(),
  });

  return (
    <FormScreen form={form} title={t('auth.codeTitle')} submitLabel={t('ui.save')} canDiscard>
      <ScrollContent>
        <CodeField contact={contact} />
        <ResendCodeButton contact={contact} />
      </ScrollContent>
      {reauthenticationDialog}
    </FormScreen>
  );
}
