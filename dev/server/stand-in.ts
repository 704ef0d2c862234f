import type { ServerServices } from "@dogear/backend/app.module";
import type { Environment } from "@dogear/backend/common/settings";

/** A running stand-in, with the services and default settings that connect the server to it. */
export interface StandIn {
  services?: ServerServices;
  environment?: Environment;
  stop?: () => Promise<void>;
}
