import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";
import { watchQuery } from "../../offline/database/watch-query";
import { pageRecords } from "../../offline/records/tables/page.schema";
import { recognitionRecords } from "../../offline/records/tables/recognition.schema";
import type { Scope } from "../../offline/scope";
import { readRecognition, type RecognitionRecord } from "./recognition-job";
import { createPagePatch, getPageText, type PageText } from "./text/page-text";

/** The longest time that an edit waits to be saved, so that fast typing is saved in batches. */
const SAVE_DELAY_MS = 300;

export interface PageTextState {
  /** Undefined until the page has loaded. */
  content?: PageText;
  recognition?: RecognitionRecord | null;
  loadError?: unknown;
  saveError?: unknown;
}

type ContentUpdate = (content: PageText) => PageText;

/** Holds the text of one open page. It saves each edit, and follows the database between edits. */
export class PageTextEditor {
  readonly store = createStore<PageTextState>(() => ({}));
  private readonly saveMutex = new Mutex();
  private revision = 0;
  private savedRevision = 0;
  /** The stored text that `content` started from. A save keeps any other as an earlier version. */
  private baseText: string | null = null;
  private saveTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly scope: Scope,
    private readonly pageId: string,
  ) {}

  /** Loads the page and follows its changes, until the returned function is called. */
  watchPage(): () => void {
    return watchQuery(this.scope.database, [pageRecords, recognitionRecords], {
      runQuery: async () => ({
        savedRevision: this.savedRevision,
        page: await this.scope.records.getRecord("page", this.pageId),
        recognition: await readRecognition(this.scope, this.pageId),
      }),
      onResult: ({ savedRevision, page, recognition }) => {
        const includesEveryEdit = page && savedRevision === this.revision;
        if (!includesEveryEdit) return this.store.setState({ recognition });
        this.baseText = page.ocrText ?? null;
        this.store.setState({ recognition, content: getPageText(page, recognition) });
      },
      onError: (loadError) => this.store.setState({ loadError }),
    });
  }

  updateContent(update: ContentUpdate): void {
    const { content } = this.store.getState();
    if (!content) return;
    this.revision++;
    this.store.setState({ content: update(content) });
    this.saveTimer ??= setTimeout(() => void this.saveEdits(), SAVE_DELAY_MS);
  }

  /** Applies `update`, and keeps the text that it replaces as an earlier version. */
  async replaceContent(update: ContentUpdate): Promise<void> {
    if (!(await this.saveEdits())) return;
    this.baseText = null;
    this.updateContent(update);
    await this.saveEdits();
  }

  /** Returns false, and sets `saveError`, when the edits could not be saved. They stay in `content`. */
  saveEdits(): Promise<boolean> {
    clearTimeout(this.saveTimer);
    this.saveTimer = undefined;
    return this.saveMutex.runExclusive(async () => {
      try {
        await this.writeContent();
        this.store.setState({ saveError: undefined });
        return true;
      } catch (saveError) {
        this.store.setState({ saveError });
        return false;
      }
    });
  }

  private async writeContent(): Promise<void> {
    const { revision, baseText, pageId } = this;
    const { content } = this.store.getState();
    if (!content || revision === this.savedRevision) return;
    await this.scope.records.updateRecord("page", pageId, createPagePatch(content), {
      ocrText: baseText,
    });
    this.baseText = content.text;
    this.savedRevision = revision;
  }
}
