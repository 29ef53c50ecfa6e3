/** A sample's error is at most half of its round trip, so a slow one replaces no earlier sample. */
const MAX_RELIABLE_ROUND_TRIP_MS = 1000;

/** The server's time, whatever the phone's clock is set to. */
export class ServerClock {
  private offsetMs: number | undefined;

  recordSample(sentAt: number, serverTime: number): void {
    const roundTripMs = Date.now() - sentAt;
    if (this.offsetMs !== undefined && roundTripMs > MAX_RELIABLE_ROUND_TRIP_MS) return;
    this.offsetMs = Math.round(serverTime - (sentAt + roundTripMs / 2));
  }

  /** Returns epoch milliseconds. */
  getTime(): number {
    return Date.now() + (this.offsetMs ?? 0);
  }
}
