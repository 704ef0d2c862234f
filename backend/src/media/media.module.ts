import { Module } from "@nestjs/common";
import { JobsModule } from "../jobs/jobs.module";
import { MembershipModule } from "../membership/membership.module";
import { MediaCleanupService } from "./media-cleanup.service";
import { MediaReferencesService } from "./media-references.service";
import { MediaController } from "./media.controller";
import { MediaService } from "./media.service";
import { StorageUsageService } from "./storage-usage.service";
import { StoredObjectsService } from "./stored-objects.service";

const SERVICES = [
  MediaCleanupService,
  MediaReferencesService,
  MediaService,
  StorageUsageService,
  StoredObjectsService,
];

@Module({
  imports: [JobsModule, MembershipModule],
  controllers: [MediaController],
  providers: SERVICES,
  exports: SERVICES,
})
export class MediaModule {}
