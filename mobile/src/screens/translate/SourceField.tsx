import { MAX_TRANSLATION_LENGTH } from "@dogear/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Field } from "../../components/Field";
import { Column } from "../../components/Stack";
import { useMedia } from "../../offline/react/useMedia";
import { PhotoPreview } from "../photo/PhotoPreview";
import type { TranslateForm } from "./useTranslateForm";

const PHOTO_HEIGHT = 88;

export function SourceField({ form }: { form: TranslateForm }) {
  const { t } = useTranslation(["translate", "search"]);
  const { text } = form.request;
  const photoKey = form.translation?.photoKey ?? "";
  // The photo stays on the phone that took it.
  const hasPhoto = useMedia(photoKey).status === "local";
  return (
    <Column>
      {hasPhoto && (
        <PhotoPreview mediaKey={photoKey} label={t("search:yourPhoto")} height={PHOTO_HEIGHT} />
      )}
      <Field
        label={t("textLabel")}
        placeholder={photoKey ? undefined : t("placeholder")}
        value={text}
        onChangeText={form.changeText}
        multiline
        autoCorrect={false}
        hint={form.submitted?.isTextRecognized && text ? t("recognizedHint") : undefined}
        counter={{ length: [...text].length, limit: MAX_TRANSLATION_LENGTH }}
        style={styles.input}
      />
    </Column>
  );
}

// A long text scrolls inside the field, so that its translation stays within reach.
const styles = StyleSheet.create({ input: { maxHeight: 240 } });
