import type { RouteTable } from '../api/route';
import { profileSchema } from '../profile/schemas';
import {
  codeRequestSchema,
  codeVerificationSchema,
  contactChangeSchema,
  passwordChangeSchema,
  passwordLoginSchema,
  reauthenticationSchema,
  signInSchema,
} from './schemas';

export const authRoutes = {
  requestCode: {
    method: 'POST',
    path: '/auth/otp',
    summary: 'Sends a one-time code to a phone number or an e-mail address',
    access: 'public',
    body: codeRequestSchema,
    response: { kind: 'empty', status: 202 },
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify',
    summary: 'Signs in with a one-time code, and creates the account if it is new',
    access: 'public',
    body: codeVerificationSchema,
    response: { kind: 'json', schema: signInSchema },
  },
  logIn: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Signs in with a password',
    access: 'public',
    body: passwordLoginSchema,
    response: { kind: 'json', schema: signInSchema },
  },
  logOut: {
    method: 'POST',
    path: '/auth/logout',
    summary: "Ends the caller's session",
    access: 'producer',
    response: { kind: 'empty', status: 204 },
  },
  logOutOthers: {
    method: 'POST',
    path: '/auth/logout-others',
    summary: "Ends every session of the account but the caller's",
    access: 'producer',
    response: { kind: 'empty', status: 204 },
  },
  checkRecentSignIn: {
    method: 'GET',
    path: '/auth/recent',
    summary: 'Succeeds if the caller signed in or reauthenticated within the last 10 minutes',
    access: 'recentProducer',
    response: { kind: 'empty', status: 204 },
  },
  reauthenticate: {
    method: 'POST',
    path: '/auth/reauthenticate',
    summary: "Makes the caller's session recent again, by a one-time code or the password",
    access: 'producer',
    body: reauthenticationSchema,
    response: { kind: 'empty', status: 204 },
  },
  changeContact: {
    method: 'PUT',
    path: '/me/contact',
    summary: 'Replaces the contact with one that a code proves, and ends the other sessions',
    access: 'recentProducer',
    body: contactChangeSchema,
    response: { kind: 'json', schema: profileSchema },
  },
  changePassword: {
    method: 'PUT',
    path: '/me/password',
    summary: 'Sets or replaces the password, and ends the other sessions',
    access: 'recentProducer',
    body: passwordChangeSchema,
    response: { kind: 'json', schema: profileSchema },
  },
} as const satisfies RouteTable;
