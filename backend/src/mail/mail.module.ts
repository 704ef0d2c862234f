import { Module } from "@nestjs/common";
import { provideSettings } from "../common/settings";
import { MailService } from "./mail.service";
import { MailSettings } from "./mail.settings";

@Module({ providers: [provideSettings(MailSettings), MailService], exports: [MailService] })
export class MailModule {}
