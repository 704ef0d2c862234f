import {
  type ExplainResponse,
  findExplainError,
  type Grade,
  type InterfaceLanguage,
  MAX_SEARCH_TEXT_LENGTH,
} from "@dogear/contract";
import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { users } from "../account/users.schema";
import { ApiError } from "../common/api-error";
import type { Caller } from "../common/caller";
import { LoggableError } from "../common/logging/loggable-error";
import { DatabaseService } from "../database/database.service";
import { type ModelCall, ModelServerService } from "../model-server/model-server.service";
import { convertMarkdown } from "./convert-markdown";
import { createExplanationPrompt } from "./explanation-prompt";
import { isRefusal } from "./refusal";

const ERROR_MESSAGES = {
  TEXT_TOO_LONG: `text exceeds ${MAX_SEARCH_TEXT_LENGTH} characters.`,
  NO_QUESTION_FOUND: "text has no letter or digit.",
};

@Injectable()
export class ExplanationService {
  constructor(
    private readonly database: DatabaseService,
    private readonly modelServer: ModelServerService,
  ) {}

  async explainQuestion(
    text: string,
    language: InterfaceLanguage,
    call: ModelCall,
  ): Promise<ExplainResponse> {
    const errorCode = findExplainError({ text });
    if (errorCode) throw new ApiError(errorCode, ERROR_MESSAGES[errorCode]);

    const prompt = createExplanationPrompt(text, await this.findGrade(call.caller), language);
    return this.modelServer.runTask(call, "EXPLANATION_UNAVAILABLE", async (generateText) => {
      const explanation = convertMarkdown(await generateText(prompt));
      if (!explanation || isRefusal(explanation))
        throw new LoggableError("The reply is empty or a refusal.");
      return { explanation };
    });
  }

  private async findGrade({ userId }: Caller): Promise<Grade | null> {
    if (!userId) return null;
    const rows = await this.database.db.select().from(users).where(eq(users.id, userId));
    return rows.at(0)?.grade ?? null;
  }
}
