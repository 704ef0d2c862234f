import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import FilePenLine from "lucide-react-native/icons/file-pen-line";
import FileText from "lucide-react-native/icons/file-text";
import Type from "lucide-react-native/icons/type";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { InlineError } from "../../components/ErrorState";
import { ListRow } from "../../components/ListRow";
import { Sheet } from "../../components/Sheet";
import { Skeleton } from "../../components/Skeleton";
import { Column } from "../../components/Stack";
import { showErrorToast, showToast } from "../../components/Toast";
import { Toggle } from "../../components/Toggle";
import { useLiveQuery } from "../../offline/react/useLiveQuery";
import { useScope } from "../../offline/react/useSession";
import { buildNotesFile, type NotesFileOptions } from "../../services/notes/notes-file";
import { formatPlainText } from "../../services/notes/plain-text";
import { readNotes, type StoredNotes } from "../../services/notes/read-notes";
import type { FileExport } from "../export/useFileExport";
import { NoticeBar } from "./NoticeBar";

const FORMATS = [
  { format: "pdf", icon: FileText },
  { format: "word", icon: FilePenLine },
  { format: "text", icon: Type },
] as const;

interface ShareNotesSheetProps {
  documentId: string;
  fileExport: FileExport;
  onCheckPage: (pageId: string) => void;
  onClose: () => void;
}

type ShareContentProps = ShareNotesSheetProps & { notes: StoredNotes };

export function ShareNotesSheet(props: ShareNotesSheetProps) {
  const { t } = useTranslation("notes");
  const {
    data: notes,
    isLoading,
    error,
  } = useLiveQuery(["document", "page", "recognition"], readNotes, props.documentId);
  return (
    <Sheet isVisible title={t("share.title")} onClose={props.onClose}>
      {isLoading && <Skeleton />}
      {error !== undefined && <InlineError error={error} />}
      {notes && <ShareWarnings {...props} notes={notes} />}
      {notes && <ShareOptions {...props} notes={notes} />}
    </Sheet>
  );
}

function ShareWarnings({ notes: { pages }, onCheckPage }: ShareContentProps) {
  const { t } = useTranslation("notes");
  const doubtfulPages = pages.filter((page) => page.doubtfulRanges.length > 0);
  const emptyPages = pages.filter((page) => page.text.trim() === "");
  const createCheckAction = (pageId: string) => ({
    label: t("share.check"),
    onPress: () => onCheckPage(pageId),
  });
  return (
    <>
      {doubtfulPages.length > 0 && (
        <NoticeBar
          tone="warning"
          title={t("share.doubtful", {
            count: pages.flatMap((page) => page.doubtfulRanges).length,
          })}
          detail={t("share.doubtfulHelp")}
          action={createCheckAction(doubtfulPages[0].id)}
        />
      )}
      {emptyPages.length > 0 && (
        <NoticeBar
          tone="info"
          title={t("share.noText", { count: emptyPages.length })}
          detail={t("share.noTextHelp")}
          action={createCheckAction(emptyPages[0].id)}
        />
      )}
    </>
  );
}

function ShareOptions({ notes, documentId, fileExport, onClose }: ShareContentProps) {
  const { t } = useTranslation(["notes", "common"]);
  const scope = useScope();
  const [includesPhotos, setIncludesPhotos] = useState(true);

  const shareFile = (format: NotesFileOptions["format"]) => {
    onClose();
    fileExport.startExport((context) =>
      buildNotesFile(scope, { documentId, format, includesPhotos }, context),
    );
  };
  const copyText = () => {
    onClose();
    setStringAsync(formatPlainText(notes)).then(
      () => showToast({ message: t("common:copied") }),
      showErrorToast,
    );
  };

  return (
    <>
      <Toggle
        label={t("share.includePhotos")}
        description={t("share.includePhotosHelp")}
        value={includesPhotos}
        onChange={setIncludesPhotos}
      />
      <Column gap="none">
        {FORMATS.map(({ format, icon }) => (
          <ListRow
            key={format}
            icon={icon}
            title={t(`share.${format}`)}
            subtitle={t(`share.${format}Help`)}
            onPress={() => shareFile(format)}
          />
        ))}
        <ListRow
          icon={Copy}
          title={t("share.copy")}
          subtitle={t("share.copyHelp")}
          onPress={copyText}
        />
      </Column>
    </>
  );
}
