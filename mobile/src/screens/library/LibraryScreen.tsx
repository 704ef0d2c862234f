import LibraryBig from "lucide-react-native/icons/library-big";
import { useTranslation } from "react-i18next";
import { useScope } from "../../offline/react/useSession";
import { GuestTab } from "../lists/GuestTab";
import { DocumentList } from "./DocumentList";

export function LibraryScreen() {
  const { t } = useTranslation(["library", "common"]);
  const { userId } = useScope();
  if (userId) return <DocumentList />;
  return (
    <GuestTab
      tabTitle={t("common:tabs.Library")}
      icon={LibraryBig}
      title={t("guest.title")}
      message={t("guest.message")}
    />
  );
}
