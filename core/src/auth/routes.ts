import type { RouteTable } from '../api/route';
import {
  codeRequestSchema,
  codeVerificationSchema,
  passwordLoginSchema,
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
} as const satisfies RouteTable;
