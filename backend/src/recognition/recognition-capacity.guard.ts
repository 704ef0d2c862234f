import { type CanActivate, type ExecutionContext, Injectable } from "@nestjs/common";
import type { Request } from "express";
import { finished } from "node:stream/promises";
import { createBusyError } from "../common/api-error";
import { RecognitionService } from "./recognition.service";

/** Refuses a photo while the queue is full, before any work is spent on parsing or buffering it. */
@Injectable()
export class RecognitionCapacityGuard implements CanActivate {
  constructor(private readonly recognition: RecognitionService) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<Request>();
    if (!request.is("multipart") || !this.recognition.isQueueFull()) return true;
    // A client that is still sending can miss an early response, so the body is discarded first.
    await finished(request.resume());
    throw createBusyError("The recognition queue is full.");
  }
}
