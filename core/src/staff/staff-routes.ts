import { idParamsSchema, pageQuerySchema, type RouteTable } from '../api/route';
import { auditEntrySchema, auditQuerySchema } from './audit-schemas';
import {
  currentStaffMemberSchema,
  enrolmentSchema,
  invitationAcceptanceSchema,
  invitationRequestSchema,
  invitationSchema,
  invitationTokenSchema,
  roleChangeSchema,
  staffLoginSchema,
  staffMemberSchema,
  staffSignInSchema,
} from './schemas';

export const staffAuthRoutes = {
  readInvitation: {
    method: 'POST',
    path: '/staff/api/invitation/read',
    summary: "Returns an invitation's account, and the TOTP secret to enrol",
    access: 'public',
    body: invitationTokenSchema,
    response: { kind: 'json', schema: enrolmentSchema },
  },
  acceptInvitation: {
    method: 'POST',
    path: '/staff/api/invitation/accept',
    summary: 'Sets the password, proves the TOTP enrolment with a code, and signs in',
    access: 'public',
    body: invitationAcceptanceSchema,
    response: { kind: 'json', schema: staffSignInSchema },
  },
  logInStaff: {
    method: 'POST',
    path: '/staff/api/login',
    summary: 'Signs in with an e-mail address, a password and a TOTP code',
    access: 'public',
    body: staffLoginSchema,
    response: { kind: 'json', schema: staffSignInSchema },
  },
  logOutStaff: {
    method: 'POST',
    path: '/staff/api/logout',
    summary: "Ends the caller's session",
    access: 'staff',
    response: { kind: 'empty', status: 204 },
  },
  getCurrentStaffMember: {
    method: 'GET',
    path: '/staff/api/me',
    summary: "Returns the caller's account",
    access: 'staff',
    response: { kind: 'json', schema: currentStaffMemberSchema },
  },
} as const satisfies RouteTable;

export const staffAdminRoutes = {
  listStaffMembers: {
    method: 'GET',
    path: '/staff/api/members',
    summary: 'Lists the staff by e-mail address',
    access: 'admin',
    query: pageQuerySchema,
    response: { kind: 'page', itemSchema: staffMemberSchema },
  },
  inviteStaffMember: {
    method: 'POST',
    path: '/staff/api/members',
    summary: 'Creates an account and its single-use invitation',
    access: 'admin',
    body: invitationRequestSchema,
    response: { kind: 'json', schema: invitationSchema, status: 201 },
  },
  reinviteStaffMember: {
    method: 'POST',
    path: '/staff/api/members/:id/invitation',
    summary: "Revokes an account's password, TOTP secret and sessions, and invites it again",
    access: 'admin',
    params: idParamsSchema,
    response: { kind: 'json', schema: invitationSchema },
  },
  changeStaffRole: {
    method: 'PUT',
    path: '/staff/api/members/:id/role',
    summary: "Changes an account's role, also in its open sessions",
    access: 'admin',
    params: idParamsSchema,
    body: roleChangeSchema,
    response: { kind: 'json', schema: staffMemberSchema },
  },
  deactivateStaffMember: {
    method: 'POST',
    path: '/staff/api/members/:id/deactivation',
    summary: "Revokes an account's password, TOTP secret, invitation and sessions",
    access: 'admin',
    params: idParamsSchema,
    response: { kind: 'json', schema: staffMemberSchema },
  },
  listAuditEntries: {
    method: 'GET',
    path: '/staff/api/audit-entries',
    summary: 'Lists the audit log, newest first',
    access: 'admin',
    query: auditQuerySchema,
    response: { kind: 'page', itemSchema: auditEntrySchema },
  },
} as const satisfies RouteTable;
