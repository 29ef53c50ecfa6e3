import { buildPage } from "@test/builders/common";
import { buildEntry } from "@test/builders/journal";
import { buildMovie } from "@test/builders/movies";
import { buildUser, currentUser } from "@test/builders/users";
import { addHalfStars, anora, createJournalApp } from "@test/journal-app";
import { advanceTime, pressControl } from "@test/test-app";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { api } from "@/shared/api/generated-api";
import { editQueued } from "@/shared/outbox/outbox-slice";

async function logAnora(reviewBody = "") {
  await pressControl("Log a film");
  await pressControl(/Anora/);
  await fireEvent.changeText(screen.getByLabelText("Review"), reviewBody);
  await pressControl("Save");
}

async function openOfflineJournal(entries) {
  const app = createJournalApp(entries);
  await app.open("/journal");
  await app.setOffline(true);
  return app;
}

async function signInAgain(app, user) {
  await app.flushStorage();
  await screen.unmount();
  app.api.respond("saveJournalEntry");
  app.api.requests.length = 0;
  await app.open("/journal", { user });
}

async function readStoredText(app) {
  await app.flushStorage();
  return [...app.services.storage.items.values()].join("");
}

describe("pending edits", () => {
  test("an offline log shows as waiting after a restart", async () => {
    const app = await openOfflineJournal();
    await logAnora();

    await app.restart("/journal");

    expect(screen.getByRole("button", { name: /Anora.*Waiting to sync/ })).toBeOnTheScreen();
  });

  test("an offline log and its edit are sent as one request that keeps the review", async () => {
    const app = await openOfflineJournal();
    await logAnora("That last scene.");
    await pressControl(/Anora/);
    await addHalfStars(8);
    await pressControl("Save");

    await app.setOffline(false);
    await advanceTime(50);

    expect(app.api.listBodies("saveJournalEntry")).toMatchObject([
      { rating: 4, review: { body: "That last scene." } },
    ]);
  });

  test("refetches the diary once after several edits", async () => {
    const app = createJournalApp();
    app.api.respond("saveJournalEntry", () => new Promise((resolve) => setTimeout(resolve, 1000)));
    await app.open("/journal");
    app.api.requests.length = 0;

    await logAnora();
    await logAnora();
    await logAnora();
    for (let second = 0; second < 4; second++) await advanceTime(1000);

    expect(app.api.listRequests("saveJournalEntry")).toHaveLength(3);
    expect(app.api.listRequests("listJournal")).toHaveLength(1);
  });

  test.each([429, 503])("repeats the same request after status %i", async (status) => {
    const app = createJournalApp();
    app.api.refuse("saveJournalEntry", status, "Try again");
    await app.open("/journal");
    await logAnora();

    await advanceTime(1100);

    const [firstBody, secondBody] = app.api.listBodies("saveJournalEntry");
    expect(secondBody).toEqual({ ...firstBody, movieId: anora.id });
  });

  test("a sent entry stays visible when the refetch after it fails", async () => {
    const app = createJournalApp();
    await app.open("/journal");
    app.api.refuse("listJournal", 503, "Try again");

    await logAnora();
    await app.restart("/journal");

    expect(screen.getByText("Anora")).toBeOnTheScreen();
    expect(screen.queryByText("Waiting to sync")).toBeNull();
  });

  test("a full outbox refuses a log and keeps its text", async () => {
    const app = await openOfflineJournal();
    const edit = { endpointName: "deleteList", arg: {}, editedAt: "2026-11-28T00:00:00Z" };
    await act(() =>
      app.runtime.store.dispatch(editQueued({ ...edit, label: "a".repeat(540_000) })),
    );

    await logAnora("That last scene.");

    expect(screen.getByLabelText("Review")).toHaveDisplayValue("That last scene.");
  });

  test("corrects editedAt by the clock offset measured before an offline restart", async () => {
    const app = createJournalApp();
    jest.setSystemTime(new Date("2026-11-28T12:00:00Z"));
    app.socketServer.clockOffsetMs = 3_600_000;
    await app.open("/journal");
    await app.setOffline(true);
    await app.restart("/journal");

    await logAnora();
    await app.setOffline(false);
    await advanceTime(1100);

    expect(app.api.listBodies("saveJournalEntry")[0].editedAt).toMatch(/^2026-11-28T13:00/);
  });
});

describe("refused edits", () => {
  async function refuseLog() {
    const app = createJournalApp();
    app.api.refuse("saveJournalEntry", 400, "The watch date can't be in the future");
    await app.open("/journal");
    await logAnora("That last scene.");
    return app;
  }

  test("shows the server's reason", async () => {
    await refuseLog();

    await pressControl(/1 change wasn't saved/);

    expect(screen.getByText("The watch date can't be in the future")).toBeOnTheScreen();
  });

  test("keeps the review text", async () => {
    await refuseLog();

    await pressControl(/Anora.*Not saved/);

    expect(screen.getByLabelText("Review")).toHaveDisplayValue("That last scene.");
  });

  test("discards them all after one confirmation", async () => {
    await refuseLog();
    await logAnora();

    await pressControl(/2 changes weren't saved/);
    await pressControl("Discard all");
    await fireEvent.press(screen.getAllByRole("button", { name: "Discard" }).at(-1));

    expect(await screen.findByText("Log your first film.")).toBeOnTheScreen();
  });

  test("is repeated only by Retry", async () => {
    const app = await refuseLog();
    await advanceTime(5000);

    await pressControl(/1 change wasn't saved/);
    await pressControl("Retry");

    expect(app.api.listRequests("saveJournalEntry")).toHaveLength(2);
  });
});

describe("after the token expires", () => {
  async function expireTokenDuringLog() {
    const app = createJournalApp([buildEntry("Heat")]);
    app.api.refuse("saveJournalEntry", 401, "Sign in to continue");
    await app.open("/journal");
    await logAnora();
    return app;
  }

  test("sends the edit when the same user signs in", async () => {
    const app = await expireTokenDuringLog();

    await signInAgain(app, currentUser);

    expect(app.api.listBodies("saveJournalEntry")).toMatchObject([{ movieId: anora.id }]);
  });

  test("stores none of the first user's data when another user signs in", async () => {
    const app = await expireTokenDuringLog();
    app.api.respond("listJournal", () => new Promise(() => {}));

    await signInAgain(app, { ...currentUser, ...buildUser("Maya") });

    expect(app.api.listBodies("saveJournalEntry")).toEqual([]);
    expect(await readStoredText(app)).not.toMatch(/Heat|saveJournalEntry/);
  });
});

describe("Movie detail with no signal", () => {
  async function openUnvisitedMovie() {
    const app = await openOfflineJournal();
    await app.restart(`/movies/${anora.id}`);
    return app;
  }

  test("logs a film in two taps", async () => {
    await openUnvisitedMovie();

    await pressControl("Log this film");
    await pressControl("Save");

    expect(screen.getByRole("button", { name: /Nov 28, 2026.*Waiting to sync/ })).toBeOnTheScreen();
  });

  test("sends only the last of several ratings", async () => {
    const app = await openUnvisitedMovie();
    app.api.respond("rateMovie");
    await pressControl("Rate");
    await addHalfStars(7);

    await app.setOffline(false);
    await advanceTime(50);

    expect(app.api.listBodies("rateMovie")).toMatchObject([{ rating: 3.5 }]);
  });

  test("marks a film as watched", async () => {
    await openUnvisitedMovie();
    await pressControl("Rate");

    await pressControl("Watched", "switch");
    await pressControl("Done");

    expect(screen.getByRole("button", { name: "Watched" })).toBeOnTheScreen();
  });
});

describe("saved data", () => {
  test("survives a restart during a refetch", async () => {
    const app = createJournalApp([buildEntry("Heat")]);
    await app.open("/journal");
    app.api.respond("listJournal", () => new Promise(() => {}));
    await app.restart("/journal");

    await app.restart("/journal");

    expect(screen.getByText("Heat")).toBeOnTheScreen();
  });

  test("includes the diary even if Journal was never opened", async () => {
    const app = createJournalApp([buildEntry("Heat")]);
    await app.open("/log");
    await app.setOffline(true);

    await app.restart("/journal");

    expect(screen.getByText("Heat")).toBeOnTheScreen();
  });

  test("is refetched after a restart", async () => {
    const app = createJournalApp([buildEntry("Heat")]);
    await app.open("/journal");
    app.api.respond("listJournal", buildPage([buildEntry("Flow")]));

    await app.restart("/journal");

    expect(screen.getByText("Flow")).toBeOnTheScreen();
  });

  test("stays under 500,000 characters after 10,000 entries are loaded", async () => {
    const app = createJournalApp();
    const buildEntries = () =>
      Array.from({ length: 100 }, () => buildEntry("Heat", { movie: buildMovie() }));
    app.api.respond("listJournal", () => buildPage(buildEntries(), "next"));
    await app.open("/log");

    for (let pageCount = 1; pageCount < 100; pageCount++) {
      app.runtime.store.dispatch(
        api.endpoints.listJournalPages.initiate({ limit: 100 }, { direction: "forward" }),
      );
      await advanceTime(20);
    }

    expect(app.api.listRequests("listJournal")).toHaveLength(100);
    expect((await readStoredText(app)).length).toBeLessThan(500_000);
  });
});
