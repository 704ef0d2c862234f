import CloudOff from "lucide-react-native/icons/cloud-off";
import Hourglass from "lucide-react-native/icons/hourglass";
import ImageIcon from "lucide-react-native/icons/image";
import ImageOff from "lucide-react-native/icons/image-off";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { Column } from "../../components/Stack";
import { createUseStyles, spacing } from "../../theme";

const STATUS_ICONS = {
  none: ImageOff,
  loading: ImageIcon,
  not_uploaded: Hourglass,
  unreachable: CloudOff,
};
const MIN_CAPTIONED_SIZE = 120;

export function MediaPlaceholder({ status }: { status: keyof typeof STATUS_ICONS }) {
  const styles = useStyles();
  const { t } = useTranslation("sync");
  const [hasRoomForCaption, setHasRoomForCaption] = useState(false);
  const caption = t(`media.${status}`);
  return (
    <Column
      fill
      accessible
      role="img"
      aria-label={caption}
      gap="sm"
      align="center"
      justify="center"
      style={styles.placeholder}
      onLayout={({ nativeEvent: { layout } }) =>
        setHasRoomForCaption(Math.min(layout.width, layout.height) >= MIN_CAPTIONED_SIZE)
      }
    >
      <Icon icon={STATUS_ICONS[status]} color="muted" />
      {hasRoomForCaption && status !== "loading" && (
        <AppText variant="caption" color="secondary" align="center">
          {caption}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  placeholder: { padding: spacing.sm, backgroundColor: colors.inset },
}));
