import { queueFilterSchema } from '@farm/core/loans/staff-schemas';
import { DateInput, SelectInput, TextInput } from 'react-admin';

import { useApiQuery } from '../../api/use-api-query';
import { useLanguage } from '../../i18n/use-language';
import { useText } from '../../i18n/use-text';

const STATUSES = queueFilterSchema.shape.status.unwrap().options;

export function useQueueFilters() {
  const t = useText();
  const language = useLanguage();
  const campaigns =
    useApiQuery(['campaignChoices'], (api) => api.listAllCampaigns({ query: {} })).data?.items ??
    [];

  return [
    <TextInput
      key="search"
      source="search"
      label={t('loans.search')}
      autoComplete="off"
      sx={{ minWidth: { sm: 350 } }}
      alwaysOn
    />,
    <SelectInput
      key="status"
      source="status"
      label={t('loans.status')}
      choices={STATUSES.map((id) => ({ id, name: t(`loans.statuses.${id}`) }))}
      emptyText={t('ui.all')}
      alwaysOn
    />,
    <SelectInput
      key="campaignId"
      source="campaignId"
      label={t('loans.campaign')}
      choices={campaigns.map(({ id, texts }) => ({ id, name: texts[language].title }))}
      translateChoice={false}
      emptyText={t('ui.all')}
      alwaysOn
    />,
    <SelectInput
      key="order"
      source="order"
      label={t('loans.order')}
      choices={[{ id: 'asc', name: t('loans.oldestFirst') }]}
      emptyText={t('loans.newestFirst')}
      alwaysOn
    />,
    <DateInput key="submittedFrom" source="submittedFrom" label={t('ui.fromDate')} />,
    <DateInput key="submittedTo" source="submittedTo" label={t('ui.toDate')} />,
  ];
}
