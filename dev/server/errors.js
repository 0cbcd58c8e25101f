/** A start-up problem that the developer can fix. Its message is printed without a stack trace. */
export class StartupError extends Error {}
