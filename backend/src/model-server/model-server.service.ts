import { Injectable } from "@nestjs/common";
import pLimit, { type Limit } from "p-limit";
import { ApiError } from "../common/api-error";
import type { Caller } from "../common/caller";
import { AiLimitService } from "./ai-limit.service";
import { type Prompt, requestChatCompletion } from "./chat-completion";
import { ModelServerSettings } from "./model-server.settings";

export type GenerateText = (prompt: Prompt) => Promise<string>;

export interface ModelCall {
  caller: Caller;
  /** Ends the call, whether it is queued or at the model server. */
  signal: AbortSignal;
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.throwIfAborted();
    signal.addEventListener("abort", () => reject(signal.reason));
  });
}

@Injectable()
export class ModelServerService {
  private readonly limitConcurrency: Limit;

  constructor(
    private readonly settings: ModelServerSettings,
    private readonly aiLimit: AiLimitService,
  ) {
    this.limitConcurrency = pLimit(settings.MODEL_CONCURRENCY);
  }

  /** Runs `task` as one call toward the AI limits. Any failure of it is thrown as `errorCode`. */
  async runTask<Result>(
    { caller, signal }: ModelCall,
    errorCode: "EXPLANATION_UNAVAILABLE" | "TRANSLATION_UNAVAILABLE",
    task: (generateText: GenerateText) => Promise<Result>,
  ): Promise<Result> {
    if (!this.settings.MODEL_SERVER_URL)
      throw new ApiError(errorCode, "MODEL_SERVER_URL is not set.");
    await this.aiLimit.countCall(caller);

    // A request that was aborted in the queue is never sent, because `fetch` checks `signal` first.
    const generateText: GenerateText = (prompt) =>
      this.limitConcurrency(() => requestChatCompletion(this.settings, prompt, signal));
    try {
      return await Promise.race([task(generateText), rejectOnAbort(signal)]);
    } catch (cause) {
      throw new ApiError(errorCode, "The model server gave no usable reply.", {}, { cause });
    }
  }
}
