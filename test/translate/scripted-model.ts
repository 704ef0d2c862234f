import type { Environment } from "@dogear/backend/common/settings";
import {
  type ChatHandler,
  type ChatReply,
  type ChatRequest,
  startChatServer,
} from "@dogear/dev-server/model-server/chat-server";
import { createStandInReply } from "@dogear/dev-server/model-server/model-server-stand-in";
import { setUpTestServer } from "../support/test-server";
import { waitUntil } from "../support/wait-until";

class ScriptedModel {
  requests: ChatRequest[] = [];
  createReply: ChatHandler = createStandInReply;

  setReply(reply: ChatReply) {
    this.createReply = () => reply;
  }

  /** Leaves requests unanswered until the returned function is called. */
  deferReply() {
    let sendReply: (reply: ChatReply) => void;
    const pendingReply = new Promise<ChatReply>((resolve) => (sendReply = resolve));
    this.createReply = () => pendingReply;
    return sendReply;
  }

  async waitForRequest() {
    await waitUntil(() => this.requests.length > 0);
    return this.requests[0];
  }
}

/** Runs the API with a model server that replies as the stand-in does, unless a test scripts it. */
export function setUpScriptedModel(settings: Environment = {}) {
  const model = new ScriptedModel();
  const environment = { LOG_LEVEL: "silent", ...settings };
  let chatServer: Awaited<ReturnType<typeof startChatServer>>;
  beforeAll(async () => {
    chatServer = await startChatServer((request) => {
      model.requests.push(request);
      return model.createReply(request);
    });
    Object.assign(environment, chatServer.environment);
  });
  beforeEach(() => void Object.assign(model, new ScriptedModel()));
  afterAll(() => chatServer.stop());
  return { model, environment, server: setUpTestServer(environment) };
}
