import { BACK_OFFICE_PATH } from '@farm/core/staff/back-office-url';
import {
  type Enrolment,
  invitationAcceptanceSchema,
  MIN_STAFF_PASSWORD_LENGTH,
} from '@farm/core/staff/schemas';
import { Stack, Typography } from '@mui/material';
import { QRCodeSVG } from 'qrcode.react';
import { PasswordInput } from 'react-admin';
import type { z } from 'zod';

import { useSession } from '../../api/session-context';
import { useApiMutation } from '../../api/use-api-mutation';
import { useText } from '../../i18n/use-text';
import { SchemaForm } from '../../ui/schema-form';
import { CodeStep } from './code-step';

const QR_CODE_SIZE_PX = 196;

const formSchema = invitationAcceptanceSchema.omit({ token: true });

export function EnrolmentForm({ token, enrolment }: { token: string; enrolment: Enrolment }) {
  const t = useText();
  const session = useSession();
  const { member, totpUri, totpSecret } = enrolment;
  const acceptance = useApiMutation(async (api, values: z.infer<typeof formSchema>) => {
    session.saveAccount(await api.acceptInvitation({ body: { ...values, token } }));
    // A page load drops what an account that used this tab before has cached.
    location.replace(`${BACK_OFFICE_PATH}/`);
  });

  return (
    <>
      <Typography>
        {member.email} · {t(`staff.roles.${member.role}`)}
      </Typography>
      <Typography variant="h6" component="h2">
        {t('auth.scanStep')}
      </Typography>
      <Stack
        direction={{ xs: 'column', sm: 'row' }}
        spacing={2}
        sx={{ alignItems: { sm: 'center' } }}
      >
        <QRCodeSVG value={totpUri} title={t('auth.qrCode')} size={QR_CODE_SIZE_PX} marginSize={4} />
        <Stack spacing={1} sx={{ flex: 1 }}>
          <Typography variant="caption" color="textSecondary">
            {t('auth.secretHint')}
          </Typography>
          <Typography
            component="code"
            sx={{
              fontFamily: 'monospace',
              maxWidth: '16ch',
              overflowWrap: 'anywhere',
              userSelect: 'all',
            }}
          >
            {totpSecret}
          </Typography>
        </Stack>
      </Stack>
      <Typography variant="h6" component="h2">
        {t('auth.passwordStep')}
      </Typography>
      <SchemaForm schema={formSchema} onSubmit={acceptance.mutate}>
        <input hidden readOnly autoComplete="username" value={member.email} />
        <PasswordInput
          source="password"
          label={t('auth.password')}
          helperText={t('auth.passwordHint', { minLength: MIN_STAFF_PASSWORD_LENGTH })}
          autoComplete="new-password"
        />
        <CodeStep submitLabel={t('auth.finishSetup')} mutation={acceptance} />
      </SchemaForm>
    </>
  );
}
