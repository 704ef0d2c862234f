import Constants from "expo-constants";
import Crown from "lucide-react-native/icons/crown";
import FileText from "lucide-react-native/icons/file-text";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { ListRow } from "../../components/ListRow";
import { PageTitle } from "../../components/PageTitle";
import { Screen } from "../../components/Screen";
import { Column } from "../../components/Stack";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import { useSession } from "../../offline/react/useSession";
import { MembershipBadge } from "../membership/MembershipBadge";
import { DeleteAccountRow } from "./DeleteAccountRow";
import { DisplaySettings } from "./DisplaySettings";
import { GuestCard } from "./GuestCard";
import { ProfileCard } from "./ProfileCard";
import { SignOutRow } from "./SignOutRow";

export function AccountScreen() {
  const { t } = useTranslation(["account", "common", "feedback", "legal"]);
  const navigation = useRootNavigation();
  const { user } = useSession();
  return (
    <Screen>
      <PageTitle title={t("common:tabs.Account")} />
      {user ? <ProfileCard user={user} /> : <GuestCard />}
      <DisplaySettings />
      <Column gap="none">
        <ListRow
          icon={Crown}
          title={t("common:membership")}
          trailing={<MembershipBadge />}
          onPress={() => navigation.navigate("Membership")}
        />
        <ListRow
          icon={MessageSquareText}
          title={t("feedback:title")}
          subtitle={t("feedbackDetail")}
          onPress={() => navigation.navigate("Feedback")}
        />
        <ListRow
          icon={ShieldCheck}
          title={t("legal:privacy.title")}
          subtitle={t("privacyDetail")}
          onPress={() => navigation.navigate("Privacy")}
        />
        <ListRow
          icon={FileText}
          title={t("legal:terms.title")}
          subtitle={t("termsDetail")}
          onPress={() => navigation.navigate("Terms")}
        />
        {user && <SignOutRow />}
        {user && <DeleteAccountRow userId={user.id} />}
      </Column>
      <AppText variant="caption" color="muted" align="center">
        {t("version", { version: Constants.expoConfig?.version })}
      </AppText>
    </Screen>
  );
}
