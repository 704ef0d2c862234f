import type { AccountResponse, UpdateProfileRequest, User } from "@dogear/contract";
import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { ApiError } from "../common/api-error";
import { DatabaseService } from "../database/database.service";
import { StorageUsageService } from "../media/storage-usage.service";
import { MembershipService } from "../membership/membership.service";
import { OrderService } from "../membership/order.service";
import { convertToUser } from "./convert-to-user";
import { users } from "./users.schema";

@Injectable()
export class AccountService {
  constructor(
    private readonly database: DatabaseService,
    private readonly membershipService: MembershipService,
    private readonly orderService: OrderService,
    private readonly storageUsageService: StorageUsageService,
  ) {}

  async getAccount(userId: string): Promise<AccountResponse> {
    // Read before the membership, so that a settled order never comes with an unpaid membership.
    const pendingOrder = await this.orderService.findPendingOrder(userId);
    const [user, membership, storage] = await Promise.all([
      this.getUser(userId),
      this.membershipService.getMembership(userId),
      this.storageUsageService.getUsage(userId),
    ]);
    const paymentSources = this.orderService.listPaymentSources();
    return { user, membership, storage, pendingOrder, paymentSources };
  }

  async updateProfile(userId: string, { displayName, grade }: UpdateProfileRequest): Promise<User> {
    if (displayName || grade)
      await this.database.db.update(users).set({ displayName, grade }).where(eq(users.id, userId));
    return this.getUser(userId);
  }

  private async getUser(userId: string): Promise<User> {
    const [row] = await this.database.db.select().from(users).where(eq(users.id, userId));
    if (!row) throw new ApiError("UNAUTHENTICATED", "The account is deleted.");
    return convertToUser(row);
  }
}
