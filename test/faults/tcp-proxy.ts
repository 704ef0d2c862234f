import { listenOnLoopback } from "@dogear/dev-server/listen-on-loopback";
import { connect, createServer, type NetConnectOpts, type Socket } from "node:net";
import { Client } from "pg";

/** Forwards loopback connections to `target`, and simulates the loss of that target. */
class TcpProxy {
  private state: "connected" | "disconnected" | "stalled" = "connected";
  private trigger?: { text: string; resolve: () => void };
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer({ noDelay: true }, (client) => this.acceptClient(client));

  constructor(private readonly target: NetConnectOpts) {}

  /** Returns the proxy's `host:port`. */
  start(): Promise<string> {
    return listenOnLoopback(this.server);
  }

  /** Closes current and new connections, as a stopped server does. */
  disconnect(): void {
    this.state = "disconnected";
    for (const socket of this.sockets) socket.destroy();
  }

  /** Discards all data and closes nothing, as a network partition does. */
  stall(): void {
    this.state = "stalled";
  }

  reconnect(): void {
    if (this.state === "stalled") this.disconnect();
    this.state = "connected";
  }

  /** Stalls instead of forwarding the next chunk from a client that contains `text`. */
  stallAt(text: string): Promise<void> {
    return new Promise((resolve) => (this.trigger = { text, resolve }));
  }

  async disconnectAt(text: string): Promise<void> {
    await this.stallAt(text);
    this.disconnect();
  }

  stop(): void {
    this.disconnect();
    this.server.close();
  }

  private acceptClient(client: Socket): void {
    if (this.state === "disconnected") return void client.destroy();
    const target = connect(this.target).setNoDelay();
    client.on("data", (chunk) => this.checkTrigger(chunk));
    this.forwardData(client, target);
    this.forwardData(target, client);
  }

  private checkTrigger(chunk: Buffer): void {
    if (!this.trigger || !chunk.includes(this.trigger.text)) return;
    this.stall();
    this.trigger.resolve();
    this.trigger = undefined;
  }

  private forwardData(source: Socket, destination: Socket): void {
    this.sockets.add(source);
    source.on("data", (chunk) => this.state === "connected" && destination.write(chunk));
    source.on("error", () => destination.destroy());
    source.on("close", () => {
      this.sockets.delete(source);
      destination.end();
    });
  }
}

export interface ProxiedService {
  proxy: TcpProxy;
  /** The service's URL through the proxy. */
  url: string;
}

export async function startProxy(serviceUrl: string): Promise<ProxiedService> {
  const url = new URL(serviceUrl);
  const proxy = new TcpProxy({ host: url.hostname, port: Number(url.port) });
  url.host = await proxy.start();
  return { proxy, url: url.href };
}

/** `databaseUrl` can name a Unix socket. */
export async function startDatabaseProxy(databaseUrl: string): Promise<ProxiedService> {
  const { host, port } = new Client(databaseUrl);
  const proxy = new TcpProxy(
    host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const url = new URL(databaseUrl);
  url.host = await proxy.start();
  url.searchParams.delete("host");
  url.searchParams.delete("port");
  return { proxy, url: url.href };
}
