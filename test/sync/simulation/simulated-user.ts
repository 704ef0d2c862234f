import type { RecordInput, RecordType } from "@dogear/contract";
import type { DeletedRecords } from "@dogear/mobile/src/offline/records/record-store";
import type { Random } from "random-js";
import type { SimulatedPhone } from "../../support/simulated-phone";
import { createPdf } from "../sync-api";
import type { WorkLedger } from "./work-ledger";

const TYPED_TEXT_FIELDS = [
  ["mistake", "myNote"],
  ["page", "ocrText"],
  ["document", "title"],
  ["translation", "sourceText"],
] as const;

const DELETABLE_TYPES = ["search", "mistake", "favorite", "document", "page", "export"] as const;

/** Makes random edits on one phone, and records them in the ledger. */
export class SimulatedUser {
  private lastDeletion: DeletedRecords = [];

  constructor(
    readonly phone: SimulatedPhone,
    private readonly random: Random,
    private readonly ledger: WorkLedger,
  ) {}

  async addMistake() {
    const photoKey = await this.saveFile();
    const myNote = this.ledger.createText();
    const mistakeId = await this.createRecord("mistake", { subject: "math", myNote, photoKey });
    await this.createRecord("review", { mistakeId, rating: 3 });
    await this.createRecord("search", { photoKey });
    await this.createRecord("favorite", { questionId: mistakeId });
  }

  async addDocument() {
    await this.createRecord("document", { kind: "notes", title: this.ledger.createText() });
    await this.addPage();
  }

  async addPage() {
    const documentId = await this.pickRecordId("document");
    if (!documentId) return;
    const ocrText = this.ledger.createText();
    const pageId = await this.createRecord("page", { documentId, ocrText });
    await this.createRecord("recognition", { pageId, text: "", lang: "en" });
    await this.createRecord("reading_position", { documentId, pageId });
  }

  async addTranslation() {
    const sourceText = this.ledger.createText();
    await this.createRecord("translation", { sourceLang: "en", targetLang: "zh", sourceText });
  }

  async addExport() {
    await this.createRecord("export", { title: "Worksheet", fileKey: await this.saveFile() });
  }

  async typeText() {
    const [type, field] = this.random.pick(TYPED_TEXT_FIELDS);
    const id = await this.pickRecordId(type);
    if (!id) return;
    await this.phone.records.updateRecord(type, id, (current: object) => {
      this.ledger.recordReplacement(Reflect.get(current, field));
      return { [field]: this.ledger.createText() };
    });
  }

  async deleteRecord() {
    const type = this.random.pick(DELETABLE_TYPES);
    const id = await this.pickRecordId(type);
    if (!id) return;
    this.lastDeletion = await this.phone.records.deleteRecords(type, [id]);
    this.ledger.recordDeletion(this.lastDeletion);
  }

  async undoDeletion() {
    await this.phone.records.restoreRecords(this.lastDeletion);
    this.ledger.recordUndo(this.lastDeletion);
    this.lastDeletion = [];
  }

  private saveFile() {
    return this.phone.scope.media.saveBytes(createPdf());
  }

  private createRecord<Type extends RecordType>(type: Type, input: RecordInput<Type>) {
    return this.phone.records.createRecord(type, input, this.ledger.addItem(this.random.uuid4()));
  }

  private async pickRecordId(type: RecordType) {
    const records = await this.phone.records.listRecords(type);
    return records.length > 0 ? this.random.pick(records).id : undefined;
  }
}
