import { MAX_FEEDBACK_LENGTH } from "@dogear/contract";
import { isFeedbackTooLong } from "@dogear/contract/feedback";
import { Injectable, type OnModuleInit } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { hash } from "node:crypto";
import { ApiError } from "../common/api-error";
import type { Caller } from "../common/caller";
import { Clock } from "../common/clock";
import { DatabaseService } from "../database/database.service";
import { reencodeImage } from "../images/decode-image";
import { JobsService } from "../jobs/jobs.service";
import { MailService } from "../mail/mail.service";
import { StoredObjectsService } from "../media/stored-objects.service";
import { feedback } from "./feedback.schema";

const MAIL_FEEDBACK_QUEUE = "mail-feedback";

interface FeedbackSubmission {
  text: string;
  screenshot?: Buffer;
  idempotencyKey?: string;
}

@Injectable()
export class FeedbackService implements OnModuleInit {
  constructor(
    private readonly database: DatabaseService,
    private readonly jobsService: JobsService,
    private readonly mailService: MailService,
    private readonly storedObjectsService: StoredObjectsService,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobsService.registerHandler<{ id: string }>(MAIL_FEEDBACK_QUEUE, ({ id }) =>
      this.mailFeedback(id),
    );
  }

  async submitFeedback(
    { userId, key: callerKey }: Caller,
    submission: FeedbackSubmission,
  ): Promise<void> {
    const { text, screenshot, idempotencyKey } = submission;
    if (isFeedbackTooLong(text))
      throw new ApiError(
        "TEXT_TOO_LONG",
        `text must have at most ${MAX_FEEDBACK_LENGTH} characters.`,
      );
    const screenshotKey =
      screenshot &&
      (await this.storedObjectsService.storeBuffer(userId, await reencodeImage(screenshot)));
    const requestHash = idempotencyKey ? hash("sha256", `${callerKey}:${idempotencyKey}`) : null;
    await this.insertFeedback({
      userId,
      text,
      screenshotKey,
      requestHash,
      createdAt: this.clock.now(),
    });
  }

  private insertFeedback(row: typeof feedback.$inferInsert): Promise<void> {
    return this.database.db.transaction(async (transaction) => {
      const [inserted] = await transaction
        .insert(feedback)
        .values(row)
        .onConflictDoNothing()
        .returning({ id: feedback.id });
      if (inserted && this.mailService.isAvailable())
        await this.jobsService.enqueueJob(MAIL_FEEDBACK_QUEUE, inserted, { transaction });
      if (!inserted && row.screenshotKey)
        await this.storedObjectsService.enqueueDeletion([row.screenshotKey], transaction);
    });
  }

  private async mailFeedback(id: string): Promise<void> {
    const [row] = await this.database.db.select().from(feedback).where(eq(feedback.id, id));
    if (!row) return;
    const screenshot =
      row.screenshotKey && (await this.storedObjectsService.readBuffer(row.screenshotKey));
    await this.mailService.sendToTeam({
      subject: `Dogear feedback ${id}`,
      text: row.text,
      attachments: screenshot ? [{ filename: "screenshot.jpg", content: screenshot }] : [],
    });
  }
}
