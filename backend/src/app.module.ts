import { type DynamicModule, Module, type ModuleMetadata } from "@nestjs/common";
import { APP_FILTER, APP_GUARD, APP_PIPE, DiscoveryModule } from "@nestjs/core";
import { ThrottlerModule } from "@nestjs/throttler";
import { LoggerModule } from "nestjs-pino";
import { type AccountServices, listAccountServiceProviders } from "./account/account-services";
import { AccountModule } from "./account/account.module";
import { AuthGuard } from "./auth/auth.guard";
import { AuthModule } from "./auth/auth.module";
import { BankModule } from "./bank/bank.module";
import { CleanupModule } from "./cleanup/cleanup.module";
import { ApiErrorFilter } from "./common/api-error.filter";
import type { Clock } from "./common/clock";
import { ConnectionDrainService } from "./common/connection-drain.service";
import { CoreModule } from "./common/core.module";
import { createLoggerOptions } from "./common/logging/logger-options";
import { createThrottlerOptions, RateLimitGuard } from "./common/rate-limit.guard";
import { ServerSettings } from "./common/server.settings";
import { type Environment, parseSettings } from "./common/settings";
import { createValidationPipe } from "./common/validation";
import { DatabaseModule } from "./database/database.module";
import { ExplanationModule } from "./explanation/explanation.module";
import { FeedbackModule } from "./feedback/feedback.module";
import { HealthModule } from "./health/health.module";
import { listMediaServiceProviders, type MediaServices } from "./media/media-services";
import { MediaModule } from "./media/media.module";
import { MembershipModule } from "./membership/membership.module";
import { MetricsModule } from "./metrics/metrics.module";
import { PageSearchModule } from "./page-search/page-search.module";
import { RecognitionModule } from "./recognition/recognition.module";
import { SearchModule } from "./search/search.module";
import { SyncModule } from "./sync/sync.module";
import { TranslationModule } from "./translation/translation.module";

export const FEATURE_MODULES = [
  AccountModule,
  AuthModule,
  BankModule,
  CleanupModule,
  ExplanationModule,
  FeedbackModule,
  HealthModule,
  MediaModule,
  MembershipModule,
  MetricsModule,
  PageSearchModule,
  RecognitionModule,
  SearchModule,
  SyncModule,
  TranslationModule,
];

/** What an entry point supplies. A feature whose service is absent is not offered. */
export interface ServerServices extends AccountServices, MediaServices {
  clock?: Clock;
  extraModules?: ModuleMetadata["imports"];
}

@Module({})
export class AppModule {
  static register(services: ServerServices, environment: Environment): DynamicModule {
    const settings = parseSettings(ServerSettings, environment);
    const serviceProviders = [
      ...listAccountServiceProviders(services),
      ...listMediaServiceProviders(services),
    ];
    return {
      module: AppModule,
      imports: [
        CoreModule.register(environment, services.clock, serviceProviders),
        // `startServer` installs the request logger, ahead of the body parser.
        LoggerModule.forRoot({ pinoHttp: createLoggerOptions(settings), useExisting: true }),
        ThrottlerModule.forRoot(createThrottlerOptions(settings)),
        DatabaseModule,
        DiscoveryModule,
        ...FEATURE_MODULES,
        ...(services.extraModules ?? []),
      ],
      providers: [
        ConnectionDrainService,
        { provide: APP_FILTER, useClass: ApiErrorFilter },
        { provide: APP_PIPE, useFactory: createValidationPipe },
        // Guards run in this order: the rate limit reads the caller that AuthGuard sets.
        { provide: APP_GUARD, useExisting: AuthGuard },
        { provide: APP_GUARD, useClass: RateLimitGuard },
      ],
    };
  }
}
