export const MAX_SHEET_SIZE_MB = 20;
export const MAX_SHEET_BYTES = MAX_SHEET_SIZE_MB * 1024 * 1024;
/** The XML of an XLSX file takes 30 to 60 bytes a cell. */
export const MAX_UNPACKED_SHEET_SIZE_MB = 100;
/** Rows below the header that are not empty. */
export const MAX_SHEET_ROW_COUNT = 200_000;
export const MAX_SHEET_COLUMN_COUNT = 200;
export const MAX_SHEET_PRODUCT_COUNT = 2000;
/** A longer cell is truncated. */
export const MAX_CELL_LENGTH = 200;
