import { MAX_DOCUMENT_PAGE_COUNT } from "@dogear/contract";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/Banner";
import { showErrorToast } from "../../components/Toast";
import { useScope } from "../../offline/react/useSession";
import type { DocumentRecord } from "../../services/documents/read-document";

/** Explains a document that sync created. It renders nothing for any other. */
export function RecoveryBanner({ document }: { document: DocumentRecord }) {
  const { t } = useTranslation("library");
  const { records } = useScope();
  if (!document.recoveryReason) return null;

  const dismissBanner = () =>
    records
      .updateRecord("document", document.id, { recoveryReason: undefined })
      .catch(showErrorToast);
  return (
    <Banner
      tone="info"
      title={t("recovery.title")}
      message={t(`recovery.${document.recoveryReason}`, { limit: MAX_DOCUMENT_PAGE_COUNT })}
      action={{ label: t("recovery.dismiss"), onPress: dismissBanner }}
    />
  );
}
