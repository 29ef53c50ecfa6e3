import { buildPage } from "@test/builders/common";
import { buildThought } from "@test/builders/social";
import { currentUser } from "@test/builders/users";
import { createTestApp, pressControl } from "@test/test-app";
import { fireEvent, screen } from "@testing-library/react-native";

async function openThoughts(thoughts = []) {
  const app = createTestApp();
  app.api.respond("listSubjectThoughts", buildPage(thoughts));
  await app.open("/movies/anora/thoughts");
  return app;
}

async function postThought(text) {
  await pressControl("Post a thought");
  await fireEvent.changeText(screen.getByLabelText("Your thought"), text);
  await pressControl("Post thought");
}

test("lists a posted Thought on return from the editor", async () => {
  const { api } = await openThoughts();
  api.respond("createThought", ({ body }) =>
    api.respond("listSubjectThoughts", buildPage([{ ...buildThought(currentUser), ...body }])),
  );

  await postThought("Too short.");

  expect(screen.getByText("Too short.")).toBeOnTheScreen();
});

test("shows the limit under a Thought of 501 characters", async () => {
  await openThoughts();

  await postThought("x".repeat(501));

  expect(screen.getByText("Use 500 characters or fewer")).toBeOnTheScreen();
});

test("removes the user's own Thought after a confirmation", async () => {
  const { api } = await openThoughts([buildThought(currentUser)]);
  api.respond("deleteThought", () => api.respond("listSubjectThoughts", buildPage([])));

  await pressControl("Thought by Sam");
  await pressControl("Delete thought");
  await pressControl("Delete thought");

  expect(screen.getByText("No thoughts yet")).toBeOnTheScreen();
});

test("offers Report in place of Delete on another member's Thought", async () => {
  await openThoughts([buildThought()]);

  await pressControl("Thought by Priya");

  expect(screen.getByText("Report thought")).toBeOnTheScreen();
  expect(screen.queryByText("Delete thought")).toBeNull();
});
