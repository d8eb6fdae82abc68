export const analysisProblems = {
  seasonStartInFuture: 400,
  seasonStartTooEarly: 400,
} as const;
