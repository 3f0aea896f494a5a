/** A fault in the developer's environment. Its message is complete without a stack trace. */
export class SetupError extends Error {}
