import type { SignInResponse } from "@dogear/contract";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { fetchSignInMethods } from "../../api/auth";
import { AppText } from "../../components/AppText";
import { Banner } from "../../components/Banner";
import { InlineError } from "../../components/ErrorState";
import { Skeleton } from "../../components/Skeleton";
import { Column } from "../../components/Stack";
import { useScope } from "../../offline/react/useSession";
import { useAppServices } from "../../services/app-services";
import { LegalLinks } from "../account/LegalLinks";
import { PhoneForm, type PhoneFormProps } from "./PhoneForm";
import { ProviderButtons } from "./ProviderButtons";
import { StepHeader } from "./StepHeader";

const SKELETON_HEIGHTS = [76, 52, 52];

interface MethodStepProps extends PhoneFormProps {
  onVerified: (response: SignInResponse) => Promise<void>;
}

/** A method is offered when both the server and this device support it. */
function useOfferedMethods() {
  const { api } = useScope();
  const { identity } = useAppServices();
  return useQuery({
    queryKey: ["signInMethods"],
    queryFn: async () => {
      const [methods, providers] = await Promise.all([
        fetchSignInMethods(api),
        identity.listProviders(),
      ]);
      return {
        hasPhone: methods.includes("phone"),
        providers: providers.filter((provider) => methods.includes(provider)),
      };
    },
  });
}

function OfferedMethods({ initialPhone, onSendCode, onVerified }: MethodStepProps) {
  const { t } = useTranslation("signIn");
  const { data: offered, error, refetch } = useOfferedMethods();
  if (!offered)
    return error ? (
      <InlineError error={error} onRetry={refetch} />
    ) : (
      <Skeleton heights={SKELETON_HEIGHTS} />
    );
  return (
    <Column>
      {offered.hasPhone ? (
        <PhoneForm initialPhone={initialPhone} onSendCode={onSendCode} />
      ) : (
        <Banner tone="info" title={t("phone.unavailable")} message={t("phone.unavailableDetail")} />
      )}
      {offered.hasPhone && offered.providers.length > 0 && (
        <AppText variant="caption" color="muted" align="center">
          {t("provider.divider")}
        </AppText>
      )}
      <ProviderButtons providers={offered.providers} onVerified={onVerified} />
    </Column>
  );
}

export function MethodStep(props: MethodStepProps) {
  const { t } = useTranslation("signIn");
  return (
    <>
      <StepHeader title={t("title")} subtitle={t("subtitle")} />
      <OfferedMethods {...props} />
      <Column gap="none">
        <AppText variant="caption" color="muted" align="center">
          {t("consent")}
        </AppText>
        <LegalLinks />
      </Column>
    </>
  );
}
