import { Module } from "@nestjs/common";
import { MediaModule } from "../media/media.module";
import { CleanupService } from "./cleanup.service";

@Module({ imports: [MediaModule], providers: [CleanupService] })
export class CleanupModule {}
