import { MAX_TRANSLATION_LENGTH } from "@dogear/contract";
import Languages from "lucide-react-native/icons/languages";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import type { TranslateForm } from "./useTranslateForm";

/** Translates the request. Once that is answered or waits in the queue, it offers a new one. */
export function TranslateButton({ form }: { form: TranslateForm }) {
  const { t } = useTranslation("translate");
  const navigation = useRootNavigation();
  const status = form.job?.status;
  if (form.submitted?.resultText || status === "waiting_for_network" || status === "retrying")
    return (
      <Button
        variant="outlined"
        icon={Plus}
        label={t("startNew")}
        onPress={() => navigation.replace("Translate")}
      />
    );

  const errorCode = form.job?.errorCode === "SAME_LANGUAGE" ? "SAME_LANGUAGE" : form.errorCode;
  return (
    <Button
      icon={Languages}
      label={t("title")}
      isLoading={form.isSaving || status === "queued" || status === "running"}
      disabledReason={
        errorCode ? t(`disabled.${errorCode}`, { limit: MAX_TRANSLATION_LENGTH }) : undefined
      }
      onPress={form.submitRequest}
    />
  );
}
