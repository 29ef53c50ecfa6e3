import { buildFeedPage, buildReply, buildReplyPage, buildReview } from "@test/builders/social";
import { buildUser, currentUser } from "@test/builders/users";
import { advanceTime, createTestApp, pressControl } from "@test/test-app";
import { screen } from "@testing-library/react-native";
import { AxiosError } from "axios";

const NOW = "2027-01-08T12:00:00.000Z";

async function openFeed(responder, pendingAction = null) {
  const app = createTestApp();
  jest.setSystemTime(Date.parse(NOW));
  app.api.respond("getFeed", responder);
  app.api.respond("getPendingAction", { pendingAction });
  await app.open("/");
  return app;
}

function openPendingAction(kind, dueAt = null) {
  const pendingAction = { kind, targetId: "target", name: "Back Row Society", dueAt };
  return openFeed(buildFeedPage([buildReview()]), pendingAction);
}

test("shows who reviewed a film and when", async () => {
  await openFeed(buildFeedPage([buildReview()]));

  expect(await screen.findByRole("button", { name: /Priya ?reviewed · ?2h/ })).toBeOnTheScreen();
});

test("shows the watch date of a backdated log", async () => {
  const [item] = buildFeedPage([buildReview()]).items;
  const viewing = { movie: item.review.movie, rating: 4, rewatch: false, watchedOn: "2024-05-30" };

  await openFeed(buildFeedPage([], { items: [{ ...item, verb: "logged", viewing }] }));

  expect(await screen.findByText("Watched on May 30, 2024")).toBeOnTheScreen();
});

test("shows a like before the server answers", async () => {
  const app = await openFeed(buildFeedPage([buildReview()]));
  app.api.respond("likeActivity", () => new Promise(() => {}));

  await pressControl("Like, 14 likes");

  expect(screen.getByRole("button", { name: "Unlike, 15 likes" })).toBeOnTheScreen();
});

describe("a second tap on Like during its request", () => {
  async function tapLikeTwice() {
    const app = await openFeed(buildFeedPage([buildReview()]));
    app.api.respond("likeActivity", () => new Promise((resolve) => setTimeout(resolve, 1000)));
    app.api.respond("unlikeActivity");
    await pressControl("Like, 14 likes");
    await pressControl("Unlike, 15 likes");
    return app;
  }

  test("shows at once", async () => {
    await tapLikeTwice();

    expect(screen.getByRole("button", { name: "Like, 14 likes" })).toBeOnTheScreen();
  });

  test("does not overtake the first request", async () => {
    const app = await tapLikeTwice();

    expect(app.api.listRequests("unlikeActivity")).toHaveLength(0);
  });

  test("is sent when the first request ends", async () => {
    const app = await tapLikeTwice();

    await advanceTime(1000);

    expect(app.api.listRequests("unlikeActivity")).toHaveLength(1);
  });
});

test("reverts a refused like and shows the refusal", async () => {
  const app = await openFeed(buildFeedPage([buildReview()]));
  app.api.refuse("likeActivity", 404, "That post is no longer available");

  await pressControl("Like, 14 likes");

  await screen.findByText("That post is no longer available");
  expect(screen.getByRole("button", { name: "Like, 14 likes" })).toBeOnTheScreen();
});

test("counts a like once when the server's data includes it", async () => {
  const review = buildReview();
  const app = await openFeed(buildFeedPage([review]));
  app.api.respond("likeActivity");
  app.api.respond("listReplies", buildReplyPage({ ...review, likeCount: 15, isLiked: true }));

  await pressControl("Like, 14 likes");
  await pressControl("Replies, 0 replies");

  await screen.findByText("No replies yet.");
  expect(screen.getByRole("button", { name: "Unlike, 15 likes" })).toBeOnTheScreen();
});

test("shows the new reply count on return from a review", async () => {
  const review = buildReview();
  const app = await openFeed(buildFeedPage([review]));
  app.api.respond("listReplies", buildReplyPage(review, [buildReply(review, "Agreed.")]));

  await pressControl("Replies, 0 replies");
  await screen.findByText("Agreed.");
  await pressControl("Back");

  expect(await screen.findByRole("button", { name: "Replies, 1 reply" })).toBeOnTheScreen();
});

test("renders no spoiler text, even as a hidden element", async () => {
  await openFeed(buildFeedPage([buildReview({ spoiler: true })]));

  await screen.findByText("Spoilers · tap to read");
  expect(screen.queryByText(/devastating/, { includeHiddenElements: true })).toBeNull();
});

test("reveals a spoiler on a tap", async () => {
  await openFeed(buildFeedPage([buildReview({ spoiler: true })]));

  await pressControl("Spoilers · tap to read");

  expect(screen.getByText("Quietly devastating.")).toBeOnTheScreen();
});

describe("after a first follow from the empty feed", () => {
  beforeEach(async () => {
    const suggestions = ["Maya", "Theo"].map((name) => ({
      user: buildUser(name),
      reason: "league",
    }));
    const { api } = await openFeed(buildFeedPage([], { suggestions }));
    api.respond("followUser", () => api.respond("getFeed", buildFeedPage([buildReview()])));
    await pressControl("Follow Maya");
  });

  test("keeps the suggestions", () => {
    expect(screen.getByRole("button", { name: "Following Maya" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Follow Theo" })).toBeOnTheScreen();
  });

  test("shows the feed on request", async () => {
    await pressControl("Show my feed");

    expect(screen.getByText("Quietly devastating.")).toBeOnTheScreen();
  });
});

test("updates the card and not the feed when a league changes", async () => {
  const { api, publishEvent } = await openPendingAction("trade");
  api.respond("getFeed", buildFeedPage());
  api.respond("getPendingAction", { pendingAction: null });

  await publishEvent(`user:${currentUser.id}`, { type: "invalidate", cacheTags: ["leagues"] });

  expect(screen.queryByText("Trade offer")).toBeNull();
  expect(screen.getByText("Quietly devastating.")).toBeOnTheScreen();
});

test("starts a new feed when the server refuses an expired cursor", async () => {
  let isExpired = false;
  const app = createTestApp();
  app.api.respond("getFeed", ({ query }) => {
    if (isExpired) return buildFeedPage([buildReview({ body: "Fresh" })]);
    if (!query.cursor) return buildFeedPage([buildReview()], { nextCursor: "expired" });
    isExpired = true;
    throw new AxiosError("", undefined, undefined, undefined, { status: 409, data: null });
  });

  await app.open("/");

  expect(await screen.findByText("Fresh")).toBeOnTheScreen();
});

test("shows the last feed after a restart with no connection", async () => {
  const app = await openFeed(buildFeedPage([buildReview()]));

  await app.setOffline(true);
  await app.restart("/");

  expect(await screen.findByText("Quietly devastating.")).toBeOnTheScreen();
});

test("counts down to a draft", async () => {
  await openPendingAction("draft", "2027-01-08T12:12:00.000Z");
  await screen.findByText("Draft starts in 12 min");

  await advanceTime(61_000);

  expect(screen.getByText("Draft starts in 11 min")).toBeOnTheScreen();
});

test.each([
  ["draft_live", "Enter", "/leagues/target/draft"],
  ["trade", "Answer", "/trades/target"],
  ["invite", "View", "/leagues"],
  ["ballot", "Finish", "/pools/target"],
])("the %s card's %s button opens %s", async (kind, label, expected) => {
  const app = await openPendingAction(kind);

  await pressControl(label);

  expect(app.getPathname()).toBe(expected);
});
