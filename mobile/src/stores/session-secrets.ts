import type { User } from "@dogear/contract";
import type { SecretStore, StorageServices } from "../device/storage/storage-services";

const DEVICE_ID_SECRET = "dogear.device-id";
const SESSION_SECRET = "dogear.session";
const SIGNED_OUT_TOKENS_SECRET = "dogear.signed-out-tokens";

export interface StoredSession {
  token: string;
  user: User;
}

/** Returns the device id, which the first launch creates. */
export async function loadDeviceId({ secrets, crypto }: StorageServices): Promise<string> {
  const storedId = await secrets.getSecret(DEVICE_ID_SECRET);
  if (storedId) return storedId;
  const deviceId = crypto.createUuid();
  await secrets.setSecret(DEVICE_ID_SECRET, deviceId);
  return deviceId;
}

export async function readStoredSession(secrets: SecretStore): Promise<StoredSession | null> {
  return JSON.parse((await secrets.getSecret(SESSION_SECRET)) ?? "null");
}

export function writeStoredSession(secrets: SecretStore, session: StoredSession | null) {
  return secrets.setSecret(SESSION_SECRET, JSON.stringify(session));
}

/** Returns the tokens that are signed out on this phone and not yet revoked on the server. */
export async function readSignedOutTokens(secrets: SecretStore): Promise<string[]> {
  return JSON.parse((await secrets.getSecret(SIGNED_OUT_TOKENS_SECRET)) ?? "[]");
}

export function writeSignedOutTokens(secrets: SecretStore, tokens: string[]): Promise<void> {
  return secrets.setSecret(SIGNED_OUT_TOKENS_SECRET, JSON.stringify(tokens));
}

/** Ends the session that a deleted installation left in the keychain. The device id is kept. */
export async function signOutPreviousInstallation({ secrets, installation }: StorageServices) {
  if (!installation || installation.hasMarker()) return;
  const session = await readStoredSession(secrets);
  if (session) {
    await writeSignedOutTokens(secrets, [...(await readSignedOutTokens(secrets)), session.token]);
    await writeStoredSession(secrets, null);
  }
  installation.createMarker();
}
