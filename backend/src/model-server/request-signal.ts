import { createParamDecorator } from "@nestjs/common";
import type { Response } from "express";
import { finished } from "node:stream";
import { LoggableError } from "../common/logging/loggable-error";

/** An AbortSignal that aborts after `timeoutMs`, or when the client disconnects. */
export const RequestSignal = createParamDecorator((timeoutMs: number, context) => {
  const controller = new AbortController();
  // Not `AbortSignal.any`: Node 20 can garbage-collect a timeout signal that has no listener.
  AbortSignal.timeout(timeoutMs).addEventListener("abort", () =>
    controller.abort(new LoggableError(`The request exceeded its timeout of ${timeoutMs} ms.`)),
  );
  finished(context.switchToHttp().getResponse<Response>(), () =>
    controller.abort(new LoggableError("The client disconnected.")),
  );
  return controller.signal;
});
