import {
  DEVICE_ID_HEADER,
  type PhoneCodeResponse,
  type SignInMethodsResponse,
  type SignInResponse,
} from "@dogear/contract";
import { Body, Controller, Get, Headers, HttpCode, Ip, Post } from "@nestjs/common";
import { Access } from "../common/caller";
import { OAuthSignInDto, PhoneCodeDto, PhoneSignInDto } from "./auth.dto";
import { IdentityTokenService } from "./oauth/identity-token.service";
import { PhoneCodeService } from "./phone/phone-code.service";
import { SessionService } from "./session.service";
import { SignInService } from "./sign-in.service";

@Controller("auth")
export class AuthController {
  constructor(
    private readonly phoneCodeService: PhoneCodeService,
    private readonly identityTokenService: IdentityTokenService,
    private readonly signInService: SignInService,
    private readonly sessionService: SessionService,
  ) {}

  @Get("methods")
  @Access("public")
  listMethods(): SignInMethodsResponse {
    const providers = this.identityTokenService.listProviders();
    return { methods: this.phoneCodeService.isAvailable() ? ["phone", ...providers] : providers };
  }

  @Post("phone/request")
  @HttpCode(200)
  @Access("public")
  requestCode(
    @Body() { phone }: PhoneCodeDto,
    @Ip() address: string,
    @Headers(DEVICE_ID_HEADER) deviceId?: string,
  ): Promise<PhoneCodeResponse> {
    return this.phoneCodeService.sendCode(phone, { address, deviceId });
  }

  @Post("phone/verify")
  @HttpCode(200)
  @Access("public")
  async signInWithCode(@Body() { phone, code }: PhoneSignInDto): Promise<SignInResponse> {
    const phoneNumber = await this.phoneCodeService.verifyCode(phone, code);
    return this.signInService.signInUser("phone", phoneNumber);
  }

  @Post("oauth")
  @HttpCode(200)
  @Access("public")
  async signInWithIdentityToken(@Body() body: OAuthSignInDto): Promise<SignInResponse> {
    const { provider, authorizationCode } = body;
    const { subject, clientId } = await this.identityTokenService.verifyToken(body);
    const appleGrant =
      provider === "apple" && authorizationCode ? { clientId, authorizationCode } : undefined;
    return this.signInService.signInUser(provider, subject, appleGrant);
  }

  @Post("signout")
  @HttpCode(204)
  signOut(@Headers("authorization") authorization: string): Promise<void> {
    return this.sessionService.revokeSession(authorization);
  }
}
