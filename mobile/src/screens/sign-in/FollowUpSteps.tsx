import { TRIAL_DAYS } from "@dogear/contract";
import { useMutation } from "@tanstack/react-query";
import Clock from "lucide-react-native/icons/clock";
import Gift from "lucide-react-native/icons/gift";
import UserRound from "lucide-react-native/icons/user-round";
import moment from "moment";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { InlineError } from "../../components/ErrorState";
import { Column } from "../../components/Stack";
import { formatDate } from "../../i18n/format";
import { useOfflineClient, useSession } from "../../offline/react/useSession";
import { ProfileFields } from "../account/ProfileFields";
import { useProfileForm } from "../account/useProfileForm";
import { BenefitList } from "../membership/BenefitList";
import { StepHeader } from "./StepHeader";

interface StepProps {
  onDone: () => void;
}

export function ProfileStep({ onDone }: StepProps) {
  const { t } = useTranslation("signIn");
  const form = useProfileForm(onDone);
  return (
    <>
      <StepHeader icon={UserRound} title={t("profile.title")} subtitle={t("profile.subtitle")} />
      <ProfileFields form={form} />
      <Column gap="sm">
        <Button label={t("profile.submit")} isLoading={form.isSaving} onPress={form.submitForm} />
        <Button variant="text" label={t("profile.skip")} onPress={onDone} />
      </Column>
    </>
  );
}

export function HistoryStep({ searchCount, onDone }: StepProps & { searchCount: number }) {
  const { t } = useTranslation("signIn");
  const client = useOfflineClient();
  const adoption = useMutation({ mutationFn: () => client.adoptGuestHistory(), onSuccess: onDone });
  return (
    <>
      <StepHeader
        icon={Clock}
        title={t("history.title")}
        subtitle={t("history.subtitle", { count: searchCount })}
      />
      {adoption.isError && <InlineError error={adoption.error} />}
      <Column>
        <Button
          label={t("history.keep")}
          isLoading={adoption.isPending}
          onPress={adoption.mutate}
        />
        <Button variant="outlined" label={t("history.leave")} onPress={onDone} />
      </Column>
    </>
  );
}

export function TrialStep({ onDone }: StepProps) {
  const { t } = useTranslation("signIn");
  const { user } = useSession();
  const date = formatDate(moment.utc(user?.trialGrantedAt).add(TRIAL_DAYS, "days").toDate());
  return (
    <>
      <StepHeader icon={Gift} title={t("trial.title")} subtitle={t("trial.subtitle", { date })} />
      <Card>
        <BenefitList />
      </Card>
      <Button label={t("trial.start")} onPress={onDone} />
    </>
  );
}
