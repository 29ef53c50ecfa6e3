import { act, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { Age } from "./age";

test("advances while it stays mounted", async () => {
  jest.useFakeTimers({ now: new Date("2026-11-28T20:00:00Z") });
  await render(
    <Text>
      <Age timestamp="2026-11-28T20:00:00Z" />
    </Text>,
  );

  await act(() => jest.advanceTimersByTime(5 * 60_000));

  expect(screen.getByText("5m")).toBeOnTheScreen();
});
