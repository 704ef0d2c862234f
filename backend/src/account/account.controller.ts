import type { AccountResponse, User } from "@dogear/contract";
import { Body, Controller, Delete, Get, HttpCode, Patch } from "@nestjs/common";
import { CurrentUserId } from "../common/caller";
import { AccountDeletionService } from "./account-deletion.service";
import { UpdateProfileDto } from "./account.dto";
import { AccountService } from "./account.service";

@Controller("account")
export class AccountController {
  constructor(
    private readonly accountService: AccountService,
    private readonly deletionService: AccountDeletionService,
  ) {}

  @Get()
  getAccount(@CurrentUserId() userId: string): Promise<AccountResponse> {
    return this.accountService.getAccount(userId);
  }

  @Patch()
  updateProfile(@CurrentUserId() userId: string, @Body() body: UpdateProfileDto): Promise<User> {
    return this.accountService.updateProfile(userId, body);
  }

  @Delete()
  @HttpCode(204)
  deleteAccount(@CurrentUserId() userId: string): Promise<void> {
    return this.deletionService.deleteAccount(userId);
  }
}
