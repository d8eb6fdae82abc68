import type { QueueEntry } from '@farm/core/loans/staff-schemas';
import { DataTable, FilterButton, TopToolbar } from 'react-admin';

import { useFormats } from '../../i18n/use-formats';
import { useLanguage } from '../../i18n/use-language';
import { useText } from '../../i18n/use-text';
import { PagedTable } from '../../ui/paged-table';
import { RowLink } from '../../ui/row-link';
import { StatusChip } from './status-chip';
import { useQueueFilters } from './use-queue-filters';

const Column = DataTable.Col<QueueEntry>;

export function ApplicationQueue() {
  const t = useText();
  const language = useLanguage();
  const { formatDateTime, formatLira } = useFormats();
  const filters = useQueueFilters();
  const actions = (
    <TopToolbar>
      {/* react-admin opens a saved query through the URL. */}
      <FilterButton disableSaveQuery />
    </TopToolbar>
  );

  return (
    // The search can be a national ID, which must stay out of the URL and the browser's history.
    <PagedTable
      filters={filters}
      actions={actions}
      disableSyncWithLocation
      storeKey="applicationQueue"
      rowClick="show"
    >
      <Column
        label={t('loans.referenceNumber')}
        render={({ referenceNumber }) => <RowLink type="show">{referenceNumber}</RowLink>}
      />
      <Column
        label={t('loans.submittedAt')}
        render={({ submittedAt }) => formatDateTime(submittedAt)}
      />
      <Column label={t('loans.applicant')} render={({ applicant }) => applicant.displayName} />
      <Column
        label={t('loans.campaign')}
        render={({ campaignTitle }) => campaignTitle?.[language] ?? t('loans.noCampaign')}
      />
      <Column
        label={t('loans.amount')}
        align="right"
        sx={{ whiteSpace: 'nowrap' }}
        render={({ amount }) => formatLira(amount)}
      />
      <Column
        label={t('loans.term')}
        align="right"
        render={({ termMonths }) => t('loans.months', { termMonths })}
      />
      <Column label={t('loans.tier')} render={({ tier }) => t(`tiers.${tier}`)} />
      <Column label={t('loans.status')} render={({ status }) => <StatusChip status={status} />} />
    </PagedTable>
  );
}
