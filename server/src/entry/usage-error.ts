/** A command's arguments are invalid. The process prints the message and exits with code 2. */
export class UsageError extends Error {
  override readonly name = 'UsageError';
}
