/** The back office's pages and the staff routes lie under this path. */
export const BACK_OFFICE_PATH = '/staff';

/** `token` goes in the fragment, which a browser sends to no server, proxy or log. */
export function buildInvitationUrl(origin: string, token: string): string {
  return `${origin}${BACK_OFFICE_PATH}/#/invitation/${token}`;
}
