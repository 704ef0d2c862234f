import {
  IDENTITY_PROVIDERS,
  type IdentityProvider,
  type OAuthSignInRequest,
  type PhoneCodeRequest,
  type PhoneSignInRequest,
} from "@dogear/contract";
import { IsIn, IsOptional, IsString, Length, MaxLength } from "class-validator";

export class PhoneCodeDto implements PhoneCodeRequest {
  @MaxLength(64)
  @IsString()
  phone!: string;
}

export class PhoneSignInDto extends PhoneCodeDto implements PhoneSignInRequest {
  @Length(1, 32)
  @IsString()
  code!: string;
}

export class OAuthSignInDto implements OAuthSignInRequest {
  @IsIn(IDENTITY_PROVIDERS)
  provider!: IdentityProvider;

  @MaxLength(8_192)
  @IsString()
  identityToken!: string;

  @Length(16, 256)
  @IsString()
  nonce!: string;

  @IsOptional()
  @Length(1, 1_024)
  @IsString()
  authorizationCode?: string;
}
