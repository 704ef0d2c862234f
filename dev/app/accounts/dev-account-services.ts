import type { AccountServices } from "@dogear/mobile/src/services/accounts/account-services";
import { testBillingService } from "./test-billing-service";
import { testIdentityService } from "./test-identity-service";

export const devAccountServices: AccountServices = {
  identity: testIdentityService,
  billing: testBillingService,
};
