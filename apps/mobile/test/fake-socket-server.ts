import type { ClientFrame, ServerEvent, ServerFrame } from "@draftinee/contract/socket";

/** Speaks the socket protocol in memory. It accepts every token and every subscription. */
export class FakeSocketServer {
  isOffline = false;
  /** When false, the socket stays open and answers nothing, like a dead connection. */
  isResponsive = true;
  clockOffsetMs = 0;
  connectionCount = 0;
  readonly topics = new Set<string>();
  private socket;

  readonly openSocket = () => {
    this.connectionCount++;
    this.topics.clear();
    const socket = {
      send: (text) => void Promise.resolve().then(() => this.handleFrame(JSON.parse(text))),
      close: () => {},
    };
    this.socket = socket;
    void Promise.resolve().then(() => (this.isOffline ? this.closeSocket() : socket.onopen?.()));
    return socket;
  };

  publishEvent(topic: string, event: ServerEvent) {
    if (topic.startsWith("user:") || this.topics.has(topic)) this.sendFrame({ ...event, topic });
  }

  closeSocket(code = 1006) {
    this.socket?.onclose?.({ code });
  }

  private sendFrame(frame: ServerFrame) {
    if (this.isResponsive) this.socket?.onmessage?.({ data: JSON.stringify(frame) });
  }

  private handleFrame(frame: ClientFrame) {
    switch (frame.type) {
      case "auth":
        return this.sendFrame({ type: "ready" });
      case "ping":
        return this.sendFrame({
          ...frame,
          type: "pong",
          serverTime: Date.now() + this.clockOffsetMs,
        });
      case "subscribe":
        this.topics.add(frame.topic);
        return this.sendFrame({ type: "subscribed", topic: frame.topic });
      case "unsubscribe":
        return void this.topics.delete(frame.topic);
    }
  }
}
