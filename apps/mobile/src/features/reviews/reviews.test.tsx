import { buildReply, buildReplyPage, buildReview } from "@test/builders/social";
import { currentUser } from "@test/builders/users";
import { advanceTime, createTestApp, pressControl } from "@test/test-app";
import { fireEvent, screen } from "@testing-library/react-native";

async function openReview(review, overrides = {}) {
  const app = createTestApp();
  const page = buildReplyPage(review, [buildReply(review, "The ending!")]);
  app.api.respond("listReplies", { ...page, ...overrides });
  await app.open(`/reviews/${review.id}`);
  await screen.findByText(/reviewed/);
  return app;
}

async function openEditor() {
  const app = createTestApp();
  await app.open("/reviews/new?movieId=movie-1");
  return app;
}

async function sendReply(text) {
  await fireEvent.changeText(screen.getByLabelText("Write a reply"), text);
  await pressControl("Send reply");
}

test("acceptance 11: shows no reply field when nobody may reply", async () => {
  await openReview(buildReview({ replyPolicy: "nobody" }), { canReply: false });

  expect(screen.getByText("Replies to this review are turned off.")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Write a reply")).toBeNull();
});

test("tells a non-follower how to reply", async () => {
  await openReview(buildReview({ replyPolicy: "followers" }), { canReply: false });

  expect(screen.getByText("Follow Priya to reply.")).toBeOnTheScreen();
});

test("hides the replies of an unrevealed spoiler", async () => {
  await openReview(buildReview({ spoiler: true }));

  expect(screen.queryByText("The ending!", { includeHiddenElements: true })).toBeNull();
});

test("clears the field after a reply is sent", async () => {
  const app = await openReview(buildReview());
  app.api.respond("createReply");

  await sendReply("Agreed.");

  expect(screen.getByLabelText("Write a reply")).toHaveDisplayValue("");
});

test("keeps text that is typed while a reply is being sent", async () => {
  const app = await openReview(buildReview());
  app.api.respond("createReply", () => new Promise((resolve) => setTimeout(resolve, 1000)));
  await sendReply("Agreed.");

  await fireEvent.changeText(screen.getByLabelText("Write a reply"), "Agreed. And the score");
  await advanceTime(1000);

  expect(screen.getByLabelText("Write a reply")).toHaveDisplayValue("And the score");
});

test("confirms a reply that an unrevealed spoiler hides", async () => {
  const app = await openReview(buildReview({ spoiler: true }));
  app.api.respond("createReply");

  await sendReply("Agreed.");

  expect(screen.getByText("Reply posted")).toBeOnTheScreen();
});

test("gives each reply its own id", async () => {
  const app = await openReview(buildReview());
  app.api.respond("createReply");

  await sendReply("First");
  await sendReply("Second");

  const [first, second] = app.api.listBodies("createReply");
  expect(second.id).not.toBe(first.id);
});

test("retries a failed reply with the same text and id", async () => {
  const app = await openReview(buildReview());
  app.api.refuse("createReply", 503, "Try again");

  await sendReply("Agreed.");
  await pressControl("Send reply");

  const [first, second] = app.api.listBodies("createReply");
  expect(second).toEqual({ id: first.id, body: "Agreed." });
});

test.each([
  ["Review by Priya", "Report review"],
  ["Reply by Theo", "Report reply"],
])("the menu %s leads to the report screen", async (menuLabel, actionLabel) => {
  const app = await openReview(buildReview());

  await pressControl(menuLabel);
  await pressControl(actionLabel);

  expect(app.getPathname()).toBe("/report");
});

test("lets the review's author delete a reply after confirming", async () => {
  const app = await openReview(buildReview({ user: currentUser }));
  app.api.respond("deleteReply");

  await pressControl("Reply by Theo");
  await pressControl("Delete reply");
  await screen.findByText("Delete this reply?");
  await pressControl("Delete reply");

  expect(app.api.listRequests("deleteReply")).toHaveLength(1);
});

test("leaves the screen after its author deletes the review", async () => {
  const app = await openReview(buildReview({ user: currentUser }));
  app.api.respond("deleteReview");

  await pressControl("Review by Sam");
  await pressControl("Delete review");
  await screen.findByText("Delete this review?");
  await pressControl("Delete review");

  expect(app.getPathname()).toBe("/");
});

test("saves an edit with the review's existing options", async () => {
  const review = buildReview({ user: currentUser, replyPolicy: "followers" });
  const app = await openReview(review);
  app.api.respond("getReview", review);

  await pressControl("Review by Sam");
  await pressControl("Edit review");
  await fireEvent.changeText(await screen.findByLabelText("Your review"), "Loudly devastating.");
  await pressControl("Save changes");

  expect(app.api.listBodies("updateReview")).toEqual([
    { body: "Loudly devastating.", spoiler: false, replyPolicy: "followers" },
  ]);
});

describe("an imported review over the length limit", () => {
  let app;

  beforeEach(async () => {
    const review = buildReview({ user: currentUser, body: "x".repeat(9000) });
    app = createTestApp();
    app.api.respond("getReview", review);
    await app.open(`/reviews/${review.id}/edit`);
  });

  test("can be marked as a spoiler", async () => {
    await pressControl("Contains spoilers", "switch");
    await pressControl("Save changes");

    expect(app.api.listBodies("updateReview")).toEqual([
      { spoiler: true, replyPolicy: "everyone" },
    ]);
  });

  test("shows the limit once its text changes", async () => {
    await fireEvent.changeText(screen.getByLabelText("Your review"), "x".repeat(8999));
    await pressControl("Save changes");

    expect(screen.getByText("Use 5000 characters or fewer")).toBeOnTheScreen();
  });
});

test("posts a review with the chosen options", async () => {
  const app = await openEditor();

  await fireEvent.changeText(screen.getByLabelText("Your review"), "He was a ghost.");
  await pressControl("Contains spoilers", "switch");
  await pressControl("Nobody", "radio");
  await pressControl("Post review");

  expect(app.api.listBodies("createReview")).toMatchObject([
    { movieId: "movie-1", body: "He was a ghost.", spoiler: true, replyPolicy: "nobody" },
  ]);
});

test("shows an error under an empty review", async () => {
  await openEditor();

  await pressControl("Post review");

  expect(await screen.findByText("Write your review")).toBeOnTheScreen();
});

test("keeps the review's text when posting fails", async () => {
  const app = await openEditor();
  await app.setOffline(true);

  await fireEvent.changeText(screen.getByLabelText("Your review"), "Lovely.");
  await pressControl("Post review");

  await screen.findByText(/Can't reach Draftinee/);
  expect(screen.getByLabelText("Your review")).toHaveDisplayValue("Lovely.");
});
