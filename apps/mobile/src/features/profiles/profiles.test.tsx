import { buildPage } from "@test/builders/common";
import { buildMovie } from "@test/builders/movies";
import { buildProfile } from "@test/builders/profiles";
import { buildUser, currentUser } from "@test/builders/users";
import { createTestApp, pressControl } from "@test/test-app";
import { fireEvent, screen } from "@testing-library/react-native";

const maya = buildUser("Maya");
const heat = buildMovie({ title: "Heat" });
const jaws = buildMovie({ title: "Jaws" });

async function openWithProfile(url, overrides = {}) {
  const app = createTestApp();
  app.api.respond("getProfile", buildProfile(overrides));
  app.api.respond("updateCurrentUser", currentUser);
  await app.open(url);
  return app;
}

describe("own profile", () => {
  test("shows the saved profile read-only after an offline restart", async () => {
    const app = await openWithProfile("/settings", { logline: "One projectionist." });

    await app.setOffline(true);
    await app.restart("/profile");

    expect(screen.getByText("One projectionist.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Edit profile" })).toBeDisabled();
  });

  test("opens the followers from their count", async () => {
    const app = await openWithProfile("/profile");
    app.api.respond("listFollowers", buildPage([{ ...maya, isFollowing: false }]));

    await pressControl("128 followers");

    expect(await screen.findByText("@maya")).toBeOnTheScreen();
  });
});

describe("Edit profile", () => {
  test("saves the edited text", async () => {
    const app = await openWithProfile("/profile/edit");

    await fireEvent.changeText(screen.getByLabelText("Bio"), "Third row.");
    await pressControl("Save");

    expect(app.api.listBodies("updateCurrentUser")).toEqual([
      { displayName: "Sam", handle: "sam", logline: "", bio: "Third row." },
    ]);
  });

  test("stays open when the server refuses the handle", async () => {
    const app = await openWithProfile("/profile/edit");
    app.api.refuse("updateCurrentUser", 409, "That handle is taken");

    await pressControl("Save");

    await screen.findByText("That handle is taken");
    expect(app.getPathname()).toBe("/profile/edit");
  });

  test("shows the limit under a bio of 301 characters", async () => {
    await openWithProfile("/profile/edit");

    await fireEvent.changeText(screen.getByLabelText("Bio"), "a".repeat(301));
    await pressControl("Save");

    expect(screen.getByText("Use 300 characters or fewer")).toBeOnTheScreen();
  });

  test("opens the photo library only when an image is edited", async () => {
    const { services } = await openWithProfile("/profile/edit");
    expect(services.pickImage).not.toHaveBeenCalled();

    await pressControl("Change photo");

    expect(services.pickImage).toHaveBeenCalledTimes(1);
  });

  test("shows the server's refusal of an image", async () => {
    const app = await openWithProfile("/profile/edit");
    app.services.pickImage.mockResolvedValue({
      uri: "file:///image.jpg",
      name: "image.jpg",
      type: "image/jpeg",
    });
    app.api.refuse("uploadProfileImage", 413, "Choose a picture under 8 MB");

    await pressControl("Change banner");

    expect(screen.getByText("Choose a picture under 8 MB")).toBeOnTheScreen();
  });
});

describe("Top 4", () => {
  test("saves a new order", async () => {
    const app = await openWithProfile("/profile/top-movies", { topMovies: [heat, jaws] });

    await fireEvent(screen.getByTestId("drag-list"), "reorder", { from: 1, to: 0 });
    await pressControl("Save");

    expect(app.api.listBodies("updateCurrentUser")).toEqual([{ top4: [jaws.id, heat.id] }]);
  });

  test("appends a search result", async () => {
    const app = await openWithProfile("/profile/top-movies", { topMovies: [heat] });
    app.api.respond("searchMovies", buildPage([jaws]));

    await fireEvent.changeText(screen.getByLabelText("Search for a film to add"), "jaws");
    await fireEvent.press(await screen.findByRole("button", { name: /Jaws/ }));
    await pressControl("Save");

    expect(app.api.listBodies("updateCurrentUser")).toEqual([{ top4: [heat.id, jaws.id] }]);
  });
});

describe("another member's profile", () => {
  test("shows Following after a follow", async () => {
    const app = await openWithProfile(`/users/${maya.id}`, maya);
    app.api.respond("followUser", () =>
      app.api.respond("getProfile", buildProfile({ ...maya, isFollowing: true })),
    );

    await pressControl("Follow Maya");

    expect(screen.getByRole("button", { name: "Following Maya" })).toBeOnTheScreen();
  });

  test("offers Unblock after a confirmed block", async () => {
    const app = await openWithProfile(`/users/${maya.id}`, maya);
    app.api.respond("blockUser", () =>
      app.api.refuse("getProfile", 403, "You blocked this member"),
    );

    await pressControl("More");
    await pressControl("Block");
    await pressControl("Block");

    expect(screen.getByRole("button", { name: "Unblock" })).toBeOnTheScreen();
  });

  test("shows only earned achievements", async () => {
    const achievements = [
      { kind: "first_film", progress: 1, target: 1 },
      { kind: "films_25", progress: 3, target: 25 },
    ];

    await openWithProfile(`/users/${maya.id}`, { ...maya, achievements });

    expect(screen.getByText("Opening Credits")).toBeOnTheScreen();
    expect(screen.queryByText("Regular")).not.toBeOnTheScreen();
  });

  test("sends a report with the chosen reason", async () => {
    const app = await openWithProfile(`/users/${maya.id}`, maya);
    app.api.respond("createReport");

    await pressControl("More");
    await pressControl("Report");
    await fireEvent.press(screen.getByRole("radio", { name: "Hate speech" }));
    await pressControl("Send report");

    expect(app.api.listBodies("createReport")).toMatchObject([
      { targetType: "user", targetId: maya.id, reason: "hate" },
    ]);
  });
});
