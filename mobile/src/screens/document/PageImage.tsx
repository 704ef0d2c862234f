import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Icon } from "../../components/Icon";
import { useJob } from "../../offline/react/useJobs";
import type { PageRecord } from "../../services/documents/read-document";
import { processPageJob } from "../../services/scanner/page-job";
import { createUseStyles, radii, spacing, useTheme } from "../../theme";
import { MediaImage } from "../sync/MediaImage";

interface PageImageProps {
  page: PageRecord;
  size: "thumbnail" | "full";
  /** The accessibility label. Without it the image is decorative. */
  label?: string;
  /** It must give the image a size. */
  style?: StyleProp<ViewStyle>;
}

/** A page with its processing and upload state. Until it is processed, it shows the original. */
export function PageImage({ page, size, label, style }: PageImageProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation("library");
  const job = useJob(processPageJob, page.id);
  const isThumbnail = size === "thumbnail";
  const fullKey = page.imageKey || page.originalKey;
  return (
    <View style={[styles.frame, style]}>
      <MediaImage
        mediaKey={isThumbnail ? page.thumbnailKey || fullKey : fullKey}
        fallbackKey={isThumbnail ? null : page.thumbnailKey}
        uploadKey={page.imageKey ?? null}
        label={label}
        contentFit="contain"
        // Caching every page that was read would grow memory with the length of the book.
        cachePolicy={isThumbnail ? "memory" : "none"}
        style={StyleSheet.absoluteFill}
      />
      {job && (
        <View
          accessible
          role="img"
          aria-label={job.status === "failed" ? t("page.failed") : t("page.processing")}
          style={styles.status}
        >
          {job.status === "failed" ? (
            <Icon icon={CircleAlert} color="error" size={20} />
          ) : (
            <ActivityIndicator aria-hidden color={colors.link} />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  status: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.raised },
}));
