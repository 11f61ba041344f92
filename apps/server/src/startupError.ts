/** A reason not to start that the operator can fix. Its message is one line that says what to change. */
export class StartupError extends Error {}
