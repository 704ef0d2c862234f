import { Access } from "@dogear/backend/common/caller";
import { Body, Controller, HttpCode, Module, Post } from "@nestjs/common";
import { IsInt, Max, Min } from "class-validator";
import type { StandIn } from "../stand-in";
import { AdjustableClock } from "./adjustable-clock";

const MAX_ADVANCE_MS = 10 * 366 * 86_400_000;

class AdvanceClockDto {
  @IsInt()
  @Min(0)
  @Max(MAX_ADVANCE_MS)
  advanceMs!: number;
}

@Controller("dev/clock")
class DevClockController {
  constructor(private readonly clock: AdjustableClock) {}

  @Post()
  @HttpCode(200)
  @Access("public")
  advanceClock(@Body() { advanceMs }: AdvanceClockDto): { now: string } {
    this.clock.advanceTime(advanceMs);
    return { now: this.clock.now().toISOString() };
  }
}

@Module({ controllers: [DevClockController] })
class DevClockModule {}

export function createClockStandIn(clock: AdjustableClock): StandIn {
  const providers = [{ provide: AdjustableClock, useValue: clock }];
  return { services: { clock, extraModules: [{ module: DevClockModule, providers }] } };
}
