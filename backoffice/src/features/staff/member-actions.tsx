import type { StaffMember } from '@farm/core/staff/schemas';
import { Button, Stack } from '@mui/material';
import { useRefresh } from 'react-admin';

import { useSession } from '../../api/session-context';
import { useText } from '../../i18n/use-text';
import { useDraftState } from '../../ui/use-draft';
import { DeactivationDialog, ReinvitationDialog, RoleDialog } from './member-dialogs';

type Action = 'changeRole' | 'reinvite' | 'deactivate';

export function MemberActions({ member }: { member: StaffMember }) {
  const t = useText();
  const refresh = useRefresh();
  const session = useSession();
  const [openAction, setOpenAction] = useDraftState<Action | null>(`openAction/${member.id}`, null);
  // Each action on the admin's own account would take this page away from them.
  if (member.id === session.getAccount()?.member.id) return t('staff.ownAccount');

  function closeDialog() {
    setOpenAction(null);
    refresh();
  }

  const actions: Action[] =
    member.status === 'deactivated' ? ['reinvite'] : ['changeRole', 'reinvite', 'deactivate'];
  return (
    <Stack direction="row" spacing={1} sx={{ justifyContent: 'flex-end', my: -0.75 }}>
      {actions.map((action) => (
        <Button
          key={action}
          size="small"
          color={action === 'deactivate' ? 'error' : 'primary'}
          onClick={() => setOpenAction(action)}
        >
          {t(`staff.${action}`)}
        </Button>
      ))}
      {openAction === 'changeRole' && <RoleDialog member={member} onClose={closeDialog} />}
      {openAction === 'reinvite' && <ReinvitationDialog member={member} onClose={closeDialog} />}
      {openAction === 'deactivate' && <DeactivationDialog member={member} onClose={closeDialog} />}
    </Stack>
  );
}
