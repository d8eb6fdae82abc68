export const weatherProblems = {
  rangeReversed: 400,
  rangeInFuture: 400,
  rangeTooLong: 400,
} as const;
