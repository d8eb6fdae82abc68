const LINE_FEED = 0x0a;
const QUOTE = 0x22;
const DIGIT_ZERO = 0x30;
const DIGIT_NINE = 0x39;

/**
 * Counts the rows that hold a digit, as every price does. That is a lower bound of the rows that are
 * not empty, and it needs neither the file's encoding nor its delimiter.
 */
export function countCsvRowsWithDigit(bytes: Uint8Array): number {
  let rowCount = 0;
  let hasDigit = false;
  let isQuoted = false;
  // This runs on the main thread, and `for...of` takes several times as long.
  for (let index = 0; index < bytes.length; index += 1) {
    const byte = bytes[index] ?? 0;
    if (byte === QUOTE) isQuoted = !isQuoted;
    if (byte >= DIGIT_ZERO && byte <= DIGIT_NINE) hasDigit = true;
    if (byte === LINE_FEED && hasDigit && !isQuoted) {
      rowCount += 1;
      hasDigit = false;
    }
  }
  return rowCount;
}
