import {
  CODE_RESEND_INTERVAL_SECONDS,
  type OAuthSignInRequest,
  type PhoneCodeResponse,
  type PhoneSignInRequest,
  type SignInMethod,
  type SignInMethodsResponse,
  type SignInResponse,
} from "@dogear/contract";
import { ApiError } from "./api-error";
import type { ApiClient } from "./client";

export async function fetchSignInMethods(api: ApiClient): Promise<SignInMethod[]> {
  return (await api.get<SignInMethodsResponse>("/auth/methods")).data.methods;
}

export async function requestPhoneCode(api: ApiClient, phone: string): Promise<PhoneCodeResponse> {
  try {
    return (await api.post<PhoneCodeResponse>("/auth/phone/request", { phone })).data;
  } catch (error) {
    if (!(error instanceof ApiError) || error.code !== "RATE_LIMITED") throw error;
    const { retryAfterSeconds = Infinity } = error.details;
    if (retryAfterSeconds > CODE_RESEND_INTERVAL_SECONDS) throw error;
    // A code was sent within the resend interval, and the user can still enter it.
    return { resendAfterSeconds: retryAfterSeconds };
  }
}

export async function verifyPhoneCode(
  api: ApiClient,
  request: PhoneSignInRequest,
): Promise<SignInResponse> {
  return (await api.post<SignInResponse>("/auth/phone/verify", request)).data;
}

export async function verifyIdentityToken(
  api: ApiClient,
  request: OAuthSignInRequest,
): Promise<SignInResponse> {
  return (await api.post<SignInResponse>("/auth/oauth", request)).data;
}
