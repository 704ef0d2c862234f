import type { IdentityService } from "../../device/identity/identity-service";
import type { BillingService } from "./billing-service";

export interface AccountServices {
  identity: IdentityService;
  /** Without it, no plan is offered. */
  billing?: BillingService;
}
