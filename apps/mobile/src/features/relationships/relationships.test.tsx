import { buildPage } from "@test/builders/common";
import { buildUser } from "@test/builders/users";
import { createTestApp, pressControl } from "@test/test-app";
import { screen } from "@testing-library/react-native";

const maya = buildUser("Maya");

async function openMembers(isFollowing) {
  const app = createTestApp();
  app.api.respond("searchUsers", buildPage([{ ...maya, isFollowing }]));
  await app.open("/search?view=members");
  return app;
}

test("shows a follow before the list has been refetched", async () => {
  const { api } = await openMembers(false);
  api.respond("followUser");
  api.respond("searchUsers", () => new Promise(() => {}));

  await pressControl("Follow Maya");

  expect(screen.getByRole("button", { name: "Following Maya" })).toBeOnTheScreen();
});

test("still offers Follow after a refusal", async () => {
  const { api } = await openMembers(false);
  api.refuse("followUser", 403, "You can't follow this member");

  await pressControl("Follow Maya");

  expect(screen.getByText("You can't follow this member")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Follow Maya" })).toBeOnTheScreen();
});

test("unfollows a followed member", async () => {
  const { api } = await openMembers(true);

  await pressControl("Following Maya");

  expect(api.listRequests("unfollowUser")).toMatchObject([{ params: { id: maya.id } }]);
});

test("removes an unblocked member from the blocked list", async () => {
  const { api, open } = createTestApp();
  api.respond("listBlockedUsers", buildPage([maya]));
  api.respond("unblockUser", () => api.respond("listBlockedUsers", buildPage([])));
  await open("/settings/blocked");

  await pressControl("Unblock Maya");

  expect(screen.getByText("You haven't blocked anyone")).toBeOnTheScreen();
});
