import CloudAlert from "lucide-react-native/icons/cloud-alert";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "../../components/Icon";
import { ProgressBar } from "../../components/ProgressBar";
import { useUploadState } from "../../offline/react/useMedia";
import { createUseStyles, radii, spacing } from "../../theme";

/** Overlays a photo with its upload's progress, or with a mark when the upload is blocked. */
export function UploadMarker({ mediaKey }: { mediaKey: string }) {
  const styles = useStyles();
  const { t } = useTranslation("sync");
  const upload = useUploadState(mediaKey);
  if (!upload || upload.status === "waiting") return null;

  const label = t(`media.${upload.status}`);
  if (upload.status === "uploading") {
    return (
      <View style={styles.progress}>
        <ProgressBar label={label} progress={upload.progress} />
      </View>
    );
  }
  return (
    <View accessible role="img" aria-label={label} style={styles.mark}>
      <Icon icon={CloudAlert} color="warning" size={16} />
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  progress: { position: "absolute", left: spacing.xs, right: spacing.xs, bottom: spacing.xs },
  mark: {
    position: "absolute",
    right: spacing.xs,
    bottom: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.warning,
    backgroundColor: colors.raised,
  },
}));
