import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { SendCodeError } from "./SendCodeError";
import { useCountdown } from "./useCountdown";
import type { SentCode } from "./useSignInFlow";

export interface ResendCodeProps {
  sentCode: SentCode;
  onSendCode: (phone: string) => Promise<void>;
}

export function ResendCode({ sentCode, onSendCode }: ResendCodeProps) {
  const { t } = useTranslation("signIn");
  const seconds = useCountdown(sentCode.resendAt);
  const resend = useMutation({ mutationFn: () => onSendCode(sentCode.phone) });
  if (seconds > 0) {
    return (
      <AppText color="secondary" align="center">
        {t("code.countdown", { seconds })}
      </AppText>
    );
  }
  return (
    <>
      {resend.isError && <SendCodeError error={resend.error} />}
      <Button
        variant="outlined"
        label={t("code.resend")}
        isLoading={resend.isPending}
        onPress={resend.mutate}
      />
    </>
  );
}
