import { createParamDecorator, type ExecutionContext } from "@nestjs/common";
import { Reflector } from "@nestjs/core";
import type { Request } from "express";

export const GUEST_KEY_PREFIX = "device:";

export interface Caller {
  /** `user:<id>` or `device:<id>`: the identity that limits are counted by. */
  key: string;
  /** Null for a guest. */
  userId: string | null;
  /** A valid IANA time zone; UTC when the request names none. */
  timeZone: string;
}

export interface CallerRequest extends Request {
  caller?: Caller;
}

/**
 * Opens a route. Without this decorator a route requires a signed-in user.
 * `guest` also accepts a device id, and `public` requires no credentials.
 */
export const Access = Reflector.createDecorator<"guest" | "public">();

function getCaller(context: ExecutionContext): Caller {
  const { caller } = context.switchToHttp().getRequest<CallerRequest>();
  if (!caller) throw new Error("request.caller is undefined on a public route.");
  return caller;
}

export const CurrentCaller = createParamDecorator((_data, context) => getCaller(context));

export const CurrentUserId = createParamDecorator((_data, context) => {
  const { userId } = getCaller(context);
  if (!userId) throw new Error("caller.userId is null on a guest route.");
  return userId;
});
