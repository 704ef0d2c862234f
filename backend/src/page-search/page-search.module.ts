import { Module } from "@nestjs/common";
import { RecognitionModule } from "../recognition/recognition.module";
import { SearchModule } from "../search/search.module";
import { PageSearchController } from "./page-search.controller";
import { PageSearchService } from "./page-search.service";

@Module({
  imports: [RecognitionModule, SearchModule],
  controllers: [PageSearchController],
  providers: [PageSearchService],
})
export class PageSearchModule {}
