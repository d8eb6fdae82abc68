import { Button, LinearProgress } from '@mui/material';
import { Link, useParams } from 'react-router';

import { hasProblemCode } from '../../api/request-error';
import { useApiQuery } from '../../api/use-api-query';
import { useText } from '../../i18n/use-text';
import { ErrorAlert } from '../../ui/error-alert';
import { EnrolmentForm } from './enrolment-form';
import { EntryPage } from './entry-page';

export function InvitationPage() {
  const t = useText();
  const { token = '' } = useParams();
  const { data, error, isPending, refetch } = useApiQuery(['enrolment', token], (api) =>
    api.readInvitation({ body: { token } }),
  );
  const isInvalid = hasProblemCode(error, 'invalidInvitation');

  return (
    <EntryPage title={t('auth.invitationTitle')}>
      {isPending && <LinearProgress aria-label={t('ui.loading')} />}
      <ErrorAlert error={error} onRetry={isInvalid ? undefined : refetch} />
      {isInvalid && (
        <Button variant="outlined" component={Link} to="/">
          {t('auth.signIn')}
        </Button>
      )}
      {data && <EnrolmentForm token={token} enrolment={data} />}
    </EntryPage>
  );
}
