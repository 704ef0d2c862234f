import { MAX_TRANSLATION_LENGTH } from "@dogear/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Field } from "../../components/Field";
import { useMedia } from "../../offline/react/useMedia";
import { spacing } from "../../theme";
import { PhotoPreview } from "../photo/PhotoPreview";
import type { TranslateForm } from "./useTranslateForm";

const THUMBNAIL_SIZE = { width: 54, height: 72 };

export function SourceField({ form }: { form: TranslateForm }) {
  const { t } = useTranslation("translate");
  const { text } = form.request;
  const photoKey = form.translation?.photoKey;
  return (
    <Field
      label={t("textLabel")}
      placeholder={photoKey ? t("photoPlaceholder") : t("placeholder")}
      value={text}
      onChangeText={form.changeText}
      multiline
      autoCorrect={false}
      trailing={photoKey ? <Thumbnail photoKey={photoKey} /> : null}
      hint={form.submitted?.isTextRecognized && text ? t("recognizedHint") : undefined}
      counter={{ length: [...text].length, limit: MAX_TRANSLATION_LENGTH }}
      style={styles.input}
    />
  );
}

function Thumbnail({ photoKey }: { photoKey: string }) {
  const { t } = useTranslation("search");
  const { status } = useMedia(photoKey);
  // The photo stays on the phone that took it.
  if (status !== "local") return null;
  return (
    <View style={styles.thumbnail}>
      <PhotoPreview mediaKey={photoKey} label={t("yourPhoto")} height={THUMBNAIL_SIZE.height} />
    </View>
  );
}

const styles = StyleSheet.create({
  // A long text scrolls inside the field, so that its translation stays on screen.
  input: { maxHeight: 240 },
  thumbnail: {
    alignSelf: "flex-start",
    width: THUMBNAIL_SIZE.width,
    marginTop: spacing.sm,
    marginRight: spacing.sm,
  },
});
