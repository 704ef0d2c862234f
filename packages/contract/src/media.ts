export interface StorageUsage {
  usedBytes: number;
  quotaBytes: number;
}

/** Response of `POST /media`. */
export interface MediaUploadResponse {
  key: string;
  bytes: number;
}
