import { Module } from "@nestjs/common";
import { AuthModule } from "../auth/auth.module";
import { JobsModule } from "../jobs/jobs.module";
import { MediaModule } from "../media/media.module";
import { MembershipModule } from "../membership/membership.module";
import { AccountDeletionService } from "./account-deletion.service";
import { AccountController } from "./account.controller";
import { AccountService } from "./account.service";

@Module({
  imports: [AuthModule, JobsModule, MediaModule, MembershipModule],
  controllers: [AccountController],
  providers: [AccountDeletionService, AccountService],
})
export class AccountModule {}
