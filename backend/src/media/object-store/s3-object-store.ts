import { Client, type ClientOptions } from "minio";
import http from "node:http";
import https from "node:https";
import type { Readable } from "node:stream";
import type { S3Settings } from "../media.settings";
import { hasSystemErrorCode, type ObjectStore } from "./object-store";

/** The client buffers one part of each upload, 64 MB by default. This is the smallest S3 allows. */
const PART_BYTES = 5 * 1_048_576;
const IDLE_TIMEOUT_MS = 20_000;

/** The client has no timeout, so a request to a server that stops responding would never end. */
function createTransport(protocol: typeof http | typeof https): ClientOptions["transport"] {
  function sendRequest(
    options: http.RequestOptions,
    onResponse: (response: http.IncomingMessage) => void,
  ): http.ClientRequest {
    const request = protocol.request({ ...options, timeout: IDLE_TIMEOUT_MS }, onResponse);
    request.once("timeout", () => request.destroy());
    // A download pauses for as long as the phone that receives it does.
    request.once("response", () => request.setTimeout(0));
    return request;
  }
  return { request: sendRequest as typeof http.request };
}

export class S3ObjectStore implements ObjectStore {
  private readonly client: Client;
  private readonly bucket: string;

  constructor(settings: S3Settings) {
    const { hostname, port, protocol } = new URL(settings.S3_ENDPOINT);
    this.bucket = settings.S3_BUCKET;
    this.client = new Client({
      endPoint: hostname,
      port: Number(port),
      useSSL: protocol === "https:",
      region: settings.S3_REGION,
      accessKey: settings.S3_ACCESS_KEY,
      secretKey: settings.S3_SECRET_KEY,
      transport: createTransport(protocol === "https:" ? https : http),
      partSize: PART_BYTES,
    });
  }

  async putObject(name: string, content: Readable, byteCount: number): Promise<void> {
    await this.client.putObject(this.bucket, name, content, byteCount);
  }

  async getObject(name: string): Promise<Readable | null> {
    try {
      return await this.client.getObject(this.bucket, name);
    } catch (error) {
      if (hasSystemErrorCode(error, "NoSuchKey")) return null;
      throw error;
    }
  }

  deleteObject(name: string): Promise<void> {
    return this.client.removeObject(this.bucket, name);
  }

  async deleteDirectory(directory: string): Promise<void> {
    const objects: AsyncIterable<{ name: string }> = this.client.listObjectsV2(
      this.bucket,
      `${directory}/`,
      true,
    );
    for await (const { name } of objects) await this.deleteObject(name);
  }
}
