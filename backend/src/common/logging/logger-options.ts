import { type LoggerOptions, stdTimeFunctions } from "pino";
import type { ServerSettings } from "../server.settings";
import { serializeError } from "./serialize-error";

export function createLoggerOptions(settings: ServerSettings): LoggerOptions {
  return {
    level: settings.LOG_LEVEL,
    timestamp: stdTimeFunctions.isoTime,
    formatters: { level: (level) => ({ level }) },
    serializers: { err: serializeError },
    hooks: {
      // An entry with an error and no message would get the error's message from pino.
      logMethod(args, log) {
        if (args.length === 1 && typeof args[0] === "object")
          return log.call(this, args[0], "An operation failed.");
        return log.apply(this, args);
      },
    },
  };
}
