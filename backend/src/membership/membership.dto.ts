import {
  type CreateOrderRequest,
  MAX_RECEIPT_COUNT,
  PAID_PLANS,
  type PaidPlan,
  PAYMENT_SOURCES,
  type PaymentSource,
  type ReceiptsRequest,
} from "@dogear/contract";
import { ArrayMaxSize, IsArray, IsHexadecimal, IsIn, MaxLength } from "class-validator";

const MAX_JWS_LENGTH = 65_536;

export class CreateOrderDto implements CreateOrderRequest {
  @IsIn(PAID_PLANS)
  plan!: PaidPlan;

  @IsIn(PAYMENT_SOURCES)
  source!: PaymentSource;
}

export class OrderParamsDto {
  @IsHexadecimal()
  orderId!: string;
}

export class ReceiptsDto implements ReceiptsRequest {
  @MaxLength(MAX_JWS_LENGTH, { each: true })
  @ArrayMaxSize(MAX_RECEIPT_COUNT)
  @IsArray()
  signedTransactions: string[] = [];
}

export class AppStoreNotificationDto {
  @MaxLength(MAX_JWS_LENGTH)
  signedPayload!: string;
}
