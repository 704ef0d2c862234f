import { DEVICE_ID_HEADER, TIME_ZONE_HEADER } from "@dogear/contract";
import { type CanActivate, type ExecutionContext, Injectable } from "@nestjs/common";
import { Reflector } from "@nestjs/core";
import { isTimeZone, isUUID } from "class-validator";
import type { Request } from "express";
import { ApiError } from "../common/api-error";
import { Access, type CallerRequest, GUEST_KEY_PREFIX } from "../common/caller";
import { SessionService } from "./session.service";

// `isTimeZone` constructs an Intl.DateTimeFormat, which is too slow for every request.
const CANONICAL_TIME_ZONES = new Set(["UTC", ...Intl.supportedValuesOf("timeZone")]);

function readTimeZone(request: Request): string {
  const timeZone = request.get(TIME_ZONE_HEADER) ?? "UTC";
  if (!CANONICAL_TIME_ZONES.has(timeZone) && !isTimeZone(timeZone))
    throw new ApiError("INVALID_REQUEST", "X-Time-Zone must be an IANA time zone.");
  return timeZone;
}

function readDeviceId(request: Request): string {
  const deviceId = request.get(DEVICE_ID_HEADER);
  if (!deviceId || !isUUID(deviceId))
    throw new ApiError("DEVICE_ID_REQUIRED", "X-Device-Id must be a UUID.");
  return deviceId.toLowerCase();
}

/** Sets `request.caller`, or refuses a request that lacks the credentials its route requires. */
@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessionService: SessionService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const access = this.reflector.getAllAndOverride(Access, [
      context.getHandler(),
      context.getClass(),
    ]);
    if (access === "public") return true;

    const request = context.switchToHttp().getRequest<CallerRequest>();
    const authorization = request.get("authorization");
    // A revoked token is refused on guest routes too, so that the app learns of the revocation.
    const userId = authorization ? await this.sessionService.getUserId(authorization) : null;
    if (!userId && access !== "guest")
      throw new ApiError("UNAUTHENTICATED", "A bearer token is required.");
    const key = userId ? `user:${userId}` : GUEST_KEY_PREFIX + readDeviceId(request);
    request.caller = { key, userId, timeZone: readTimeZone(request) };
    return true;
  }
}
