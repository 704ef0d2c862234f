import type { SignInResponse } from "@dogear/contract";
import { useState } from "react";
import { requestPhoneCode } from "../../api/auth";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import { useOfflineClient } from "../../offline/react/useSession";

export interface SentCode {
  phone: string;
  /** Epoch milliseconds from which another code can be requested. */
  resendAt: number;
}

type SignInStep =
  | { name: "method"; phone?: string }
  | { name: "profile" | "trial" }
  | ({ name: "code" } & SentCode)
  | { name: "history"; searchCount: number };

function listFollowUpSteps(
  { user, trialGranted }: SignInResponse,
  searchCount: number,
): SignInStep[] {
  const steps: SignInStep[] = [];
  if (user.grade === null) steps.push({ name: "profile" });
  if (searchCount > 0) steps.push({ name: "history", searchCount });
  if (trialGranted) steps.push({ name: "trial" });
  return steps;
}

export function useSignInFlow() {
  const navigation = useRootNavigation();
  const client = useOfflineClient();
  const [[step, ...laterSteps], setSteps] = useState<SignInStep[]>([{ name: "method" }]);

  const showSteps = (steps: SignInStep[]) => {
    if (steps.length > 0) setSteps(steps);
    else if (navigation.isFocused()) navigation.goBack();
  };

  return {
    step,
    showNextStep: () => showSteps(laterSteps),
    editPhone: (phone: string) => showSteps([{ name: "method", phone }]),
    async sendCode(phone: string) {
      const { resendAfterSeconds } = await requestPhoneCode(client.getScope().api, phone);
      showSteps([{ name: "code", phone, resendAt: Date.now() + resendAfterSeconds * 1_000 }]);
    },
    async startSession(response: SignInResponse) {
      const searchCount = await client.countGuestSearches();
      await client.startSession(response);
      showSteps(listFollowUpSteps(response, searchCount));
    },
  };
}
