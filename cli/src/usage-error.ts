/** The command line itself is wrong. It ends the command with status 2. */
export class UsageError extends Error {}
