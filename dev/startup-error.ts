/** A mistake in the setup. Its message says how to mend it, and is printed without a stack. */
export class StartupError extends Error {}
