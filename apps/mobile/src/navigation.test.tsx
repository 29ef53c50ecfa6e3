import { createTestApp, pressControl } from "@test/test-app";
import { act, fireEvent, screen } from "@testing-library/react-native";

test("opens one screen for a double tap", async () => {
  const app = createTestApp();
  await app.open("/settings");
  const row = screen.getByRole("button", { name: /About/ });

  await act(async () => {
    await fireEvent.press(row);
    await fireEvent.press(row);
  });
  await pressControl("Back");

  expect(app.getPathname()).toBe("/settings");
});
