import { z } from "zod";
import { LoggableError } from "../common/logging/loggable-error";
import type { ModelServerSettings } from "./model-server.settings";

/** Low, since both tasks have one right answer, but above 0 so that a retry can differ. */
const TEMPERATURE = 0.2;
const MAX_REPLY_TOKEN_COUNT = 2_048;

/** The first character of a tag or of a chat template's token: `</input>`, `<|im_end|>`, `[INST]`. */
const CONTROL_TOKEN_START = /<(?=[|｜]|\/?[a-z_]+\|?>)|\[(?=\/?[A-Z_]{4,}\])/g;
/** The opening tag is absent when the chat template supplies it. */
const CLOSED_REASONING = /^[^]*(?:<\/(?:think|thinking|reasoning)>|\[\/THINK\])/;
const UNCLOSED_REASONING = /(?:<(?:think|thinking|reasoning)>|\[THINK\])[^]*$/;

const completionSchema = z.object({
  choices: z
    .array(
      z.object({
        finish_reason: z.string().nullish(),
        message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
      }),
    )
    .min(1),
  usage: z.object({ total_tokens: z.number() }).nullish(),
});

export interface Prompt {
  /** Must contain nothing that a user wrote. */
  instructions: string;
  /** The user's text. The model receives it between `<input>` tags. */
  input: string;
}

function listMessages({ instructions, input }: Prompt) {
  // Model servers parse control tokens inside messages, so one in `input` could open a new turn.
  const escapedInput = input.replace(CONTROL_TOKEN_START, "$& ");
  return [
    { role: "system", content: instructions },
    { role: "user", content: `<input>\n${escapedInput}\n</input>` },
  ];
}

function readReply(body: unknown, contextTokenCount: number): string {
  const { choices, usage } = completionSchema.parse(body);
  // Ollama reports no error for a full context: it discards the start, which has the instructions.
  if (usage && usage.total_tokens >= contextTokenCount)
    throw new LoggableError(
      `usage.total_tokens is ${usage.total_tokens}, which fills MODEL_CONTEXT_TOKENS.`,
    );
  const [{ finish_reason: finishReason, message }] = choices;
  if (finishReason !== "stop")
    throw new LoggableError(`finish_reason is "${finishReason}", not "stop".`);
  if (message.refusal) throw new LoggableError("message.refusal is set.");
  const reply = (message.content ?? "")
    .replace(CLOSED_REASONING, "")
    .replace(UNCLOSED_REASONING, "")
    .replace(/<\/?(?:input|output)>/g, "")
    .trim();
  if (!reply) throw new LoggableError("message.content is empty apart from reasoning.");
  return reply;
}

/** Calls `/v1/chat/completions`. Throws unless the reply is complete and not empty. */
export async function requestChatCompletion(
  {
    MODEL_SERVER_URL = "",
    MODEL_NAME,
    MODEL_SERVER_KEY,
    MODEL_CONTEXT_TOKENS,
  }: ModelServerSettings,
  prompt: Prompt,
  signal: AbortSignal,
): Promise<string> {
  const response = await fetch(MODEL_SERVER_URL.replace(/\/?$/, "/chat/completions"), {
    method: "POST",
    headers: {
      "content-type": "application/json",
      ...(MODEL_SERVER_KEY && { authorization: `Bearer ${MODEL_SERVER_KEY}` }),
    },
    body: JSON.stringify({
      model: MODEL_NAME,
      messages: listMessages(prompt),
      temperature: TEMPERATURE,
      max_tokens: MAX_REPLY_TOKEN_COUNT,
      // Ollama's reasoning models otherwise spend the timeout on text that is discarded.
      reasoning_effort: "none",
      stream: false,
    }),
    signal,
  });
  if (response.ok) return readReply(await response.json(), MODEL_CONTEXT_TOKENS);
  // The body is not logged, because it can quote the prompt.
  await response.body?.cancel();
  throw new LoggableError(`The model server responded with status ${response.status}.`);
}
