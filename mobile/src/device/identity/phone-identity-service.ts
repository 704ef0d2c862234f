import { IDENTITY_PROVIDERS, type IdentityCredential } from "@dogear/contract";
import * as AppleAuthentication from "expo-apple-authentication";
import { AuthRequest, exchangeCodeAsync, Prompt } from "expo-auth-session";
import { Platform } from "react-native";
import type { IdentityService } from "./identity-service";

const GOOGLE_CLIENT_ID: string =
  Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  }) ?? "";
/** Google requires the application id as the scheme. app.json registers it. */
const GOOGLE_REDIRECT_URI = "app.dogear.mobile:/oauthredirect";
const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: "https://accounts.google.com/o/oauth2/v2/auth",
  tokenEndpoint: "https://oauth2.googleapis.com/token",
};

async function requestAppleCredential(nonce: string): Promise<IdentityCredential | null> {
  try {
    const { identityToken, authorizationCode } = await AppleAuthentication.signInAsync({ nonce });
    if (!identityToken || !authorizationCode)
      throw new Error("Apple's credential lacks identityToken or authorizationCode.");
    return { identityToken, authorizationCode };
  } catch (error) {
    if (error instanceof Error && "code" in error && error.code === "ERR_REQUEST_CANCELED")
      return null;
    throw error;
  }
}

/** Uses the authorization code flow with PKCE, which needs no client secret. */
async function requestGoogleCredential(nonce: string): Promise<IdentityCredential | null> {
  const client = { clientId: GOOGLE_CLIENT_ID, redirectUri: GOOGLE_REDIRECT_URI };
  const request = new AuthRequest({
    ...client,
    scopes: ["openid"],
    prompt: Prompt.SelectAccount,
    extraParams: { nonce },
  });
  const result = await request.promptAsync(GOOGLE_ENDPOINTS);
  if (result.type === "error" && result.params.error !== "access_denied") throw result.error;
  if (result.type !== "success") return null;

  const extraParams = { code_verifier: request.codeVerifier ?? "" };
  const { idToken } = await exchangeCodeAsync(
    { ...client, code: result.params.code, extraParams },
    GOOGLE_ENDPOINTS,
  );
  if (!idToken) throw new Error("Google's token response has no id_token.");
  return { identityToken: idToken };
}

export const phoneIdentityService: IdentityService = {
  async listProviders() {
    const isSupported = {
      apple: await AppleAuthentication.isAvailableAsync(),
      google: GOOGLE_CLIENT_ID !== "",
    };
    return IDENTITY_PROVIDERS.filter((provider) => isSupported[provider]);
  },
  requestCredential: (provider, nonceHash) =>
    provider === "apple" ? requestAppleCredential(nonceHash) : requestGoogleCredential(nonceHash),
};
