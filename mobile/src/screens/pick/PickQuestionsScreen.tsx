import type { ScreenProps } from "../../navigation/types";
import { useLiveQuery } from "../../offline/react/useLiveQuery";
import type { Scope } from "../../offline/scope";
import { type PageRecord, readDocument } from "../../services/documents/read-document";
import { RecordFallbackScreen } from "../document/RecordFallbackScreen";
import { QuestionPicker } from "./QuestionPicker";

async function listSiblingPages(scope: Scope, pageId: string): Promise<PageRecord[]> {
  const page = await scope.records.getRecord("page", pageId);
  const content = page && (await readDocument(scope, page.documentId));
  return content?.pages ?? [];
}

export function PickQuestionsScreen({ route }: ScreenProps<"PickQuestions">) {
  const { pageId } = route.params;
  const {
    data: pages,
    isLoading,
    error,
  } = useLiveQuery(["document", "page"], listSiblingPages, pageId);
  if (!pages?.length) return <RecordFallbackScreen isLoading={isLoading} error={error} />;
  return <QuestionPicker pages={pages} initialPageId={pageId} />;
}
