export const DEVICE_ID_HEADER = "x-device-id";
export const TIME_ZONE_HEADER = "x-time-zone";
export const IDEMPOTENCY_KEY_HEADER = "idempotency-key";
