import { INTERFACE_LANGUAGES } from "@dogear/contract";
import { createParamDecorator } from "@nestjs/common";
import type { Request } from "express";

/** The interface language that the Accept-Language header prefers, or else English. */
export const PreferredLanguage = createParamDecorator(
  (_data, context) =>
    context
      .switchToHttp()
      .getRequest<Request>()
      .acceptsLanguages(...INTERFACE_LANGUAGES) || "en",
);
