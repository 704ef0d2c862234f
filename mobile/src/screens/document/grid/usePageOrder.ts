import { useState } from "react";
import { showErrorToast } from "../../../components/Toast";
import { useScope } from "../../../offline/react/useSession";
import { listIds } from "../../../offline/records/record-rows";
import { savePageOrder } from "../../../services/documents/page-order";
import type { PageRecord } from "../../../services/documents/read-document";

/** Saves a new page order, and shows it until `storedPages` changes. */
export function usePageOrder(documentId: string, storedPages: PageRecord[]) {
  const scope = useScope();
  const [pendingOrder, setPendingOrder] = useState<{ base: PageRecord[]; pages: PageRecord[] }>();

  const reorderPages = (pages: PageRecord[]) => {
    setPendingOrder({ base: storedPages, pages });
    savePageOrder(scope, documentId, listIds(pages)).catch((error: unknown) => {
      setPendingOrder(undefined);
      showErrorToast(error);
    });
  };

  const pages = pendingOrder?.base === storedPages ? pendingOrder.pages : storedPages;
  return { pages, reorderPages };
}
