import type {
  OAuthSignInRequest,
  PhoneCodeResponse,
  PhoneSignInRequest,
  SignInMethod,
  SignInMethodsResponse,
  SignInResponse,
} from "@dogear/contract";
import type { ApiClient } from "./client";

export async function fetchSignInMethods(api: ApiClient): Promise<SignInMethod[]> {
  return (await api.get<SignInMethodsResponse>("/auth/methods")).data.methods;
}

export async function requestPhoneCode(api: ApiClient, phone: string): Promise<PhoneCodeResponse> {
  return (await api.post<PhoneCodeResponse>("/auth/phone/request", { phone })).data;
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
