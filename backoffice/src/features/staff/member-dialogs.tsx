import { roleChangeSchema, type StaffMember } from '@farm/core/staff/schemas';
import { z } from 'zod';

import { useApiMutation } from '../../api/use-api-mutation';
import { useText } from '../../i18n/use-text';
import { FormDialog } from '../../ui/form-dialog';
import { FormDraft } from '../../ui/form-draft';
import { InvitationLinkDialog } from './invitation-link-dialog';
import { RoleInput } from './role-input';

const emptySchema = z.object({});

interface MemberDialogProps {
  member: StaffMember;
  onClose: () => void;
}

export function RoleDialog({ member: { id, email, role }, onClose }: MemberDialogProps) {
  const t = useText();
  const change = useApiMutation((api, body: z.infer<typeof roleChangeSchema>) =>
    api.changeStaffRole({ params: { id }, body }),
  );
  return (
    <FormDialog
      title={t('staff.changeRole')}
      description={t('staff.changeRoleHint', { email })}
      submitLabel={t('staff.changeRole')}
      schema={roleChangeSchema}
      initialValues={{ role }}
      mutation={change}
      onSubmit={(body) => change.mutate(body, { onSuccess: onClose })}
      onCancel={onClose}
    >
      <FormDraft name={`role/${id}`} />
      <RoleInput />
    </FormDialog>
  );
}

export function ReinvitationDialog({ member: { id, email }, onClose }: MemberDialogProps) {
  const t = useText();
  const invitation = useApiMutation((api) => api.reinviteStaffMember({ params: { id } }));
  if (invitation.data)
    return <InvitationLinkDialog invitation={invitation.data} onClose={onClose} />;

  return (
    <FormDialog
      title={t('staff.reinvite')}
      description={t('staff.reinviteHint', { email })}
      submitLabel={t('staff.createLink')}
      schema={emptySchema}
      mutation={invitation}
      onSubmit={() => invitation.mutate()}
      onCancel={onClose}
    />
  );
}

export function DeactivationDialog({ member: { id, email }, onClose }: MemberDialogProps) {
  const t = useText();
  const deactivation = useApiMutation((api) => api.deactivateStaffMember({ params: { id } }));
  return (
    <FormDialog
      title={t('staff.deactivate')}
      description={t('staff.deactivateHint', { email })}
      submitLabel={t('staff.deactivate')}
      schema={emptySchema}
      mutation={deactivation}
      onSubmit={() => deactivation.mutate(undefined, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
