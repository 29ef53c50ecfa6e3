/** A sample's error is at most half of its round trip, so a slow one replaces no earlier sample. */
const MAX_RELIABLE_ROUND_TRIP_MS = 1000;

/** The server's time, whatever the phone's clock is set to. */
export class ServerClock {
  private offsetMs: number | undefined;
  private readonly listeners = new Set<(offsetMs: number) => void>();

  recordSample(sentAt: number, serverTime: number): void {
    const roundTripMs = Date.now() - sentAt;
    if (this.offsetMs !== undefined && roundTripMs > MAX_RELIABLE_ROUND_TRIP_MS) return;
    this.offsetMs = Math.round(serverTime - (sentAt + roundTripMs / 2));
    for (const listener of this.listeners) listener(this.offsetMs);
  }

  /** Calls `listener` with the server's time minus the phone's. Returns an unsubscribe function. */
  subscribe(listener: (offsetMs: number) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Returns epoch milliseconds. */
  getTime(): number {
    return Date.now() + (this.offsetMs ?? 0);
  }
}
