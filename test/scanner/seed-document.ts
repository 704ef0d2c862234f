import type { DocumentKind } from "@dogear/contract";
import sharp from "sharp";
import type { SignedInUser } from "../support/test-accounts";
import { createChange } from "../sync/sync-data";

type Client = SignedInUser["client"];

/** Uploads a finished page and its thumbnail, and returns the fields of its record. */
export async function uploadPageImage(client: Client, image: Buffer) {
  const uploadFile = async (file: Buffer): Promise<string> =>
    (await client.post("/media").attach("file", file, "page.jpg")).body.key;
  const thumbnail = await sharp(image).resize({ height: 420 }).toBuffer();
  return {
    imageKey: await uploadFile(image),
    thumbnailKey: await uploadFile(thumbnail),
    byteCount: image.length + thumbnail.length,
  };
}

/** Creates a document as another phone of the same user would. */
export async function pushDocument(
  client: Client,
  fields: { kind: DocumentKind; title: string; recoveryReason?: string },
  pageFields: object[],
) {
  const document = createChange("document", fields);
  const pages = pageFields.map((page, order) =>
    createChange("page", { documentId: document.id, order, ...page }),
  );
  await client
    .post("/sync")
    .send({ changes: [document, ...pages] })
    .expect(200, { refused: [] });
}
