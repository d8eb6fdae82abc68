import type { QueueEntry, StaffApplication } from '@farm/core/loans/staff-schemas';
import ArrowBackIcon from '@mui/icons-material/ArrowBack';
import { Box, IconButton, LinearProgress, Stack, Typography } from '@mui/material';
import { Title, useShowController } from 'react-admin';
import { Link } from 'react-router';

import { useText } from '../../i18n/use-text';
import { ErrorAlert } from '../../ui/error-alert';
import { ApplicantPanel } from './applicant-panel';
import { DecisionPanel } from './decision-panel';
import { FieldsPanel } from './fields-panel';
import { HistoryPanel } from './history-panel';
import { PointsPanel } from './points-panel';
import { RequestPanel } from './request-panel';
import { StatusChip } from './status-chip';
import { TermsPanel } from './terms-panel';

export function ApplicationPage() {
  // Until the application has loaded, react-admin supplies its row of the queue as the record.
  const { record, error, refetch } = useShowController<StaffApplication | QueueEntry>();
  if (record && 'submission' in record)
    return <ApplicationDetail key={record.id} application={record} />;
  return error ? <ErrorAlert error={error} onRetry={refetch} /> : <LinearProgress />;
}

function ApplicationDetail({ application }: { application: StaffApplication }) {
  const t = useText();
  const { referenceNumber, status, submission } = application;

  return (
    <Stack spacing={2} sx={{ pt: 1.5, maxWidth: 1280 }}>
      <Title title={t('loans.pageTitle', { referenceNumber })} />
      <Stack direction="row" spacing={1.5} sx={{ alignItems: 'center' }}>
        <IconButton component={Link} to="/applications" aria-label={t('loans.backToQueue')}>
          <ArrowBackIcon />
        </IconButton>
        <Typography variant="h4" component="h1" sx={{ overflowWrap: 'anywhere' }}>
          {submission.applicant.displayName}
        </Typography>
        <StatusChip status={status} />
      </Stack>
      <Box sx={{ display: 'grid', gridTemplateColumns: { lg: 'minmax(0, 1fr) 380px' }, gap: 2 }}>
        <Stack spacing={2}>
          <RequestPanel application={application} />
          <ApplicantPanel application={application} />
          <FieldsPanel fields={submission.fields} />
          <TermsPanel application={application} />
        </Stack>
        <Stack spacing={2}>
          <DecisionPanel application={application} />
          <HistoryPanel history={application.history} />
          <PointsPanel application={application} />
        </Stack>
      </Box>
    </Stack>
  );
}
