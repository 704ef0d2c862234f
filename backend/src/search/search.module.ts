import { Module } from "@nestjs/common";
import { BankModule } from "../bank/bank.module";
import { MembershipModule } from "../membership/membership.module";
import { RecognitionModule } from "../recognition/recognition.module";
import { AllowanceService } from "./allowance/allowance.service";
import { MatchesService } from "./matches.service";
import { SearchController } from "./search.controller";
import { SearchService } from "./search.service";

@Module({
  imports: [BankModule, MembershipModule, RecognitionModule],
  controllers: [SearchController],
  providers: [AllowanceService, MatchesService, SearchService],
  exports: [AllowanceService, MatchesService],
})
export class SearchModule {}
