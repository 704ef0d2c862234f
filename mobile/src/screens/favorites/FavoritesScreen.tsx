import Star from "lucide-react-native/icons/star";
import { useTranslation } from "react-i18next";
import { useScope } from "../../offline/react/useSession";
import { GuestTab } from "../lists/GuestTab";
import { FavoriteList } from "./FavoriteList";

export function FavoritesScreen() {
  const { t } = useTranslation(["favorites", "common"]);
  const { userId } = useScope();
  if (userId) return <FavoriteList />;
  return (
    <GuestTab
      tabTitle={t("common:tabs.Favorites")}
      icon={Star}
      title={t("guest.title")}
      message={t("guest.message")}
    />
  );
}
