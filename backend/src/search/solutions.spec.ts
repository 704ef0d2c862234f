import { listBankRecords } from "@dogear/curriculum";
import { renderPhoto } from "@dogear/dev-server/sample-photos/render-photo";
import { createGuestClient } from "../../../test/support/test-accounts";
import { setUpTestServer } from "../../../test/support/test-server";

const server = setUpTestServer();

async function searchText(text: string) {
  const { body } = await createGuestClient(server).post("/search").send({ text });
  return body;
}

async function searchPhoto(source: string) {
  const photo = await renderPhoto(source, { width: 600 });
  const { body } = await createGuestClient(server).post("/search").attach("photo", photo, "a.jpg");
  return body;
}

function findRecord(familyId: string) {
  for (const record of listBankRecords()) if (record.id.startsWith(familyId)) return record;
  throw new Error(`No record has the family ${familyId}.`);
}

test("works a family's question that the bank lacks", async () => {
  const { stem, answer } = findRecord("chickens-and-rabbits");
  expect(await searchText(stem)).toMatchObject({ matches: [], solution: { answer } });
});

test("works a pasted formula", async () => {
  const { solution } = await searchText("$\\frac{x+1}{2}=3$");
  expect(solution).toMatchObject({ answer: "$x = 5$", needsConfirmation: false });
});

test("answers a clear photo of fractions without asking", async () => {
  const { solution } = await searchPhoto("计算：$\\dfrac{1}{2}\\div\\dfrac{3}{4}$");
  expect(solution).toMatchObject({ answer: "$\\frac{2}{3}$", needsConfirmation: false });
});

test("asks first when a photo's question number could be part of a decimal", async () => {
  const { solution } = await searchPhoto("3. 25×4+16");
  expect(solution).toMatchObject({ answer: "$116$", needsConfirmation: true });
});

test("asks first when a typed question number could be part of a decimal", async () => {
  expect((await searchText("3. 14×2")).solution.needsConfirmation).toBe(true);
});

test.each([
  ["a tower of powers", "9^9^9^9"],
  ["a thousand nested brackets", `${"(".repeat(1000)}1+1${")".repeat(1000)}`],
  ["5,000 digits", "9".repeat(5000)],
])("still answers a search for %s", async (_name, text) => {
  expect(await searchText(text)).toMatchObject({ matches: [], solution: null });
});
