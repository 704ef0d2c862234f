import { DEVICE_ID_HEADER, TIME_ZONE_HEADER } from "@dogear/contract";
import { type CanActivate, type ExecutionContext, Injectable } from "@nestjs/common";
import { Reflector } from "@nestjs/core";
import { isTimeZone, isUUID } from "class-validator";
import { ApiError } from "../common/api-error";
import { Access, type CallerRequest } from "../common/caller";

/** Sets `request.caller`, or refuses a request that lacks the credentials its route requires. */
@Injectable()
export class AuthGuard implements CanActivate {
  constructor(private readonly reflector: Reflector) {}

  canActivate(context: ExecutionContext): boolean {
    const access = this.reflector.getAllAndOverride(Access, [
      context.getHandler(),
      context.getClass(),
    ]);
    if (access === "public") return true;
    if (access !== "guest") throw new ApiError("UNAUTHENTICATED", "A bearer token is required.");

    const request = context.switchToHttp().getRequest<CallerRequest>();
    const timeZone = request.get(TIME_ZONE_HEADER) ?? "UTC";
    if (!isTimeZone(timeZone))
      throw new ApiError("INVALID_REQUEST", "X-Time-Zone must be an IANA time zone.");
    const deviceId = request.get(DEVICE_ID_HEADER);
    if (!deviceId || !isUUID(deviceId))
      throw new ApiError("DEVICE_ID_REQUIRED", "X-Device-Id must be a UUID.");
    request.caller = { key: `device:${deviceId.toLowerCase()}`, userId: null, timeZone };
    return true;
  }
}
