import Camera from "lucide-react-native/icons/camera";
import Keyboard from "lucide-react-native/icons/keyboard";
import ScanLine from "lucide-react-native/icons/scan-line";
import { useTranslation } from "react-i18next";
import { ListRow } from "../../../components/ListRow";
import { Sheet, type SheetProps } from "../../../components/Sheet";
import { Column } from "../../../components/Stack";
import { useRootNavigation } from "../../../navigation/useRootNavigation";

export function AddMistakeSheet({ isVisible, onClose }: Pick<SheetProps, "isVisible" | "onClose">) {
  const { t } = useTranslation("mistakes");
  const { navigate } = useRootNavigation();
  const methods = [
    { name: "snap", icon: Camera, openScreen: () => navigate("CaptureQuestion") },
    {
      name: "scan",
      icon: ScanLine,
      openScreen: () => navigate("Scan", { mode: "pages", nextScreen: "PickQuestions" }),
    },
    { name: "type", icon: Keyboard, openScreen: () => navigate("NewMistake") },
  ] as const;
  return (
    <Sheet isVisible={isVisible} title={t("add.title")} onClose={onClose}>
      <Column gap="none">
        {methods.map(({ name, icon, openScreen }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`add.${name}`)}
            subtitle={t(`add.${name}Detail`)}
            onPress={() => {
              onClose();
              openScreen();
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
