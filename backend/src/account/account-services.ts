import type { Provider } from "@nestjs/common";

/** The sign-in and billing services that an entry point can supply. */
export type AccountServices = object;

export function listAccountServiceProviders(_services: AccountServices): Provider[] {
  return [];
}
