import { Injectable } from "@nestjs/common";
import { createTransport, type SendMailOptions, type Transporter } from "nodemailer";
import { MailSettings } from "./mail.settings";

@Injectable()
export class MailService {
  private readonly transporter: Transporter | null;

  constructor({ SMTP_URL, MAIL_FROM, MAIL_TO }: MailSettings) {
    this.transporter = SMTP_URL
      ? createTransport(SMTP_URL, { from: MAIL_FROM, to: MAIL_TO })
      : null;
  }

  isAvailable(): boolean {
    return this.transporter !== null;
  }

  async sendToTeam(
    message: Pick<SendMailOptions, "subject" | "text" | "attachments">,
  ): Promise<void> {
    if (!this.transporter) throw new Error("SMTP_URL is not set.");
    await this.transporter.sendMail(message);
  }
}
