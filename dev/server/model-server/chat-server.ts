import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import { json } from "node:stream/consumers";
import { listenOnLoopback } from "../listen-on-loopback";

export interface ChatRequest {
  /** The system message. */
  instructions: string;
  /** The user message, without its `<input>` tags. */
  input: string;
  /** Resolves when the reply has been sent or the client has disconnected. */
  closed: Promise<unknown>;
}

export interface ChatReply {
  content: string | null;
  /** The default is `stop`. */
  finishReason?: string;
  refusal?: string;
  totalTokenCount?: number;
}

/** A handler that throws causes a 500 response. */
export type ChatHandler = (request: ChatRequest) => ChatReply | Promise<ChatReply>;

function sendJson(response: ServerResponse, statusCode: number, body: object): void {
  response.writeHead(statusCode, { "content-type": "application/json" }).end(JSON.stringify(body));
}

async function handleRequest(
  request: IncomingMessage,
  response: ServerResponse,
  createReply: ChatHandler,
): Promise<void> {
  if (request.url !== "/v1/chat/completions")
    return sendJson(response, 404, { error: { message: `${request.url} is not a route.` } });

  const closed = once(response, "close");
  const { messages } = (await json(request)) as { messages: { content: string }[] };
  const input = messages[1].content.replace(/^<input>\n|\n<\/input>$/g, "");
  const reply = await createReply({ instructions: messages[0].content, input, closed });
  const { finishReason = "stop", totalTokenCount = 0, ...message } = reply;
  sendJson(response, 200, {
    object: "chat.completion",
    usage: { total_tokens: totalTokenCount },
    choices: [
      { index: 0, finish_reason: finishReason, message: { role: "assistant", ...message } },
    ],
  });
}

/** Serves `/v1/chat/completions` on a free loopback port. `environment` connects the API to it. */
export async function startChatServer(createReply: ChatHandler) {
  const server = createServer((request, response) => {
    handleRequest(request, response, createReply).catch((error: Error) =>
      sendJson(response, 500, { error: { message: error.message } }),
    );
  });
  const host = await listenOnLoopback(server);
  return {
    environment: { MODEL_SERVER_URL: `http://${host}/v1`, MODEL_NAME: "stand-in" },
    stop: async () => {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
