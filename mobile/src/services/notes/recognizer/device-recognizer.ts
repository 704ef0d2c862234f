import type { Language, OcrResponse } from "@dogear/contract";
import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";
import {
  type BundledFileName,
  PADDLE_FILE_NAMES,
  TESSERACT_FILE_NAMES,
} from "../../../device/recognizer/protocol";
import type { RecognizerFiles, RecognizerHost } from "../../../device/recognizer/recognizer-host";
import { HostSession } from "./host-session";

export const IDLE_TIMEOUT_MS = 60_000;
const MAX_ATTEMPT_COUNT = 2;

/** The phone could not read a photo, even after a remount. */
export class DeviceRecognitionError extends Error {}

interface MountedEngine {
  /** Differs for each mount. */
  mountId: number;
  engineId: string;
  session: HostSession;
}

/** Reads photos one at a time in the host's page, which is mounted only while it is needed. */
export class DeviceRecognizer {
  /** `RecognizerMount` renders the page of this state. */
  readonly store = createStore<MountedEngine | null>(() => null);
  private readonly mutex = new Mutex();
  /** Consecutive failures, so that a backlog does not reload an unusable engine for each page. */
  private readonly loadFailureCounts = new Map<string, number>();
  private lastMountId = 0;
  private idleTimer?: ReturnType<typeof setTimeout>;

  constructor(
    readonly host: RecognizerHost,
    private readonly files: RecognizerFiles,
  ) {}

  /** Rejects with DeviceRecognitionError. */
  recognizePhoto(uri: string, language: Language): Promise<OcrResponse> {
    return this.mutex.runExclusive(async () => {
      clearTimeout(this.idleTimer);
      try {
        return await this.recognizeWithRetry(uri, language);
      } finally {
        this.idleTimer = setTimeout(() => {
          this.unmountPage();
          this.loadFailureCounts.clear();
        }, IDLE_TIMEOUT_MS);
      }
    });
  }

  private async recognizeWithRetry(uri: string, language: Language): Promise<OcrResponse> {
    let lastError: unknown;
    for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt++) {
      try {
        const session = await this.ensureEngine(language);
        await session.sendFile("photo", await this.host.readBase64(uri));
        return (await session.sendRequest({ type: "recognizePhoto", language })) as OcrResponse;
      } catch (error) {
        lastError = error;
        this.unmountPage();
      }
    }
    throw new DeviceRecognitionError(`Recognition in "${language}" failed: ${String(lastError)}`);
  }

  private listEngineFiles(language: Language): BundledFileName[] {
    const dataFileName = `tesseract_${language}` as const;
    if (!this.files.hasFile(dataFileName)) return [...PADDLE_FILE_NAMES];
    return [...PADDLE_FILE_NAMES, ...TESSERACT_FILE_NAMES, dataFileName];
  }

  /** Another engine gets a new page, since WebAssembly never returns memory. */
  private async ensureEngine(language: Language): Promise<HostSession> {
    const fileNames = this.listEngineFiles(language);
    const engineId = fileNames.join();
    const mountedEngine = this.store.getState();
    if (mountedEngine?.engineId === engineId) return mountedEngine.session;

    const failureCount = this.loadFailureCounts.get(engineId) ?? 0;
    if (failureCount >= MAX_ATTEMPT_COUNT)
      throw new Error(`The engine failed to load ${failureCount} times.`);
    try {
      const session = await this.mountPage(engineId);
      for (const name of fileNames)
        await session.sendFile(name, await this.host.readBase64(await this.files.getFileUri(name)));
      await session.sendRequest({ type: "loadEngine", language });
      this.loadFailureCounts.delete(engineId);
      return session;
    } catch (error) {
      this.loadFailureCounts.set(engineId, failureCount + 1);
      throw error;
    }
  }

  private async mountPage(engineId: string): Promise<HostSession> {
    const session = new HostSession(await this.host.readText(await this.files.getFileUri("page")));
    this.store.setState({ mountId: ++this.lastMountId, engineId, session }, true);
    await session.waitUntilReady();
    return session;
  }

  private unmountPage(): void {
    this.store.setState(null, true);
  }
}
