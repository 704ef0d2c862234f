import { isMemberState, type MembershipState } from "@dogear/contract";
import Crown from "lucide-react-native/icons/crown";
import { useTranslation } from "react-i18next";
import { Badge, type BadgeProps } from "../../components/Badge";
import { useMembershipState } from "./useMembershipState";

const STATE_TONES: Record<MembershipState, BadgeProps["tone"]> = {
  none: "neutral",
  trial: "action",
  active: "action",
  grace: "warning",
  expired: "neutral",
};

export function MembershipBadge() {
  const { t } = useTranslation("membership");
  const state = useMembershipState();
  return (
    <Badge
      label={t(`states.${state}`)}
      tone={STATE_TONES[state]}
      icon={isMemberState(state) ? Crown : undefined}
    />
  );
}
