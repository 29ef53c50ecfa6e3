import { fireEvent, screen } from "@testing-library/react-native";

import { buildPage } from "./builders/common";
import { buildMovie } from "./builders/movies";
import { createTestApp } from "./test-app";

export const anora = buildMovie();

/** An app on 28 November 2026 whose journal holds `entries` and whose catalog holds Anora. */
export function createJournalApp(entries = []) {
  const app = createTestApp();
  jest.setSystemTime(new Date(2026, 10, 28, 20));
  app.api.respond("listJournal", buildPage(entries));
  app.api.respond("searchMovies", buildPage([anora]));
  app.api.respond("saveJournalEntry");
  return app;
}

export async function addHalfStars(count) {
  for (let index = 0; index < count; index++) {
    await fireEvent(screen.getByLabelText("Rating"), "accessibilityAction", {
      nativeEvent: { actionName: "increment" },
    });
  }
}
