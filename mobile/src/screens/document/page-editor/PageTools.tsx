import Camera from "lucide-react-native/icons/camera";
import Crop from "lucide-react-native/icons/crop";
import ListChecks from "lucide-react-native/icons/list-checks";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Column, Row } from "../../../components/Stack";
import { showErrorToast } from "../../../components/Toast";
import { useRootNavigation } from "../../../navigation/useRootNavigation";
import { queuedJobs } from "../../../offline/jobs/jobs.schema";
import { useJob } from "../../../offline/react/useJobs";
import { useLiveQuery } from "../../../offline/react/useLiveQuery";
import { useScope } from "../../../offline/react/useSession";
import type { PageRecord } from "../../../services/documents/read-document";
import { hasLocalOriginal, rotatePages, setPageFilter } from "../../../services/scanner/edit-pages";
import { processPageJob, readPendingEdit } from "../../../services/scanner/page-job";
import { spacing } from "../../../theme";
import { PageFilterChips } from "../PageFilterChips";
import { ToolButton } from "../ToolButton";

export function PageTools({ page, onDelete }: { page: PageRecord; onDelete: () => void }) {
  const { t } = useTranslation(["library", "common", "capture"]);
  const scope = useScope();
  const navigation = useRootNavigation();
  const pageId = page.id;
  const job = useJob(processPageJob, pageId);
  const { data: pendingEdit } = useLiveQuery([queuedJobs], readPendingEdit, pageId);
  const { data: hasOriginal = true } = useLiveQuery([], hasLocalOriginal, page.originalKey);
  return (
    <>
      <Column align="center" style={styles.filters}>
        {hasOriginal ? (
          <PageFilterChips
            value={pendingEdit?.filter ?? page.filter ?? "original"}
            onChange={(filter) => setPageFilter(scope, pageId, filter).catch(showErrorToast)}
          />
        ) : (
          <AppText variant="caption" color="secondary" align="center">
            {t("page.noOriginal")}
          </AppText>
        )}
      </Column>
      <Row gap="none" align="flex-start">
        <ToolButton
          icon={Crop}
          label={t("page.corners")}
          isDisabled={!hasOriginal}
          onPress={() => navigation.navigate("AdjustCorners", { pageId })}
        />
        <ToolButton
          icon={RotateCw}
          label={t("capture:rotate")}
          onPress={() => rotatePages(scope, [page]).catch(showErrorToast)}
        />
        <ToolButton
          icon={Camera}
          label={t("capture:retake")}
          onPress={() => navigation.navigate("RetakePage", { pageId })}
        />
        <ToolButton isDestructive icon={Trash} label={t("common:delete")} onPress={onDelete} />
      </Row>
      <Button
        icon={ListChecks}
        label={t("pickQuestions")}
        isLoading={job !== null && job.status !== "failed"}
        onPress={() => navigation.navigate("PickQuestions", { pageId })}
      />
    </>
  );
}

// The negative margin keeps the chips on one line on a narrow phone.
const styles = StyleSheet.create({ filters: { marginHorizontal: -spacing.md } });
