import { buildPage } from "@test/builders/common";
import { buildMovie } from "@test/builders/movies";
import { buildThought } from "@test/builders/social";
import { buildUser } from "@test/builders/users";
import { advanceTime, createTestApp, pressControl } from "@test/test-app";
import { fireEvent, screen } from "@testing-library/react-native";

const anora = buildMovie({ id: "anora" });
const baker = { id: "baker", name: "Sean Baker", role: "director", photoUrl: null };

describe("Search", () => {
  async function openSearch() {
    const app = createTestApp();
    const maya = { ...buildUser("Maya"), id: "maya", isFollowing: false };
    app.api.respond("searchMovies", buildPage([anora]));
    app.api.respond("searchUsers", buildPage([maya]));
    app.api.respond("searchFilmmakers", buildPage([{ ...baker, knownFor: ["Tangerine"] }]));
    await app.open("/search");
    return app;
  }

  test.each([
    ["Movies", "/movies/anora", /Anora/],
    ["Members", "/users/maya", /@maya/],
    ["Filmmakers", "/filmmakers/baker", /Tangerine/],
  ])("a row of %s opens %s before any typing", async (segmentName, expected, rowName) => {
    const app = await openSearch();

    await pressControl(segmentName, "tab");
    await pressControl(rowName);

    expect(app.getPathname()).toBe(expected);
  });

  test("searches 300 ms after the last keystroke", async () => {
    const { api } = await openSearch();
    await pressControl("Members", "tab");

    await fireEvent.changeText(screen.getByLabelText("Search members"), "ma");
    await advanceTime(299);
    await fireEvent.changeText(screen.getByLabelText("Search members"), "maya");
    await advanceTime(300);

    expect(api.listRequests("searchUsers").map(({ query }) => query.query)).toEqual(["", "maya"]);
  });

  test("keeps the query when the segment changes", async () => {
    const { api } = await openSearch();
    await fireEvent.changeText(screen.getByLabelText("Search films"), "baker");
    await advanceTime(300);

    await pressControl("Filmmakers", "tab");

    expect(api.listRequests("searchFilmmakers")).toMatchObject([{ query: { query: "baker" } }]);
  });
});

describe("Filmmaker detail", () => {
  beforeEach(async () => {
    const app = createTestApp();
    const filmography = [
      { ...anora, roles: ["director"], isWatched: true },
      { ...buildMovie({ title: "Tangerine" }), roles: ["director"], isWatched: false },
    ];
    app.api.respond("getFilmmaker", { ...baker, filmography });
    app.api.respond("listSubjectThoughts", buildPage([buildThought()]));
    await app.open("/filmmakers/baker");
  });

  test("counts the watched films of the filmography", () => {
    expect(screen.getByText("You've watched 1 of 2")).toBeOnTheScreen();
  });

  test("shows the Thoughts about the filmmaker", async () => {
    await pressControl("Thoughts", "tab");

    expect(screen.getByText("Igor deserved a coat.")).toBeOnTheScreen();
  });
});
