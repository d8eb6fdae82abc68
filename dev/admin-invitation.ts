import { buildInvitationUrl } from '@farm/core/staff/back-office-url';
import { inviteAdmin } from '@farm/server/features/staff/invitations';
import { selectActiveAdmins } from '@farm/server/features/staff/members';
import type { Services } from '@farm/server/services';

const ADMIN_EMAIL = 'admin@bank.example';

/** Prints nothing once an admin is active. */
export async function printAdminInvitation(
  services: Services,
  backOfficeUrl: string,
): Promise<void> {
  if (await selectActiveAdmins(services.db).executeTakeFirst()) return;
  const { token } = await inviteAdmin(services, ADMIN_EMAIL);
  const invitationUrl = buildInvitationUrl(new URL(backOfficeUrl).origin, token);
  console.log(`Invitation   ${invitationUrl} (for ${ADMIN_EMAIL})`);
}
