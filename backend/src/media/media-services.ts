import type { Provider } from "@nestjs/common";

/** The storage services that an entry point can supply. */
export type MediaServices = object;

export function listMediaServiceProviders(_services: MediaServices): Provider[] {
  return [];
}
