import { invitationRequestSchema } from '@farm/core/staff/schemas';
import { Button } from '@mui/material';
import { TextInput, useRefresh } from 'react-admin';
import type { z } from 'zod';

import { useApiMutation } from '../../api/use-api-mutation';
import { useText } from '../../i18n/use-text';
import { FormDialog } from '../../ui/form-dialog';
import { FormDraft } from '../../ui/form-draft';
import { useDraftState } from '../../ui/use-draft';
import { InvitationLinkDialog } from './invitation-link-dialog';
import { RoleInput } from './role-input';

export function InviteButton() {
  const t = useText();
  const refresh = useRefresh();
  const [isOpen, setIsOpen] = useDraftState('isInvitationOpen', false);

  function closeDialog() {
    setIsOpen(false);
    refresh();
  }

  return (
    <>
      <Button variant="contained" onClick={() => setIsOpen(true)}>
        {t('staff.invite')}
      </Button>
      {isOpen && <InviteDialog onClose={closeDialog} />}
    </>
  );
}

function InviteDialog({ onClose }: { onClose: () => void }) {
  const t = useText();
  const invitation = useApiMutation((api, body: z.infer<typeof invitationRequestSchema>) =>
    api.inviteStaffMember({ body }),
  );
  if (invitation.data)
    return <InvitationLinkDialog invitation={invitation.data} onClose={onClose} />;

  return (
    <FormDialog
      title={t('staff.invite')}
      description={t('staff.inviteHint')}
      submitLabel={t('staff.createLink')}
      schema={invitationRequestSchema}
      mutation={invitation}
      onSubmit={invitation.mutate}
      onCancel={onClose}
    >
      <FormDraft name="invitation" />
      <TextInput source="email" type="email" label={t('auth.email')} autoComplete="off" autoFocus />
      <RoleInput />
    </FormDialog>
  );
}
