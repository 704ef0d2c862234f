import { useEffect, useRef, useState } from "react";
import { createStore, type StoreApi } from "zustand";
import type { SharedFile } from "../../device/sharing/sharing-service";
import { useAppServices } from "../../services/app-services";
import { type BuildContext, createProgressReporter } from "../../services/pdf/build-context";
import { createBundledFontLoader } from "../../services/pdf/fonts/bundled-fonts";

export type FileBuilder = (context: BuildContext) => Promise<SharedFile>;

export type FileExportState =
  | { status: "idle" }
  | { status: "running"; progress: number }
  | { status: "failed"; error: unknown; retryExport: () => void };

export interface FileExport {
  /** A store, so that progress renders only the sheet and not the screen behind it. */
  store: StoreApi<FileExportState>;
  startExport: (buildFile: FileBuilder) => void;
  cancelExport: () => void;
  reportSheetShown: () => void;
}

/** Builds a file and opens the share sheet with it. Render `ExportProgressSheet` with the result. */
export function useFileExport(): FileExport {
  const { sharing, storage } = useAppServices();
  const [store] = useState(() => createStore<FileExportState>(() => ({ status: "idle" })));
  const activeController = useRef<AbortController>(null);
  const sheetPresentation = useRef<Promise<void>>(null);
  const resolvePresentation = useRef<() => void>(null);
  useEffect(() => () => activeController.current?.abort(), []);

  const runExport = async (buildFile: FileBuilder, signal: AbortSignal) => {
    const updateState = (state: FileExportState) => {
      if (!signal.aborted) store.setState(state, true);
    };
    const showProgress = (progress: number) => updateState({ status: "running", progress });
    try {
      showProgress(0);
      const file = await buildFile({
        loadFont: createBundledFontLoader(storage.files),
        reportProgress: createProgressReporter(signal, showProgress),
      });
      // iOS cannot present the share sheet from a modal that is still appearing.
      await sheetPresentation.current;
      if (signal.aborted) return;
      // The progress sheet stays open, since iOS closes a share sheet with the modal below it.
      showProgress(1);
      await sharing.shareFile(file);
      updateState({ status: "idle" });
    } catch (error) {
      updateState({ status: "failed", error, retryExport: () => startExport(buildFile) });
    }
  };

  const startExport = (buildFile: FileBuilder) => {
    const { status } = store.getState();
    if (status === "running") return;
    if (status === "idle")
      sheetPresentation.current = new Promise((resolve) => (resolvePresentation.current = resolve));
    activeController.current = new AbortController();
    void runExport(buildFile, activeController.current.signal);
  };

  const cancelExport = () => {
    activeController.current?.abort();
    store.setState({ status: "idle" }, true);
  };

  const reportSheetShown = () => resolvePresentation.current?.();

  return { store, startExport, cancelExport, reportSheetShown };
}
