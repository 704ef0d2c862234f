import { SIGN_IN_CODE_LENGTH, type SignInResponse } from "@dogear/contract";
import { useMutation } from "@tanstack/react-query";
import { getStringAsync } from "expo-clipboard";
import { formatIncompletePhoneNumber } from "libphonenumber-js/mobile";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ApiError, getErrorCode, isTransientErrorCode } from "../../api/api-error";
import { verifyPhoneCode } from "../../api/auth";
import { AppText } from "../../components/AppText";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { InlineError } from "../../components/ErrorState";
import { Column, Row } from "../../components/Stack";
import { showErrorToast, showToast } from "../../components/Toast";
import { useScope } from "../../offline/react/useSession";
import { CodeInput } from "./CodeInput";
import { extractCode } from "./extract-code";
import { ResendCode, type ResendCodeProps } from "./ResendCode";
import { StepHeader } from "./StepHeader";

const NO_BREAK_SPACE = "\u00a0";

interface CodeStepProps extends ResendCodeProps {
  onVerified: (response: SignInResponse) => Promise<void>;
}

function isRetryable(error: unknown): boolean {
  return isTransientErrorCode(getErrorCode(error));
}

/** Submits the code as soon as it is complete, and clears it when the server refuses it. */
function useCodeEntry({ sentCode: { phone }, onVerified }: CodeStepProps) {
  const { api } = useScope();
  const [code, setCode] = useState("");
  const verification = useMutation({
    mutationFn: async (completeCode: string) =>
      onVerified(await verifyPhoneCode(api, { phone, code: completeCode })),
    onError: (error) => {
      if (!isRetryable(error)) setCode("");
    },
  });
  const enterCode = (nextCode: string) => {
    if (verification.isPending) return;
    setCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) verification.mutate(nextCode);
  };
  return { code, enterCode, verification };
}

function VerificationError({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation(["signIn", "errors"]);
  const count = error instanceof ApiError ? error.details.remainingAttempts : undefined;
  if (count === undefined)
    return <InlineError error={error} onRetry={isRetryable(error) ? onRetry : undefined} />;
  const message = count > 0 ? t("code.remainingAttempts", { count }) : t("code.noAttempts");
  return <Banner tone="error" title={t("errors:CODE_INCORRECT.title")} message={message} />;
}

export function CodeStep(props: CodeStepProps) {
  const { t } = useTranslation("signIn");
  const { code, enterCode, verification } = useCodeEntry(props);
  const phone = formatIncompletePhoneNumber(props.sentCode.phone).replaceAll(" ", NO_BREAK_SPACE);

  const pasteCode = async () => {
    const pastedCode = extractCode(await getStringAsync());
    if (pastedCode.length === SIGN_IN_CODE_LENGTH) enterCode(pastedCode);
    else showToast({ message: t("code.nothingToPaste") });
  };

  return (
    <>
      <StepHeader
        icon={MessageSquareText}
        title={t("code.title")}
        subtitle={t("code.subtitle", { phone })}
      />
      <Column gap="xs">
        <Row justify="space-between">
          <AppText aria-live="polite" variant="captionStrong" color="secondary">
            {t(verification.isPending ? "code.checking" : "code.label")}
          </AppText>
          <Button
            variant="text"
            shape="pill"
            icon={ClipboardPaste}
            label={t("code.paste")}
            onPress={() => pasteCode().catch(showErrorToast)}
          />
        </Row>
        <CodeInput
          label={t("code.label")}
          value={code}
          isInvalid={verification.isError && code === ""}
          onChange={enterCode}
        />
      </Column>
      {verification.isError && (
        <VerificationError error={verification.error} onRetry={() => enterCode(code)} />
      )}
      <ResendCode sentCode={props.sentCode} onSendCode={props.onSendCode} />
    </>
  );
}
