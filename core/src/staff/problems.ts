/** Errors that only staff routes answer with, so the app does not translate them. */
export const staffProblems = {
  forbidden: 403,
  invalidInvitation: 400,
  staffEmailTaken: 409,
  lastAdmin: 409,
  editConflict: 409,
  duplicatePrice: 409,
  campaignWasPublished: 409,
} as const;

export type StaffProblemCode = keyof typeof staffProblems;
