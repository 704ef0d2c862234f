import { once } from "node:events";
import type { AddressInfo, Server } from "node:net";

const LOOPBACK_ADDRESS = "127.0.0.1";

interface Listenable {
  listen(port: number, host: string): Server;
}

/** Starts `server` on a free port, and returns its `host:port`. */
export async function listenOnLoopback(server: Listenable): Promise<string> {
  const listener = server.listen(0, LOOPBACK_ADDRESS);
  await once(listener, "listening");
  return `${LOOPBACK_ADDRESS}:${(listener.address() as AddressInfo).port}`;
}
