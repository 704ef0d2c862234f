import { isNativeError } from "node:util/types";
import { DatabaseError } from "pg";

/**
 * The SQLSTATE classes of connection failures (08), exhausted resources (53) and shutdowns (57),
 * and the codes of a read-only replica (25006) and an idle transaction's timeout (25P03).
 */
const OUTAGE_SQLSTATE_PATTERN = /^(08|53|57|25006|25P03)/;
const SOCKET_SYSCALLS = ["connect", "getaddrinfo"];
const SOCKET_ERROR_CODES = ["ECONNREFUSED", "ECONNRESET", "EHOSTUNREACH", "EPIPE", "ETIMEDOUT"];
/** The errors that `pg` creates itself have no code. */
const DRIVER_MESSAGES = [
  "Client has encountered a connection error and is not queryable",
  "Connection terminated due to connection timeout",
  "Connection terminated unexpectedly",
  "Query read timeout",
  "timeout exceeded when trying to connect",
];

export function isDriverOutageError(error: Error): boolean {
  return DRIVER_MESSAGES.includes(error.message);
}

function isSocketError({ code = "", syscall = "" }: NodeJS.ErrnoException): boolean {
  return SOCKET_ERROR_CODES.includes(code) || SOCKET_SYSCALLS.includes(syscall);
}

/** Tests whether a query failed because of the database's availability, not its own content. */
export function isDatabaseOutage(error: unknown): boolean {
  if (!isNativeError(error)) return false;
  if (error instanceof DatabaseError) return OUTAGE_SQLSTATE_PATTERN.test(error.code ?? "");
  return isDriverOutageError(error) || isSocketError(error) || isDatabaseOutage(error.cause);
}
