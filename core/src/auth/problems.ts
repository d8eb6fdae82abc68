export const authProblems = {
  invalidCode: 400,
  expiredCode: 400,
  tooManyCodeAttempts: 429,
  tooManyCodes: 429,
  invalidCredentials: 401,
  // Not a 401, which would end the caller's session.
  wrongPassword: 400,
  contactInUse: 409,
  smsCountryUnsupported: 400,
  codeDeliveryFailed: 503,
} as const;
