import type { Language } from "@dogear/contract";
import { useMutation } from "@tanstack/react-query";
import Languages from "lucide-react-native/icons/languages";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { Chip } from "../../components/Chip";
import { InlineError } from "../../components/ErrorState";
import { Sheet } from "../../components/Sheet";
import { useLiveQuery } from "../../offline/react/useLiveQuery";
import { useScope } from "../../offline/react/useSession";
import { listIds } from "../../offline/records/record-rows";
import { type PageRecord, readDocument } from "../../services/documents/read-document";
import { requestRecognition } from "../../services/notes/recognition-job";
import { LanguageOptions } from "./LanguageOptions";
import { usePageRecognition } from "./usePageRecognition";

/** Shows the language in which a page was read, and offers to read it again in any other. */
export function PageLanguageChip({ page }: { page: PageRecord }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const language = usePageRecognition(page.id)?.language;
  if (!language) return null;
  return (
    <>
      <Chip
        icon={Languages}
        label={t(`languages.${language}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ReadAgainSheet
          page={page}
          initialLanguage={language}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

interface ReadAgainSheetProps {
  page: PageRecord;
  initialLanguage: Language;
  onClose: () => void;
}

function ReadAgainSheet({ page, initialLanguage, onClose }: ReadAgainSheetProps) {
  const { t } = useTranslation("notes");
  const scope = useScope();
  const [language, setLanguage] = useState(initialLanguage);
  const { data: content } = useLiveQuery(["document", "page"], readDocument, page.documentId);
  const allPageIds = listIds(content?.pages ?? []);
  const request = useMutation({
    mutationFn: (pageIds: string[]) => requestRecognition(scope, pageIds, language),
    onSuccess: onClose,
  });
  return (
    <Sheet isVisible title={t("language.title")} onClose={onClose}>
      <LanguageOptions value={language} onChange={setLanguage} />
      {request.isError && <InlineError error={request.error} />}
      <Button label={t("language.readPage")} onPress={() => request.mutate([page.id])} />
      {allPageIds.length > 1 && (
        <Button
          variant="outlined"
          label={t("language.readAllPages", { pageCount: allPageIds.length })}
          onPress={() => request.mutate(allPageIds)}
        />
      )}
    </Sheet>
  );
}
