import type { ServerServices } from "./app.module";
import { AuthSettings } from "./auth/auth.settings";
import { ServerSettings } from "./common/server.settings";
import type { Environment, SettingsClass } from "./common/settings";
import { DatabaseSettings } from "./database/database.settings";
import { MailSettings } from "./mail/mail.settings";
import { DiskSettings, S3Settings } from "./media/media.settings";
import { BillingSettings } from "./membership/billing.settings";
import { ModelServerSettings } from "./model-server/model-server.settings";
import { RecognitionSettings } from "./recognition/recognition.settings";

/** Lists every class of settings that the server will read. */
export function listSettingsClasses(
  services: ServerServices,
  environment: Environment,
): SettingsClass[] {
  const storageSettings = environment.S3_ENDPOINT ? S3Settings : DiskSettings;
  return [
    DatabaseSettings,
    AuthSettings,
    ...(services.objectStore ? [] : [storageSettings]),
    BillingSettings,
    MailSettings,
    ModelServerSettings,
    RecognitionSettings,
    ServerSettings,
  ];
}
