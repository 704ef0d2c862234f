import type { Grade } from "./grades";
import type { StorageUsage } from "./media";
import type { Membership } from "./membership";

export interface User {
  id: string;
  displayName: string;
  /** Null until the user completes the profile. */
  grade: Grade | null;
  role: "student" | "teacher";
  createdAt: string;
  trialGrantedAt: string | null;
}

export interface SignInResponse {
  token: string;
  user: User;
  trialGranted: boolean;
}

/** Response of `GET /account`. */
export interface AccountResponse {
  user: User;
  membership: Membership;
  storage: StorageUsage;
}
