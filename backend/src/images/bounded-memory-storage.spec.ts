import express from "express";
import multer from "multer";
import supertest from "supertest";
import { waitUntil } from "../../../test/support/wait-until";
import { createBoundedMemoryStorage } from "./bounded-memory-storage";

const MAX_BYTES = 500_000;

function createUploadServer() {
  const pendingResponses = [];
  const app = express()
    .use(multer({ storage: createBoundedMemoryStorage(MAX_BYTES) }).single("photo"))
    .post("/pending", (_request, response) => pendingResponses.push(response))
    .post("/answered", (request, response) => response.json({ size: request.file.buffer.length }))
    .use((error, _request, response, _next) => response.json({ code: error.code }));
  const uploadFile = async (path, byteCount) =>
    (await supertest(app).post(path).attach("photo", Buffer.alloc(byteCount), "a.jpg")).body;
  return { pendingResponses, uploadFile };
}

test("an upload gets BUSY while unanswered ones fill the limit", async () => {
  const { pendingResponses, uploadFile } = createUploadServer();
  const pendingUpload = uploadFile("/pending", 300_000);
  await waitUntil(() => pendingResponses.length === 1);
  expect(await uploadFile("/answered", 300_000)).toEqual({ code: "BUSY" });
  pendingResponses[0].end();
  await pendingUpload;
});

test.each([
  ["an answered", MAX_BYTES],
  ["a refused", MAX_BYTES + 1],
])("%s upload frees its bytes", async (_outcome, byteCount) => {
  const { uploadFile } = createUploadServer();
  await uploadFile("/answered", byteCount);
  expect(await uploadFile("/answered", MAX_BYTES)).toEqual({ size: MAX_BYTES });
});
