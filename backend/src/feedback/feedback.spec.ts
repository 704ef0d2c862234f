import { IDEMPOTENCY_KEY_HEADER } from "@dogear/contract";
import { MailCatcher } from "@dogear/dev-server/accounts/mail-catcher";
import { eq } from "drizzle-orm";
import sharp from "sharp";
import { createGuestClient } from "../../../test/support/test-accounts";
import { setUpTestServer } from "../../../test/support/test-server";
import { waitUntil } from "../../../test/support/wait-until";
import { DatabaseService } from "../database/database.service";
import { feedback } from "./feedback.schema";

const server = setUpTestServer({ LOG_LEVEL: "silent" });

function postFeedback() {
  return createGuestClient(server).post("/feedback");
}

function countStoredRows(text: string) {
  return server.app.get(DatabaseService).db.$count(feedback, eq(feedback.text, text));
}

async function waitForMail(text: string) {
  const findMail = () =>
    server.app.get(MailCatcher).messages.find((source) => source.includes(text)) ?? "";
  await waitUntil(() => findMail() !== "");
  return findMail();
}

test.each(["a", "题", "👨‍👩‍👧"])("the limit is 1,000 of %s", async (character) => {
  await postFeedback()
    .send({ text: character.repeat(1_000) })
    .expect(201);
  const response = await postFeedback().send({ text: character.repeat(1_001) });
  expect(response.body.code).toBe("TEXT_TOO_LONG");
});

test.each([" \n", "a\0b", 7, undefined])("the text %j is refused", async (text) => {
  expect((await postFeedback().send({ text })).body.code).toBe("INVALID_REQUEST");
});

test("feedback is stored at once, and mailed after the SMTP server recovers", async () => {
  server.app.get(MailCatcher).refuseNextMessage("Please add geometry");
  await postFeedback().send({ text: "Please add geometry" }).expect(201);
  expect(await countStoredRows("Please add geometry")).toBe(1);
  expect(await waitForMail("Please add geometry")).toContain("To: team@dogear.test");
});

test("the text reaches only the plain body of the mail", async () => {
  await postFeedback().send({ text: "<b>Hello</b>\r\nBcc: other@dogear.test" });
  const [headers] = (await waitForMail("<b>Hello</b>")).split("\r\n\r\n");
  expect(headers).toContain("Content-Type: text/plain");
  expect(headers).not.toContain("other@dogear.test");
});

test("a screenshot is attached to the mail", async () => {
  const screenshot = await sharp({
    create: { width: 40, height: 80, channels: 3, background: "white" },
  })
    .png()
    .toBuffer();
  await postFeedback()
    .field("text", "See the picture")
    .attach("screenshot", screenshot, "screen.png")
    .expect(201);
  expect(await waitForMail("See the picture")).toContain("filename=screenshot.jpg");
});

test("a screenshot that is not an image is refused", async () => {
  const response = await postFeedback()
    .field("text", "Broken")
    .attach("screenshot", Buffer.from("text"), "screen.png");
  expect(response.body.code).toBe("UNREADABLE_IMAGE");
});

test("a retry with the same Idempotency-Key stores nothing", async () => {
  const guest = createGuestClient(server).set(IDEMPOTENCY_KEY_HEADER, "key");
  await guest.post("/feedback").send({ text: "Sent twice" }).expect(201);
  await guest.post("/feedback").send({ text: "Sent twice" }).expect(201);
  expect(await countStoredRows("Sent twice")).toBe(1);
});
