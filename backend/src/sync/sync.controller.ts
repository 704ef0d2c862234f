import type { SyncPullResponse, SyncPushResponse } from "@dogear/contract";
import { Controller, Get, Header, HttpCode, Post, Query, Req } from "@nestjs/common";
import type { Request } from "express";
import { ApiError } from "../common/api-error";
import { CurrentUserId } from "../common/caller";
import { PullService } from "./pull.service";
import { PushService } from "./push.service";
import { parseCursor } from "./sync-cursor";
import { PullQueryDto } from "./sync.dto";

const MAX_CHANGE_COUNT = 10_000;

@Controller("sync")
export class SyncController {
  constructor(
    private readonly pullService: PullService,
    private readonly pushService: PushService,
  ) {}

  @Get()
  @Header("Cache-Control", "no-store")
  pullChanges(
    @CurrentUserId() userId: string,
    @Query() { since }: PullQueryDto,
  ): Promise<SyncPullResponse> {
    return this.pullService.pullChanges(userId, since ? parseCursor(since) : undefined);
  }

  /** The body has no DTO, because an invalid change must not fail the request. */
  @Post()
  @HttpCode(200)
  pushChanges(@CurrentUserId() userId: string, @Req() request: Request): Promise<SyncPushResponse> {
    const changes: unknown = request.body?.changes;
    if (!Array.isArray(changes) || changes.length > MAX_CHANGE_COUNT) {
      const message = `changes must be an array of at most ${MAX_CHANGE_COUNT} items.`;
      throw new ApiError("INVALID_REQUEST", message);
    }
    return this.pushService.pushChanges(userId, changes);
  }
}
