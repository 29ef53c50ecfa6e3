import { buildMovieDetail } from "@test/builders/social";
import { createTestApp, pressControl } from "@test/test-app";
import { fireEvent, screen } from "@testing-library/react-native";

async function leaveEditedReview() {
  const app = createTestApp();
  const movie = buildMovieDetail();
  app.api.respond("getMovie", movie);
  await app.open(`/movies/${movie.id}`);
  await app.navigate(`/reviews/new?movieId=${movie.id}`);
  await fireEvent.changeText(screen.getByLabelText("Your review"), "A delight");
  await pressControl("Back");
  return app;
}

test("asks before leaving a form whose only change is typed text", async () => {
  await leaveEditedReview();

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test("keeps the text after Cancel", async () => {
  await leaveEditedReview();

  await pressControl("Cancel");

  expect(screen.getByDisplayValue("A delight")).toBeOnTheScreen();
});

test("leaves after Discard", async () => {
  const app = await leaveEditedReview();

  await pressControl("Discard");

  expect(app.getPathname()).toMatch(/^\/movies\//);
});
