import { buildPage } from "@test/builders/common";
import { buildMovie } from "@test/builders/movies";
import { buildMovieDetail } from "@test/builders/social";
import { buildUser } from "@test/builders/users";
import { createTestApp, pressControl } from "@test/test-app";
import { fireEvent, screen } from "@testing-library/react-native";

const movie = buildMovieDetail({
  credits: [
    { id: "baker", name: "Sean Baker", role: "director", photoUrl: null },
    { id: "madison", name: "Mikey Madison", role: "actor", photoUrl: null },
  ],
  friendRatings: [{ user: buildUser("Priya"), rating: 4.5 }],
});

async function openMovie() {
  const app = createTestApp();
  app.api.respond("getMovie", movie);
  await app.open(`/movies/${movie.id}`);
  await screen.findByText("Letterboxd");
  return app;
}

test("offers all six actions", async () => {
  await openMovie();

  const name = /^(Log this film|Rate|Review|Add to watchlist|Add to list|Thought)$/;
  expect(screen.getAllByRole("button", { name })).toHaveLength(6);
});

test("shows the aggregate with one decimal", async () => {
  await openMovie();

  expect(screen.getByText("77.0")).toBeOnTheScreen();
});

test("shows a friend's rating", async () => {
  await openMovie();

  expect(screen.getByLabelText("4.5 out of 5 stars")).toBeOnTheScreen();
});

test.each([
  ["Sean Baker", "/filmmakers/baker"],
  ["Mikey Madison", "/filmmakers/madison"],
])("the credit %s opens %s", async (name, expected) => {
  const app = await openMovie();

  await pressControl(new RegExp(name), "link");

  expect(app.getPathname()).toBe(expected);
});

test("shares the film's link", async () => {
  const { services } = await openMovie();

  await pressControl("Share film");

  expect(services.shareText).toHaveBeenCalledWith(
    `Anora on Draftinee: ${services.apiUrl}/s/movies/${movie.id}`,
  );
});

test("posts a Thought about the film", async () => {
  const app = await openMovie();

  await pressControl("Thought");
  await fireEvent.changeText(screen.getByLabelText("Your thought"), "Igor deserved a coat.");
  await pressControl("Post thought");

  expect(app.api.listBodies("createThought")).toMatchObject([
    { subjectType: "movie", subjectId: movie.id, body: "Igor deserved a coat." },
  ]);
});

test("offers Log with no connection for a film whose details never loaded", async () => {
  const app = createTestApp();
  app.api.respond("searchMovies", buildPage([buildMovie({ id: movie.id })]));
  await app.open("/search");
  await screen.findByText("Anora");

  await app.setOffline(true);
  await app.navigate(`/movies/${movie.id}`);

  await screen.findByText(/You can still log/);
  expect(screen.getByRole("button", { name: "Log this film" })).toBeEnabled();
});
