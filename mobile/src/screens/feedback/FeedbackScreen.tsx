import { MAX_FEEDBACK_LENGTH } from "@dogear/contract";
import { getFeedbackLength } from "@dogear/contract/feedback";
import MailCheck from "lucide-react-native/icons/mail-check";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { InlineError } from "../../components/ErrorState";
import { Field } from "../../components/Field";
import { Screen } from "../../components/Screen";
import { UnsavedChangesGuard } from "../../components/UnsavedChangesGuard";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import { ScreenshotField } from "./ScreenshotField";
import { useFeedbackForm } from "./useFeedbackForm";

function FeedbackConfirmation() {
  const { t } = useTranslation(["feedback", "common"]);
  const navigation = useRootNavigation();
  return (
    <Screen title={t("title")}>
      <EmptyState
        icon={MailCheck}
        iconColor="success"
        title={t("sent.title")}
        message={t("sent.message")}
        action={{ label: t("common:done"), onPress: navigation.goBack }}
      />
    </Screen>
  );
}

export function FeedbackScreen() {
  const { t } = useTranslation("feedback");
  const { text, changeText, screenshot, submission, isDirty, disabledReason, submitForm } =
    useFeedbackForm();
  if (submission.isSuccess) return <FeedbackConfirmation />;

  const footer = (
    <>
      {submission.isError && <InlineError error={submission.error} />}
      <Button
        label={t("send")}
        isLoading={submission.isPending}
        disabledReason={disabledReason}
        onPress={submitForm}
      />
    </>
  );
  return (
    <Screen title={t("title")} footer={footer}>
      <AppText color="secondary">{t("intro")}</AppText>
      <Field
        multiline
        numberOfLines={8}
        label={t("label")}
        placeholder={t("placeholder")}
        value={text}
        counter={{ length: getFeedbackLength(text), limit: MAX_FEEDBACK_LENGTH }}
        onChangeText={changeText}
      />
      <ScreenshotField uri={screenshot.value} onChange={screenshot.onChange} />
      <UnsavedChangesGuard hasUnsavedChanges={isDirty} />
    </Screen>
  );
}
