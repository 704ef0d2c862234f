import { type ExecutionContext, Injectable } from "@nestjs/common";
import {
  minutes,
  ThrottlerGuard,
  type ThrottlerLimitDetail,
  type ThrottlerModuleOptions,
} from "@nestjs/throttler";
import { ApiError } from "./api-error";
import type { CallerRequest } from "./caller";
import type { ServerSettings } from "./server.settings";

function getCallerKey(context: ExecutionContext): string | undefined {
  return context.switchToHttp().getRequest<CallerRequest>().caller?.key;
}

/** Limits each route by caller, then by address, since a whole school can share one address. */
export function createThrottlerOptions(settings: ServerSettings): ThrottlerModuleOptions {
  return {
    setHeaders: false,
    throttlers: [
      {
        name: "caller",
        ttl: minutes(1),
        limit: settings.RATE_LIMIT_PER_CALLER,
        skipIf: (context) => getCallerKey(context) === undefined,
        getTracker: (_request, context) => getCallerKey(context) ?? "",
      },
      { name: "address", ttl: minutes(1), limit: settings.RATE_LIMIT_PER_ADDRESS },
    ],
  };
}

@Injectable()
export class RateLimitGuard extends ThrottlerGuard {
  protected override throwThrottlingException(
    _context: ExecutionContext,
    detail: ThrottlerLimitDetail,
  ): Promise<void> {
    throw new ApiError(
      "RATE_LIMITED",
      `The limit of ${detail.limit} requests a minute is exceeded.`,
      {
        retryAfterSeconds: detail.timeToBlockExpire,
      },
    );
  }
}
