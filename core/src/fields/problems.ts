export const fieldProblems = {
  tooManyFields: 409,
  totalAreaTooLarge: 409,
} as const;
