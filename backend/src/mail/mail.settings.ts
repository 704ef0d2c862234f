import { IsEmail, IsOptional, Matches, ValidateIf } from "class-validator";

function RequiredWithSmtp(): PropertyDecorator {
  return ValidateIf((settings: MailSettings) => settings.SMTP_URL !== undefined);
}

export class MailSettings {
  /** Without it, no mail is sent. */
  @IsOptional()
  @Matches(/^smtps?:\/\//, { message: "SMTP_URL must be an smtp:// or smtps:// URL" })
  SMTP_URL?: string;

  @RequiredWithSmtp()
  @IsEmail({ allow_display_name: true, require_tld: false })
  MAIL_FROM!: string;

  /** The team's mailbox, which receives feedback. */
  @RequiredWithSmtp()
  @IsEmail({ allow_display_name: true, require_tld: false })
  MAIL_TO!: string;
}
