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
}

/** Builds a file and opens the share sheet with it. Render `ExportProgressSheet` with the result. */
export function useFileExport(): FileExport {
  const { sharing, storage } = useAppServices();
  const [store] = useState(() => createStore<FileExportState>(() => ({ status: "idle" })));
  const activeController = useRef<AbortController>(null);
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
    if (store.getState().status === "running") return;
    activeController.current = new AbortController();
    void runExport(buildFile, activeController.current.signal);
  };

  const cancelExport = () => {
    activeController.current?.abort();
    store.setState({ status: "idle" }, true);
  };

  return { store, startExport, cancelExport };
}
