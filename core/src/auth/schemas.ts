import { z } from 'zod';

import { displayNameSchema, profileSchema } from '../profile/schemas';
import { languageSchema } from '../text/language';
import { contactSchema } from './contact';

export const CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

const codeSchema = z
  .string('required')
  .overwrite((text) => text.replace(/\s/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'malformedCode');

const passwordSchema = z.string('required').max(MAX_PASSWORD_LENGTH, 'tooLong');

const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH, 'passwordTooShort');

export const codeRequestSchema = z.object({
  contact: contactSchema,
  /** Language of the message. */
  language: languageSchema.nullish(),
});

export const codeVerificationSchema = z.object({
  contact: contactSchema,
  code: codeSchema,
  /** Names an account that has no name yet. */
  displayName: displayNameSchema.nullish(),
  /** Sets or resets the password, which ends the account's other sessions. */
  password: newPasswordSchema.nullish(),
  /** Language of a new account. */
  language: languageSchema.nullish(),
});

export const passwordLoginSchema = z.object({
  contact: contactSchema,
  password: passwordSchema.min(1, 'required'),
});

export const codeProofSchema = codeVerificationSchema.pick({ code: true });

export const passwordProofSchema = passwordLoginSchema.pick({ password: true });

export const reauthenticationSchema = z.union([codeProofSchema, passwordProofSchema], 'required');

export type Reauthentication = z.infer<typeof reauthenticationSchema>;

export const contactChangeSchema = codeVerificationSchema.pick({ contact: true, code: true });

export const passwordChangeSchema = z.object({ password: newPasswordSchema });

export const signInSchema = z.object({ token: z.string(), profile: profileSchema });

export type SignIn = z.infer<typeof signInSchema>;
