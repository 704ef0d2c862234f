import Crop from "lucide-react-native/icons/crop";
import SquarePlus from "lucide-react-native/icons/square-plus";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { ChipScroller } from "../../components/ChipScroller";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/Stack";
import { Touchable } from "../../components/Touchable";
import { createUseStyles, MIN_TARGET_SIZE, radii, spacing } from "../../theme";
import { STATUS_ICONS } from "./BoxOutline";
import type { QuestionBox } from "./question-boxes";
import type { BoxEditor } from "./useBoxEditor";

const LABEL_COLORS = { unselected: "text", selected: "onAction", added: "secondary" } as const;

/** The page's boxes as full-size targets, and the buttons that add and adjust a box. */
export function BoxToolbar({ editor }: { editor: BoxEditor }) {
  const styles = useStyles();
  const { t } = useTranslation("pick");
  const { boxes, activeBox } = editor;
  const drawnBoxes = boxes.filter(({ label }) => label === null);
  const getName = (item: QuestionBox) =>
    item.label ?? t("drawnBox", { number: drawnBoxes.indexOf(item) + 1 });

  const renderNumber = (item: QuestionBox) => {
    const name = item.label ? t("question", { label: item.label }) : getName(item);
    return (
      <Touchable
        key={item.id}
        role="checkbox"
        aria-label={item.status === "added" ? t("addedQuestion", { name }) : name}
        aria-checked={item.status !== "unselected"}
        onPress={() => editor.toggleBox(item)}
        style={[styles.number, styles[item.status]]}
      >
        {item.status !== "unselected" && (
          <Icon icon={STATUS_ICONS[item.status]} size={14} color={LABEL_COLORS[item.status]} />
        )}
        <AppText variant="captionStrong" color={LABEL_COLORS[item.status]}>
          {getName(item)}
        </AppText>
      </Touchable>
    );
  };

  return (
    <>
      {boxes.length > 0 && <ChipScroller>{boxes.map(renderNumber)}</ChipScroller>}
      <Row wrap justify="space-between">
        <Button
          variant="text"
          shape="pill"
          icon={SquarePlus}
          label={t("newBox")}
          onPress={editor.startNewBox}
        />
        {activeBox && (
          <Button
            variant="text"
            shape="pill"
            icon={Crop}
            label={t(activeBox.label ? "adjustQuestion" : "adjustDrawnBox", {
              name: getName(activeBox),
            })}
            onPress={() => editor.setDraft(activeBox)}
          />
        )}
      </Row>
    </>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  number: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    minWidth: MIN_TARGET_SIZE + spacing.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  unselected: { borderColor: colors.hairline, backgroundColor: colors.surface },
  selected: { borderColor: colors.outline, backgroundColor: colors.action },
  added: { borderColor: colors.hairline, backgroundColor: colors.inset },
}));
