import { once } from "node:events";

import { onTestFinished, vi } from "vitest";
import { WebSocket } from "ws";

/** Opens a socket that records its frames, and closes it when the test ends. */
export async function openRawSocket(server) {
  const socket = new WebSocket(`${server.url.replace("http", "ws")}/ws`);
  const frames = [];
  socket.on("message", (data: Buffer) => frames.push(JSON.parse(data.toString())));
  const closeCode = new Promise((resolve) => socket.on("close", resolve));
  onTestFinished(() => socket.terminate());
  await once(socket, "open");

  const sendFrame = (frame) => socket.send(JSON.stringify(frame));

  /** Resolves with the first frame of `type` that satisfies `predicate`, past or future. */
  const waitForFrame = (type, predicate = (_frame) => true) =>
    vi.waitUntil(() => frames.find((frame) => frame.type === type && predicate(frame)), {
      timeout: 10_000,
      interval: 10,
    });

  return { frames, closeCode, sendFrame, waitForFrame, close: () => socket.close() };
}

/** Opens a socket that is signed in as `user` and subscribed to `topics`. */
export async function openSocket(server, user, ...topics) {
  const socket = await openRawSocket(server);
  socket.sendFrame({ type: "auth", token: user.token });
  await socket.waitForFrame("ready");
  for (const topic of topics) {
    socket.sendFrame({ type: "subscribe", topic });
    await socket.waitForFrame("subscribed", (frame) => frame.topic === topic);
  }
  return socket;
}
