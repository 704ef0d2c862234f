import type { Language } from "@dogear/contract";
import { useMutation } from "@tanstack/react-query";
import Languages from "lucide-react-native/icons/languages";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { Chip } from "../../components/Chip";
import { InlineError } from "../../components/ErrorState";
import { Sheet } from "../../components/Sheet";
import { storedValues } from "../../offline/database/stored-values.schema";
import { useLiveQuery } from "../../offline/react/useLiveQuery";
import { useScope } from "../../offline/react/useSession";
import {
  readRecognitionLanguage,
  writeRecognitionLanguage,
} from "../../services/notes/recognition-language";
import { LanguageOptions } from "./LanguageOptions";

/** A chip that shows and changes the language in which new pages are recognized. */
export function RecognitionLanguagePicker() {
  const { t } = useTranslation(["notes", "common"]);
  const scope = useScope();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { data: language } = useLiveQuery([storedValues], readRecognitionLanguage);
  const selection = useMutation({
    mutationFn: (selectedLanguage: Language) => writeRecognitionLanguage(scope, selectedLanguage),
  });
  if (!language) return null;

  const closeSheet = () => setIsSheetVisible(false);
  return (
    <>
      <Chip
        icon={Languages}
        label={t(`common:languages.${language}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet isVisible={isSheetVisible} title={t("language.title")} onClose={closeSheet}>
        <LanguageOptions value={language} onChange={selection.mutate} />
        {selection.isError && <InlineError error={selection.error} />}
        <Button label={t("common:done")} onPress={closeSheet} />
      </Sheet>
    </>
  );
}
