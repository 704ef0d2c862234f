import type { ReactNode } from "react";
import { useLiveQuery } from "../../offline/react/useLiveQuery";
import { type DocumentContent, readDocument } from "../../services/documents/read-document";
import { RecordFallbackScreen } from "./RecordFallbackScreen";

interface DocumentLoaderProps {
  documentId: string;
  children: (content: DocumentContent) => ReactNode;
}

/** Renders a screen from a live document, or the screen for its loading or missing state. */
export function DocumentLoader({ documentId, children }: DocumentLoaderProps) {
  const { data, isLoading, error } = useLiveQuery(["document", "page"], readDocument, documentId);
  if (isLoading || !data) return <RecordFallbackScreen isLoading={isLoading} error={error} />;
  return children(data);
}
