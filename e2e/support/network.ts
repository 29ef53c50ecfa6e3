const networksByPage = new WeakMap();

/** Routes the page's API requests and sockets through a switch that `setOffline` operates. */
export async function interceptNetwork(page, apiUrl) {
  const network = { isOffline: false, sockets: [] };
  networksByPage.set(page, network);
  await page.route(`${apiUrl}/**`, (route) =>
    network.isOffline ? route.abort() : route.fallback(),
  );
  await page.routeWebSocket("**/ws", (socket) => {
    if (network.isOffline) return socket.close();
    return void network.sockets.push(socket, socket.connectToServer());
  });
}

/** Airplane mode. The app itself still loads, as an installed one does, so a reload is a restart. */
export async function setOffline(page, isOffline) {
  const network = networksByPage.get(page);
  network.isOffline = isOffline;
  if (isOffline) await Promise.all(network.sockets.splice(0).map((socket) => socket.close()));
  await page.evaluate((type) => dispatchEvent(new Event(type)), isOffline ? "offline" : "online");
}
