import { listenOnLoopback } from "@dogear/dev-server/listen-on-loopback";
import express from "express";
import { createServer } from "node:http";

/** Starts a server with S3's single-part PUT, GET and DELETE. It checks no signature. */
export async function startS3StandIn() {
  const contentsByPath = new Map<string, Buffer>();
  const app = express()
    // In this mode, Express does not print the error of an aborted upload.
    .set("env", "test")
    .put("/*path", express.raw({ type: () => true, limit: "5mb" }), (request, response) => {
      contentsByPath.set(request.path, request.body);
      response.set("ETag", '"etag"').end();
    })
    .get("/*path", (request, response) => response.send(contentsByPath.get(request.path)))
    .delete("/*path", (request, response) => {
      contentsByPath.delete(request.path);
      response.sendStatus(204);
    });
  const server = createServer(app);
  return {
    url: `http://access-key:secret-key@${await listenOnLoopback(server)}/dogear`,
    stop: () => server.close(),
  };
}

/** Converts `http://ACCESS_KEY:SECRET_KEY@HOST:PORT/BUCKET` to the server's settings. */
export function getS3Environment(bucketUrl: string) {
  const { origin, username, password, pathname } = new URL(bucketUrl);
  return {
    S3_ENDPOINT: origin,
    S3_ACCESS_KEY: username,
    S3_SECRET_KEY: password,
    S3_BUCKET: pathname.slice(1),
    S3_REGION: "us-east-1",
  };
}
