import { DEVICE_ID_HEADER, TIME_ZONE_HEADER } from "@dogear/contract";
import axios, { type AxiosInstance, isAxiosError } from "axios";
import { getDeviceTimeZone } from "../device/time-zone";
import { ApiError, type ApiErrorCode, convertAxiosError, isTokenRejection } from "./api-error";

const REQUEST_TIMEOUT_MS = 30_000;
const BEARER_PREFIX = "Bearer ";

export type ApiClient = AxiosInstance;

export interface ApiClientOptions {
  apiUrl: string;
  deviceId: string;
  getLanguage: () => string;
}

export interface AccountCredentials {
  /** Returns null while the account is signed out. */
  getToken: () => string | null;
  onTokenRejected?: (token: string, code: ApiErrorCode) => void;
}

/** Creates a client that rejects with ApiError. Without `credentials` it calls as the guest. */
export function createApiClient(
  { apiUrl, deviceId, getLanguage }: ApiClientOptions,
  credentials?: AccountCredentials,
): ApiClient {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: { [DEVICE_ID_HEADER]: deviceId },
    // The token must never be sent to another host.
    allowAbsoluteUrls: false,
    transitional: { clarifyTimeoutError: true },
  });

  client.interceptors.request.use((config) => {
    config.headers.set(TIME_ZONE_HEADER, getDeviceTimeZone());
    config.headers.set("Accept-Language", getLanguage());
    if (!credentials) return config;

    const token = credentials.getToken();
    if (!token) throw new ApiError("UNAUTHENTICATED", "The client's account is signed out.");
    config.headers.setAuthorization(BEARER_PREFIX + token);
    return config;
  });

  client.interceptors.response.use(undefined, (error: unknown) => {
    if (!isAxiosError(error)) throw error;
    const apiError = convertAxiosError(error);
    if (isTokenRejection(apiError)) {
      const authorization = String(error.config?.headers.getAuthorization());
      credentials?.onTokenRejected?.(authorization.slice(BEARER_PREFIX.length), apiError.code);
    }
    throw apiError;
  });

  return client;
}
