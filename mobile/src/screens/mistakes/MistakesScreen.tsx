import NotebookPen from "lucide-react-native/icons/notebook-pen";
import { useTranslation } from "react-i18next";
import { useScope } from "../../offline/react/useSession";
import { MistakeBook } from "./book/MistakeBook";
import { GuestTab } from "../lists/GuestTab";

export function MistakesScreen() {
  const { t } = useTranslation(["mistakes", "common"]);
  const { userId } = useScope();
  if (userId) return <MistakeBook />;
  return (
    <GuestTab
      tabTitle={t("common:tabs.Mistakes")}
      icon={NotebookPen}
      title={t("guest.title")}
      message={t("guest.message")}
    />
  );
}
