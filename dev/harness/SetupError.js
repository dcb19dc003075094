/** A problem with the developer's machine or settings. Its message is one line with the remedy. */
export class SetupError extends Error {}
