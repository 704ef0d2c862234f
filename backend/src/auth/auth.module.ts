import { Module } from "@nestjs/common";
import { JwtModule } from "@nestjs/jwt";
import { createSecretKey } from "node:crypto";
import { provideSettings } from "../common/settings";
import { JobsModule } from "../jobs/jobs.module";
import { MembershipModule } from "../membership/membership.module";
import { AppleApiService } from "./apple/apple-api.service";
import { AppleTokenService } from "./apple/apple-token.service";
import { TokenCipher } from "./apple/token-cipher";
import { AuthController } from "./auth.controller";
import { AuthGuard } from "./auth.guard";
import { AuthSettings } from "./auth.settings";
import { IdentityTokenService } from "./oauth/identity-token.service";
import { PhoneCodeService } from "./phone/phone-code.service";
import { SmsLimitService } from "./phone/sms-limit.service";
import { SessionService } from "./session.service";
import { SignInService } from "./sign-in.service";

@Module({
  imports: [
    JobsModule,
    MembershipModule,
    JwtModule.registerAsync({
      extraProviders: [provideSettings(AuthSettings)],
      inject: [AuthSettings],
      useFactory: (settings: AuthSettings) => ({
        secret: createSecretKey(settings.AUTH_SECRET, "utf8"),
        verifyOptions: { algorithms: ["HS256"] },
      }),
    }),
  ],
  controllers: [AuthController],
  providers: [
    provideSettings(AuthSettings),
    AppleApiService,
    AppleTokenService,
    AuthGuard,
    IdentityTokenService,
    PhoneCodeService,
    SessionService,
    SignInService,
    SmsLimitService,
    TokenCipher,
  ],
  exports: [AppleTokenService, AuthGuard, SessionService],
})
export class AuthModule {}
