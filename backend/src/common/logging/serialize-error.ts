import { isNativeError } from "node:util/types";
import { isDriverOutageError } from "../../database/database-outage";
import { LoggableError } from "./loggable-error";

const MAX_CAUSE_DEPTH = 5;
const STACK_FRAME_PATTERN = /^ {4}at .+:\d+:\d+\)?$/gm;
/** The properties of Node's, PostgreSQL's, Drizzle's and SMTP errors that hold no user data. */
const LOGGED_PROPERTIES = [
  "code",
  "syscall",
  "port",
  "table",
  "column",
  "constraint",
  "routine",
  "query",
  "responseCode",
];

function listStackFrames({ stack = "", message }: Error): string[] {
  const frames = stack.replace(message, "").match(STACK_FRAME_PATTERN) ?? [];
  return frames.map((frame) => frame.trim());
}

/**
 * Describes `error` by its type, code and stack. A message that is not known to be safe is omitted,
 * because it can quote query parameters, a phone number or a question.
 */
export function serializeError(error: unknown, depth = 0): Record<string, unknown> {
  if (!isNativeError(error)) return { type: typeof error };
  const properties = Object.entries(error).filter(([name]) => LOGGED_PROPERTIES.includes(name));
  const isMessageSafe = error instanceof LoggableError || isDriverOutageError(error);
  const hasCause = error.cause !== undefined && depth < MAX_CAUSE_DEPTH;
  return {
    type: error.constructor.name,
    message: isMessageSafe ? error.message : undefined,
    ...Object.fromEntries(properties),
    stack: listStackFrames(error),
    cause: hasCause ? serializeError(error.cause, depth + 1) : undefined,
  };
}
