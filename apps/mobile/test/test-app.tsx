import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";

import { currentUser } from "./builders/users";
import { FakeApi } from "./fake-api";
import { createFakeServices } from "./fake-services";
import { FakeSocketServer } from "./fake-socket-server";

// expo-router's testing library installs a Reanimated mock that lacks what the lists and sheets use.
// The app's modules are required after this line, so that they load the real one.
jest.dontMock("react-native-reanimated");
const { router } = require("expo-router");
const { features } = require("@/features");
const { createRuntime } = require("@/shared/runtime/create-runtime");
const { RuntimeContext } = require("@/shared/runtime/runtime");
const { startSession } = require("@/shared/session/session");

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses a control, and lets the requests that it starts finish. */
export async function pressControl(name, role = "button") {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(50);
}

/** The whole app on fake services. Give `api` its responses, then call `open`. */
export function createTestApp(serviceOverrides = {}) {
  jest.useFakeTimers();
  const api = new FakeApi();
  const socketServer = new FakeSocketServer();
  const services = { ...createFakeServices(api, socketServer), ...serviceOverrides };

  async function launchApp(url, user) {
    const runtime = createRuntime(services, features);
    await runtime.restoration;
    if (user) {
      api.respond("getCurrentUser", user);
      await startSession(runtime, { token: "test-token", user });
    }
    const wrapper = ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>;
    const result = await renderRouter("./src/app", { initialUrl: url, wrapper });
    Object.assign(app, { runtime, getPathname: () => result.getPathname() });
    await advanceTime(50);
  }

  const app = {
    api,
    socketServer,
    services,

    /** Pass `user: null` to start signed out. */
    open: (url, { user = currentUser } = {}) => launchApp(url, user),

    async navigate(url) {
      await act(() => router.navigate(url));
      await advanceTime(50);
    },

    flushStorage: () => act(() => app.runtime.persistor.flush()),

    /** Ends the process and starts a new one on the same storage. */
    async restart(url) {
      await app.flushStorage();
      await screen.unmount();
      await launchApp(url, null);
    },

    async setOffline(isOffline) {
      api.isOffline = socketServer.isOffline = isOffline;
      await act(() => services.watchNetwork.mock.lastCall?.[0](!isOffline));
      await advanceTime(50);
    },

    async publishEvent(topic, event) {
      await act(() => socketServer.publishEvent(topic, event));
      await advanceTime(50);
    },
  };
  return app;
}
