import { FakeSocketServer } from "@test/fake-socket-server";

import { SocketClient } from "./socket-client";

async function startClient() {
  jest.useFakeTimers();
  jest.spyOn(Math, "random").mockReturnValue(1);
  const server = new FakeSocketServer();
  const client = new SocketClient(server.openSocket);
  const onUnauthorized = jest.fn();
  client.start({ token: "token", onReady: () => {}, onUnauthorized });
  await jest.advanceTimersByTimeAsync(0);
  return { client, server, onUnauthorized };
}

afterEach(() => jest.restoreAllMocks());

test("doubles the delay between reconnect attempts", async () => {
  const { server } = await startClient();
  server.isOffline = true;
  server.closeSocket();

  const connectionCounts = [];
  for (const elapsedMs of [499, 1, 999, 1, 1999, 1]) {
    await jest.advanceTimersByTimeAsync(elapsedMs);
    connectionCounts.push(server.connectionCount);
  }

  expect(connectionCounts).toEqual([1, 2, 2, 3, 3, 4]);
});

test("subscribes again after reconnecting", async () => {
  const { client, server } = await startClient();
  const statuses = [];
  client.subscribe("draft:1", { onStatusChange: (status) => statuses.push(status) });
  await jest.advanceTimersByTimeAsync(0);

  server.closeSocket();
  await jest.advanceTimersByTimeAsync(500);

  expect(statuses).toEqual(["subscribed", "disconnected", "subscribed"]);
});

test("replaces a socket that stops answering pings", async () => {
  const { server } = await startClient();

  server.isResponsive = false;
  await jest.advanceTimersByTimeAsync(19_000);

  expect(server.connectionCount).toBe(2);
});

test("keeps a topic while it has another listener", async () => {
  const { client, server } = await startClient();
  client.subscribe("draft:1", {});

  client.subscribe("draft:1", {})();
  await jest.advanceTimersByTimeAsync(0);

  expect([...server.topics]).toEqual(["draft:1"]);
});

test("reports a refused token", async () => {
  const { server, onUnauthorized } = await startClient();

  server.closeSocket(4401);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});
