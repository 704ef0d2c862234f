/** An error whose message holds no user data. The log omits the message of any other error. */
export class LoggableError extends Error {}
