export const boundaryFileProblems = {
  boundaryFileTooLarge: 413,
  boundaryArchiveTooLarge: 413,
  boundaryFileTooComplex: 413,
  boundaryFileUnsupported: 422,
  boundaryFileDamaged: 422,
  boundaryFileEmpty: 422,
  shapefileNotZipped: 422,
  projectionFileMissing: 422,
  coordinateSystemMissing: 422,
  coordinateSystemUnknown: 422,
  coordinateSystemMismatch: 422,
  datumShiftUnknown: 422,
} as const;
