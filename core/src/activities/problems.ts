export const activityProblems = {
  fieldDeleted: 404,
  activityDeleted: 410,
  photoTooLarge: 413,
  photoTooManyPixels: 413,
  invalidPhoto: 422,
} as const;
