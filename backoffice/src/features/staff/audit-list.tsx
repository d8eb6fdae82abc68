import { auditActionSchema, type AuditEntry } from '@farm/core/staff/audit-schemas';
import { DataTable, DateInput, SelectInput, TextInput } from 'react-admin';

import { useApiQuery } from '../../api/use-api-query';
import { useFormats } from '../../i18n/use-formats';
import { useText } from '../../i18n/use-text';
import { PagedTable } from '../../ui/paged-table';
import { AuditDetails } from './audit-details';

const Column = DataTable.Col<AuditEntry>;

export function AuditList() {
  const t = useText();
  const { formatDateTime } = useFormats();
  const members =
    useApiQuery(['memberChoices'], (api) => api.listStaffMembers({ query: {} })).data?.items ?? [];
  const actions = auditActionSchema.options.map((id) => ({ id, name: t(`audit.actions.${id}`) }));

  const filters = [
    <SelectInput
      key="action"
      source="action"
      label={t('audit.action')}
      choices={actions}
      emptyText={t('ui.all')}
      alwaysOn
    />,
    <SelectInput
      key="staffId"
      source="staffId"
      label={t('audit.actor')}
      choices={members}
      optionText="email"
      translateChoice={false}
      emptyText={t('ui.all')}
      alwaysOn
    />,
    <TextInput key="targetId" source="targetId" label={t('audit.targetId')} alwaysOn />,
    <DateInput key="from" source="from" label={t('ui.fromDate')} alwaysOn />,
    <DateInput key="to" source="to" label={t('ui.toDate')} alwaysOn />,
  ];

  return (
    <PagedTable filters={filters} actions={false} rowClick={false}>
      <Column
        label={t('audit.time')}
        sx={{ whiteSpace: 'nowrap' }}
        render={({ at }) => formatDateTime(at)}
      />
      <Column
        label={t('audit.actor')}
        sx={{ whiteSpace: 'nowrap' }}
        render={({ staffEmail }) => staffEmail ?? t('audit.serverCommand')}
      />
      <Column label={t('audit.action')} render={({ action }) => t(`audit.actions.${action}`)} />
      <Column
        label={t('audit.target')}
        render={({ details, targetId }) => details.email ?? targetId}
      />
      <Column
        label={t('audit.details')}
        sx={{ minWidth: 260 }}
        render={({ details: { email, ...details } }) => <AuditDetails details={details} />}
      />
    </PagedTable>
  );
}
