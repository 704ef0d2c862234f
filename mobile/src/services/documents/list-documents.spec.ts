import { setUpSimulatedPhones } from "../../../../test/support/simulated-phones";
import { listDocuments } from "./list-documents";
import { savePageOrder } from "./page-order";

const startPhone = setUpSimulatedPhones();
let phone;
let biology;

async function createDocument(kind, title, pageFields) {
  phone.clockErrorMs += 1_000;
  const documentId = await phone.records.createRecord("document", { kind, title });
  const pageIds = await Promise.all(
    pageFields.map((fields, order) =>
      phone.records.createRecord("page", { documentId, order, ...fields }),
    ),
  );
  return { documentId, pageIds };
}

function listItems(filter = {}) {
  return listDocuments(phone.scope, { kind: null, searchText: "", ...filter }, 10);
}

async function listTitles(filter = {}) {
  return (await listItems(filter)).map(({ document }) => document.title);
}

beforeEach(async () => {
  phone = await startPhone();
  biology = await createDocument("ebook", "Biology", [{}, {}, {}]);
  const recognition = {
    pageId: biology.pageIds[1],
    lang: "zh",
    text: "光合作用 needs chlorophyll",
  };
  await phone.records.createRecord("recognition", recognition);
  await createDocument("notes", "Русский 100%", [{ ocrText: "Verbs of motion" }]);
});

test("each document has its page count and its first page as the cover", async () => {
  expect(await listItems()).toMatchObject([
    { pageCount: 1, match: null },
    { pageCount: 3, cover: { id: biology.pageIds[0] } },
  ]);
});

test("the cover is the first live page of the stored order", async () => {
  await savePageOrder(phone.scope, biology.documentId, biology.pageIds.toReversed());
  await phone.records.deleteRecords("page", [biology.pageIds[2]]);
  expect(await listItems({ kind: "ebook" })).toMatchObject([{ cover: { id: biology.pageIds[1] } }]);
});

test("adding a page moves its document to the top", async () => {
  phone.clockErrorMs += 1_000;
  await phone.records.createRecord("page", { documentId: biology.documentId, order: 3 });
  expect(await listTitles()).toEqual(["Biology", "Русский 100%"]);
});

test.each([
  ["русский", ["Русский 100%"]],
  ["MOTION", ["Русский 100%"]],
  ["光合", ["Biology"]],
  ["biology chlorophyll", ["Biology"]],
  ["biology motion", []],
  ["%", ["Русский 100%"]],
  ["*", []],
])("searching for %s finds %j", async (searchText, expectedTitles) => {
  expect(await listTitles({ searchText })).toEqual(expectedTitles);
});

test("a search returns the page that matched", async () => {
  const [{ match }] = await listItems({ searchText: "chlorophyll" });
  expect(match).toEqual({ pageId: biology.pageIds[1], text: expect.stringContaining("光合作用") });
});
