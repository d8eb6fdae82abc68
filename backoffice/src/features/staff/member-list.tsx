import type { StaffMember } from '@farm/core/staff/schemas';
import { DataTable, TopToolbar } from 'react-admin';

import { useText } from '../../i18n/use-text';
import { PagedTable } from '../../ui/paged-table';
import { InviteButton } from './invite-button';
import { MemberActions } from './member-actions';

const Column = DataTable.Col<StaffMember>;

export function MemberList() {
  const t = useText();
  return (
    <PagedTable
      actions={
        <TopToolbar>
          <InviteButton />
        </TopToolbar>
      }
      rowClick={false}
    >
      <Column label={t('auth.email')} render={({ email }) => email} />
      <Column label={t('staff.role')} render={({ role }) => t(`staff.roles.${role}`)} />
      <Column label={t('staff.status')} render={({ status }) => t(`staff.statuses.${status}`)} />
      <Column
        label={t('staff.actions')}
        align="right"
        render={(member) => <MemberActions member={member} />}
      />
    </PagedTable>
  );
}
