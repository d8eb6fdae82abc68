import type { QueueEntry, StaffApplication } from '@farm/core/loans/staff-schemas';
import type { FieldRecord } from '@farm/core/record/schemas';
import ArrowBackIcon from '@mui/icons-material/ArrowBack';
import { Box, IconButton, LinearProgress, Stack, Tab, Tabs, Typography } from '@mui/material';
import { Title, useShowController } from 'react-admin';
import { Link } from 'react-router';

import { useApiQuery } from '../../api/use-api-query';
import { useText } from '../../i18n/use-text';
import { ErrorAlert, SILENT_QUERY_OPTIONS } from '../../ui/error-alert';
import { ApplicantPanel } from './applicant-panel';
import { DecisionPanel } from './decision-panel';
import { ExportButton } from './export-button';
import { FieldsPanel } from './fields-panel';
import { HistoryPanel } from './history-panel';
import { NoticesPanel } from './notices-panel';
import { PointsPanel } from './points-panel';
import { getRecordLinkProps, useSelectedFieldId } from './record-link';
import { RecordsTab } from './records-tab';
import { RequestPanel } from './request-panel';
import { StatusChip } from './status-chip';
import { TermsPanel } from './terms-panel';

export function ApplicationPage() {
  const t = useText();
  // Until the application has loaded, react-admin supplies its row of the queue as the record.
  const { record, error, refetch } = useShowController<StaffApplication | QueueEntry>({
    queryOptions: SILENT_QUERY_OPTIONS,
  });
  const isLoaded = record !== undefined && 'submission' in record;
  return (
    <>
      <ErrorAlert error={error} onRetry={refetch} />
      {isLoaded && <ApplicationDetail key={record.id} application={record} />}
      {!isLoaded && !error && <LinearProgress aria-label={t('ui.loading')} />}
    </>
  );
}

function ApplicationDetail({ application }: { application: StaffApplication }) {
  const t = useText();
  const { id, referenceNumber, status, submission } = application;
  const selectedFieldId = useSelectedFieldId();
  const review = useApiQuery(['applicationReview', id], (api) =>
    api.getApplicationReview({ params: { id } }),
  );
  // Late notices would move the buttons under the pointer, and an officer could decide without them.
  if (!review.isFetched) return <LinearProgress aria-label={t('ui.loading')} />;
  const reviewedFields = review.data?.fields ?? [];

  return (
    <Stack spacing={2} sx={{ pt: 1.5, maxWidth: 1280 }}>
      <Title title={t('loans.pageTitle', { referenceNumber })} />
      <Stack direction="row" sx={{ alignItems: 'center', flexWrap: 'wrap', gap: 1.5 }}>
        <IconButton component={Link} to="/applications" aria-label={t('loans.backToQueue')}>
          <ArrowBackIcon />
        </IconButton>
        <Typography variant="h4" component="h1" sx={{ overflowWrap: 'anywhere' }}>
          {submission.applicant.displayName}
        </Typography>
        <StatusChip status={status} />
        <Box sx={{ flexGrow: 1 }} />
        <ExportButton application={application} />
      </Stack>
      <ErrorAlert error={review.error} onRetry={review.refetch} />
      {review.data && <NoticesPanel {...review.data} />}
      <Tabs value={selectedFieldId ? 'records' : 'application'}>
        <Tab
          value="application"
          label={t('review.applicationTab')}
          {...getRecordLinkProps(undefined)}
        />
        <Tab
          value="records"
          label={t('review.recordsTab', { fieldCount: submission.fields.length })}
          {...getRecordLinkProps(submission.fields[0]?.id)}
        />
      </Tabs>
      {selectedFieldId ? (
        <RecordsTab fields={reviewedFields} selectedFieldId={selectedFieldId} />
      ) : (
        <ApplicationTab
          application={application}
          records={reviewedFields.map(({ record }) => record)}
        />
      )}
    </Stack>
  );
}

interface ApplicationTabProps {
  application: StaffApplication;
  records: FieldRecord[];
}

function ApplicationTab({ application, records }: ApplicationTabProps) {
  return (
    <Box
      sx={{
        display: 'grid',
        gridTemplateColumns: { xs: 'minmax(0, 1fr)', lg: 'minmax(0, 1fr) 380px' },
        gap: 2,
      }}
    >
      <Stack spacing={2}>
        <RequestPanel application={application} />
        <ApplicantPanel application={application} />
        <FieldsPanel fields={application.submission.fields} records={records} />
        <TermsPanel application={application} />
      </Stack>
      <Stack spacing={2}>
        <DecisionPanel application={application} />
        <HistoryPanel history={application.history} />
        <PointsPanel application={application} />
      </Stack>
    </Box>
  );
}
