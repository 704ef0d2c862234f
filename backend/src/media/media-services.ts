import type { Provider } from "@nestjs/common";
import { ConfigService } from "@nestjs/config";
import { type Environment, parseSettings } from "../common/settings";
import { DiskSettings, S3Settings } from "./media.settings";
import { DiskObjectStore } from "./object-store/disk-object-store";
import { ObjectStore } from "./object-store/object-store";
import { S3ObjectStore } from "./object-store/s3-object-store";

/** The storage services that an entry point can supply. */
export interface MediaServices {
  /** The default is the S3 server of S3_ENDPOINT, or else the directory MEDIA_DIR. */
  objectStore?: ObjectStore;
}

function createObjectStore(environment: Environment): ObjectStore {
  return environment.S3_ENDPOINT
    ? new S3ObjectStore(parseSettings(S3Settings, environment))
    : new DiskObjectStore(parseSettings(DiskSettings, environment).MEDIA_DIR);
}

export function listMediaServiceProviders({ objectStore }: MediaServices): Provider[] {
  return [
    {
      provide: ObjectStore,
      inject: [ConfigService],
      useFactory: (config: ConfigService) =>
        objectStore ?? createObjectStore(config.getOrThrow<Environment>("environment")),
    },
  ];
}
