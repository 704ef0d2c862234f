import {
  READY_MESSAGE_ID,
  type RecognizerRequest,
  type RequestMessage,
  type ResponseMessage,
  type TransferredFileName,
} from "../../../device/recognizer/protocol";
import type { HostViewHandle, HostViewProps } from "../../../device/recognizer/recognizer-host";

/** 768 KiB of data. A multiple of four, so that each chunk decodes on its own. */
const CHUNK_BASE64_LENGTH = 1_048_576;
export const RESPONSE_TIMEOUT_MS = 90_000;

type ResponseListener = (response: Omit<ResponseMessage, "id">) => void;

/** The requests to one mounted recognizer page. */
export class HostSession {
  readonly viewProps: HostViewProps;
  private readonly viewRef: { current: HostViewHandle | null } = { current: null };
  private readonly listenersById = new Map<number, ResponseListener>();
  private lastRequestId = READY_MESSAGE_ID;
  private hasCrashed = false;

  constructor(html: string) {
    this.viewProps = {
      html,
      ref: this.viewRef,
      onMessage: (message) => {
        const response: ResponseMessage = JSON.parse(message);
        this.listenersById.get(response.id)?.(response);
      },
      onCrash: () => {
        this.hasCrashed = true;
        for (const listener of this.listenersById.values())
          listener({ error: "The page crashed." });
      },
    };
  }

  waitUntilReady(): Promise<unknown> {
    return this.waitForResponse(READY_MESSAGE_ID);
  }

  async sendRequest(request: RecognizerRequest): Promise<ResponseMessage["result"]> {
    const view = this.viewRef.current;
    if (!view || this.hasCrashed) throw new Error(`The page is gone before ${request.type}.`);
    const message: RequestMessage = { id: ++this.lastRequestId, request };
    view.postMessage(JSON.stringify(message));
    return this.waitForResponse(message.id);
  }

  /** Waits for each chunk's acknowledgment, so that the bridge never holds a whole model. */
  async sendFile(fileName: TransferredFileName, fileBase64: string): Promise<void> {
    for (let offset = 0; offset < fileBase64.length; offset += CHUNK_BASE64_LENGTH) {
      const base64 = fileBase64.slice(offset, offset + CHUNK_BASE64_LENGTH);
      await this.sendRequest({ type: "appendChunk", fileName, base64 });
    }
  }

  private waitForResponse(id: number): Promise<ResponseMessage["result"]> {
    return new Promise((resolve, reject) => {
      const handleResponse: ResponseListener = ({ result, error }) => {
        clearTimeout(timeout);
        this.listenersById.delete(id);
        if (error === undefined) resolve(result);
        else reject(new Error(error));
      };
      const error = `Message ${id} had no response within ${RESPONSE_TIMEOUT_MS} ms.`;
      const timeout = setTimeout(() => handleResponse({ error }), RESPONSE_TIMEOUT_MS);
      this.listenersById.set(id, handleResponse);
    });
  }
}
