export const loanProblems = {
  campaignNotFound: 404,
  linkedFieldNotFound: 404,
  campaignNotStarted: 409,
  campaignEnded: 409,
  tierTooLow: 409,
  openApplicationExists: 409,
  applicationNotDraft: 409,
  statusMoveNotAllowed: 409,
  consentOutdated: 409,
  recordsTooLarge: 409,
} as const;
