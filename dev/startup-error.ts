/** A configuration error. Its message gives the fix, and is printed without a stack trace. */
export class StartupError extends Error {}
