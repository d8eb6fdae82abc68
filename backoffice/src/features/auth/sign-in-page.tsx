import { staffLoginSchema } from '@farm/core/staff/schemas';
import { Alert, Typography } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { PasswordInput, TextInput, useLogin } from 'react-admin';
import { useBeforeUnload } from 'react-router';

import { useSession } from '../../api/session-context';
import { useText } from '../../i18n/use-text';
import { SchemaForm } from '../../ui/schema-form';
import { CodeStep } from './code-step';
import { EntryPage } from './entry-page';

export function SignInPage() {
  const t = useText();
  const session = useSession();
  const logIn = useLogin();
  const signIn = useMutation({
    mutationFn: (credentials: object) => logIn(credentials),
    gcTime: 0,
  });
  const hasDrafts = session.drafts.size > 0;
  useBeforeUnload((event) => {
    if (hasDrafts) event.preventDefault();
  });

  return (
    <EntryPage title={t('auth.signInTitle')}>
      {session.getExpiredMemberId() && (
        <Alert severity="warning">{t(hasDrafts ? 'auth.draftKept' : 'unauthenticated')}</Alert>
      )}
      <SchemaForm schema={staffLoginSchema} onSubmit={signIn.mutate}>
        <TextInput
          source="email"
          type="email"
          label={t('auth.email')}
          autoComplete="username"
          autoFocus
        />
        <PasswordInput
          source="password"
          label={t('auth.password')}
          autoComplete="current-password"
        />
        <CodeStep submitLabel={t('auth.signIn')} mutation={signIn} />
      </SchemaForm>
      <Typography variant="caption" color="textSecondary">
        {t('auth.lostAccess')}
      </Typography>
    </EntryPage>
  );
}
