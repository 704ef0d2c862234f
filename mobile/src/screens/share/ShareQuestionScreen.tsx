import { useMutation } from "@tanstack/react-query";
import { setStringAsync } from "expo-clipboard";
import { Image } from "expo-image";
import Copy from "lucide-react-native/icons/copy";
import Share from "lucide-react-native/icons/share-2";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button";
import { InlineError } from "../../components/ErrorState";
import { Screen } from "../../components/Screen";
import { Skeleton } from "../../components/Skeleton";
import { Column } from "../../components/Stack";
import { showErrorToast, showToast } from "../../components/Toast";
import { Toggle } from "../../components/Toggle";
import type { ScreenProps } from "../../navigation/types";
import { useAppServices } from "../../services/app-services";
import { convertStudyItem } from "../../services/export/questions/export-question";
import { formatQuestionText } from "../../services/share/question-text";
import { radii } from "../../theme";
import { useCardImage } from "./useCardImage";

const SKELETON_HEIGHTS = [280];

export function ShareQuestionScreen({ route }: ScreenProps<"ShareQuestion">) {
  const { t } = useTranslation("share");
  const [hasAnswer, setHasAnswer] = useState(false);
  const [hasPhoto, setHasPhoto] = useState(false);
  const question = convertStudyItem(route.params.item);
  const text = formatQuestionText(question, hasAnswer);
  const image = useCardImage({ question, hasAnswer, questionFormat: hasPhoto ? "photo" : "text" });

  return (
    <Screen title={t("title")} footer={<ShareActions text={text} image={image} />}>
      <Column gap="xs">
        {question.answer && (
          <Toggle label={t("includeAnswer")} value={hasAnswer} onChange={setHasAnswer} />
        )}
        {question.photoKey ? (
          <Toggle label={t("usePhoto")} value={hasPhoto} onChange={setHasPhoto} />
        ) : null}
      </Column>
      {image.isPending && <Skeleton heights={SKELETON_HEIGHTS} />}
      {image.isError && <InlineError error={image.error} onRetry={() => void image.refetch()} />}
      {image.data && (
        <Image
          testID="question-card"
          source={{ uri: image.data.dataUri }}
          cachePolicy="none"
          accessible
          accessibilityLabel={text}
          style={[styles.card, { aspectRatio: image.data.aspectRatio }]}
        />
      )}
    </Screen>
  );
}

function ShareActions({ text, image }: { text: string; image: ReturnType<typeof useCardImage> }) {
  const { t } = useTranslation(["share", "common"]);
  const { sharing } = useAppServices();
  const imageSharing = useMutation({
    mutationFn: (bytes: Uint8Array) =>
      sharing.shareFile({ fileName: `${t("fileName")}.png`, mimeType: "image/png", bytes }),
    onError: showErrorToast,
  });
  const copyText = () =>
    setStringAsync(text).then(() => showToast({ message: t("common:copied") }), showErrorToast);

  return (
    <>
      {!image.isError && (
        <Button
          icon={Share}
          label={t("shareImage")}
          isLoading={image.isPending || imageSharing.isPending}
          onPress={() => image.data && imageSharing.mutate(image.data.bytes)}
        />
      )}
      <Button variant="text" icon={Copy} label={t("copyText")} onPress={() => void copyText()} />
    </>
  );
}

const styles = StyleSheet.create({ card: { width: "100%", borderRadius: radii.card } });
