import { advanceTime, createTestApp } from "@test/test-app";
import { screen } from "@testing-library/react-native";

test("shows the providers once an unreachable server answers", async () => {
  const { api, open } = createTestApp();
  api.respond("getSignInOptions", { providers: ["apple"] });
  api.isOffline = true;
  await open("/sign-in", { user: null });

  api.isOffline = false;
  await advanceTime(5100);

  expect(screen.getByText("Continue with Apple")).toBeOnTheScreen();
});
