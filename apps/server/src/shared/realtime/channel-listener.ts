import { HEARTBEAT_INTERVAL_MS } from "@draftinee/contract/socket";
import pg from "pg";

import type { ServerContext } from "../context";
import { listenToChannel } from "./realtime-queries";
import type { ChannelMessage } from "./topics";

const RECONNECT_DELAY_MS = 500;

type Handlers = { onMessage(message: ChannelMessage): void; onDisconnect(): void };

/** Holds the process's LISTEN connection, and reopens it when it drops. */
export class ChannelListener {
  isListening = false;
  private client: pg.Client | undefined;
  private timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly context: ServerContext,
    private readonly handlers: Handlers,
  ) {}

  async connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.context.config.DATABASE_URL,
      application_name: "draftinee-listener",
      connectionTimeoutMillis: HEARTBEAT_INTERVAL_MS,
      query_timeout: HEARTBEAT_INTERVAL_MS,
    });
    this.client = client;
    client.on("error", (error) => this.reconnect(client, error));
    client.on("notification", ({ payload = "" }) => this.handlers.onMessage(JSON.parse(payload)));
    await client.connect().then(
      () => this.renewListen(client),
      (error: unknown) => this.reconnect(client, error),
    );
  }

  async close(): Promise<void> {
    const { client } = this;
    this.client = undefined;
    this.isListening = false;
    clearTimeout(this.timer);
    await client?.end();
  }

  /** LISTEN is idempotent, so repeating it detects a connection that failed without an error. */
  private async renewListen(client: pg.Client): Promise<void> {
    await listenToChannel(client).catch((error: unknown) => this.reconnect(client, error));
    if (client !== this.client) return;
    this.isListening = true;
    this.timer = setTimeout(() => void this.renewListen(client), HEARTBEAT_INTERVAL_MS);
  }

  private reconnect(failedClient: pg.Client, error: unknown): void {
    // A terminated client reports its failure more than once.
    if (failedClient !== this.client) return;
    this.context.logger.warn({ err: error }, "LISTEN connection failed");
    void this.close();
    this.handlers.onDisconnect();
    this.timer = setTimeout(() => void this.connect(), RECONNECT_DELAY_MS);
  }
}
