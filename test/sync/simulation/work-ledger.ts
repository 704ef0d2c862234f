import type { DeletedRecords } from "@dogear/mobile/src/offline/records/record-store";

const TYPED_TEXT_PATTERN = /typed-\d+/g;

/** Lists the unique texts of `WorkLedger.createText` anywhere in `value`. */
export function findTypedTexts(value: unknown): string[] {
  return JSON.stringify(value ?? null).match(TYPED_TEXT_PATTERN) ?? [];
}

/**
 * The simulation's oracle, which knows nothing of clocks or versions. An item is a record id or a
 * typed text. It must survive unless a user who had it on their phone deleted or replaced it.
 */
export class WorkLedger {
  private readonly removalCounts = new Map<string, number>();

  addItem(item: string) {
    this.removalCounts.set(item, 0);
    return item;
  }

  createText() {
    return this.addItem(`typed-${this.removalCounts.size}`);
  }

  recordReplacement(previousText: unknown) {
    this.addRemovals(findTypedTexts(previousText), 1);
  }

  recordDeletion(records: DeletedRecords) {
    this.addRemovals(this.listItems(records), 1);
  }

  /** An undo restores a record, but not its text if another phone revived the record first. */
  recordUndo(records: DeletedRecords) {
    this.addRemovals(
      records.map(({ id }) => id),
      -1,
    );
  }

  listExpectedItems() {
    return [...this.removalCounts].filter(([, count]) => count === 0).map(([item]) => item);
  }

  private listItems(records: DeletedRecords) {
    return records.flatMap(({ id, data }) => [id, ...findTypedTexts(data)]);
  }

  private addRemovals(items: string[], increment: number) {
    for (const item of items) {
      const count = this.removalCounts.get(item);
      if (count !== undefined) this.removalCounts.set(item, count + increment);
    }
  }
}
