import type { StaffCampaign } from '@farm/core/campaigns/schemas';
import { Chip } from '@mui/material';
import { DataTable } from 'react-admin';

import { useFormats } from '../../i18n/use-formats';
import { useLanguage } from '../../i18n/use-language';
import { useText } from '../../i18n/use-text';
import { PagedTable } from '../../ui/paged-table';
import { RowLink } from '../../ui/row-link';

const Column = DataTable.Col<StaffCampaign>;

export function CampaignList() {
  const t = useText();
  const language = useLanguage();
  const { formatDate, formatDateTime, formatPercent } = useFormats();
  return (
    <PagedTable rowClick="edit">
      <Column
        label={t('campaigns.title')}
        render={({ texts }) => <RowLink type="edit">{texts[language].title}</RowLink>}
      />
      <Column label={t('campaigns.kind')} render={({ kind }) => t(`campaigns.kinds.${kind}`)} />
      <Column
        label={t('campaigns.monthlyRate')}
        align="right"
        render={({ monthlyRatePct }) => monthlyRatePct !== null && formatPercent(monthlyRatePct)}
      />
      <Column label={t('campaigns.validFrom')} render={({ validFrom }) => formatDate(validFrom)} />
      <Column label={t('campaigns.validTo')} render={({ validTo }) => formatDate(validTo)} />
      <Column
        label={t('campaigns.publishAt')}
        render={({ publishAt }) => publishAt && formatDateTime(publishAt)}
      />
      <Column
        label={t('campaigns.phase')}
        render={({ phase }) => (
          <Chip
            size="small"
            color={phase === 'active' ? 'primary' : 'default'}
            label={t(`campaigns.phases.${phase}`)}
          />
        )}
      />
    </PagedTable>
  );
}
