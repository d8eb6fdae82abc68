export const authProblems = {
  invalidCode: 400,
  expiredCode: 400,
  tooManyCodeAttempts: 429,
  tooManyCodes: 429,
  invalidCredentials: 401,
  smsCountryUnsupported: 400,
  codeDeliveryFailed: 503,
} as const;
