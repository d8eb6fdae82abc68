import { z } from 'zod';

import { idSchema } from '../api/route';
import { parseContact } from '../auth/contact';
import { codeVerificationSchema, passwordLoginSchema } from '../auth/schemas';
import { createRequiredTextSchema } from '../text/text-schema';
import { staffRoleSchema } from './roles';

export const MIN_STAFF_PASSWORD_LENGTH = 12;
const MAX_EMAIL_LENGTH = 254;

const emailSchema = createRequiredTextSchema(MAX_EMAIL_LENGTH)
  .transform((text) => parseContact(text)?.address ?? text)
  .pipe(z.email('invalidEmail'));

const passwordSchema = passwordLoginSchema.shape.password;
const totpCodeSchema = codeVerificationSchema.shape.code;

export const staffMemberSchema = z.object({
  id: idSchema,
  email: z.string(),
  role: staffRoleSchema,
  status: z.enum(['invited', 'active', 'deactivated']),
});

export type StaffMember = z.infer<typeof staffMemberSchema>;

export const currentStaffMemberSchema = staffMemberSchema.extend({
  /** The bank's IANA time zone. */
  timeZone: z.string(),
  /** MapLibre style of the base map, or null when the bank has none. */
  mapStyleUrl: z.string().nullable(),
});

export const staffLoginSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
  code: totpCodeSchema,
});

export const staffSignInSchema = z.object({ token: z.string(), member: staffMemberSchema });

export type StaffSignIn = z.infer<typeof staffSignInSchema>;

export const invitationRequestSchema = z.object({ email: emailSchema, role: staffRoleSchema });

export const roleChangeSchema = z.object({ role: staffRoleSchema });

export const invitationSchema = z.object({
  member: staffMemberSchema,
  /** For `buildInvitationUrl`. Only this reply holds it. */
  token: z.string(),
  expiresAt: z.iso.datetime(),
});

export type Invitation = z.infer<typeof invitationSchema>;

export const invitationTokenSchema = z.object({ token: z.string('required').max(200, 'tooLong') });

export const enrolmentSchema = z.object({
  member: staffMemberSchema,
  /** An `otpauth://` URI, for a QR code. */
  totpUri: z.string(),
  /** The same secret in base32, for typing into an authenticator. */
  totpSecret: z.string(),
});

export type Enrolment = z.infer<typeof enrolmentSchema>;

export const invitationAcceptanceSchema = invitationTokenSchema.extend({
  password: passwordSchema.min(MIN_STAFF_PASSWORD_LENGTH, 'passwordTooShort'),
  code: totpCodeSchema,
});
