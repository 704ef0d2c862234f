import { Module } from "@nestjs/common";
import { MediaModule } from "../media/media.module";
import { PullService } from "./pull.service";
import { PushService } from "./push.service";
import { SyncController } from "./sync.controller";

@Module({
  imports: [MediaModule],
  controllers: [SyncController],
  providers: [PullService, PushService],
})
export class SyncModule {}
