import { buildPage } from "@test/builders/common";
import { buildEntry, buildStats } from "@test/builders/journal";
import { addHalfStars, anora, createJournalApp } from "@test/journal-app";
import { advanceTime, pressControl } from "@test/test-app";
import { fireEvent, screen } from "@testing-library/react-native";

async function openJournal(entries) {
  const app = createJournalApp(entries);
  await app.open("/journal");
  return app;
}

async function openLogSheet(entries) {
  const app = createJournalApp(entries);
  await app.open("/log");
  await pressControl(/Anora/);
  return app;
}

async function saveEntry(app) {
  await pressControl("Save");
  return app.api.listBodies("saveJournalEntry").at(-1);
}

describe("Log entry sheet", () => {
  test("saves today's date and a half-star rating", async () => {
    const app = await openLogSheet();

    await addHalfStars(9);

    expect(await saveEntry(app)).toMatchObject({
      movieId: anora.id,
      watchedOn: "2026-11-28",
      rating: 4.5,
      rewatch: false,
      location: null,
    });
  });

  test("acceptance 2: a watch date of tomorrow shows an error and saves nothing", async () => {
    const app = await openLogSheet();

    await fireEvent(screen.getByLabelText("Watch date"), "change", new Date(2026, 10, 29));

    expect(await saveEntry(app)).toBeUndefined();
    expect(screen.getByText("The watch date can't be in the future")).toBeOnTheScreen();
  });

  test("presets Rewatch and the rating for a movie that was logged before", async () => {
    const app = await openLogSheet([buildEntry("Anora", { movie: anora, rating: 4 })]);

    expect(await saveEntry(app)).toMatchObject({ rewatch: true, rating: 4 });
  });

  test("saves no rating after the preset one is cleared", async () => {
    const app = await openLogSheet([buildEntry("Anora", { movie: anora, rating: 4 })]);

    await pressControl("Clear rating");

    expect(await saveEntry(app)).toMatchObject({ rating: null });
  });

  test("saves a review with its spoiler and reply settings", async () => {
    const app = await openLogSheet();

    await fireEvent.changeText(screen.getByLabelText("Review"), "That last scene.");
    await pressControl(/spoiler/i, "switch");
    await pressControl("Nobody", "radio");

    expect(await saveEntry(app)).toMatchObject({
      review: { body: "That last scene.", spoiler: true, replyPolicy: "nobody" },
    });
  });

  test("asks before it discards a typed review", async () => {
    await openLogSheet();
    await fireEvent.changeText(screen.getByLabelText("Review"), "That last scene.");

    await pressControl("Close");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  test("an edit omits an unchanged imported review that is over the limit", async () => {
    const review = { body: "a".repeat(6000), spoiler: false, replyPolicy: "everyone" };
    const app = await openJournal([buildEntry("Heat", { review })]);
    await pressControl(/Heat/);

    await addHalfStars(2);

    const body = await saveEntry(app);
    expect([body.rating, body.review]).toEqual([1, undefined]);
  });
});

describe("location", () => {
  const rio = { label: "Rio Cinema", lat: 51.5497, lng: -0.0753 };

  test("does not read the position until asked", async () => {
    const app = await openLogSheet();

    expect(app.services.getCurrentPosition).not.toHaveBeenCalled();
  });

  test("can be picked from the earlier locations", async () => {
    const app = await openLogSheet([buildEntry("Heat", { location: rio })]);

    await pressControl("Rio Cinema", "radio");

    expect(await saveEntry(app)).toMatchObject({ location: rio });
  });

  test("takes the label of an earlier location near the current position", async () => {
    const app = await openLogSheet([buildEntry("Heat", { location: rio })]);
    app.services.getCurrentPosition.mockResolvedValue({ lat: 51.55, lng: -0.075 });

    await pressControl("Use current location");

    expect(screen.getByLabelText("Location")).toHaveDisplayValue("Rio Cinema");
  });

  test("needs a label for a new position", async () => {
    const app = await openLogSheet();
    app.services.getCurrentPosition.mockResolvedValue({ lat: 48.85, lng: 2.35 });
    await pressControl("Use current location");

    await pressControl("Save");

    expect(screen.getByText("Name this place")).toBeOnTheScreen();
  });

  test("can be typed after permission is denied", async () => {
    const app = await openLogSheet();
    await pressControl("Use current location");
    await screen.findByText("Location access is off. You can still type a place.");

    await fireEvent.changeText(screen.getByLabelText("Location"), "Home");

    expect(await saveEntry(app)).toMatchObject({ location: { label: "Home", lat: null } });
  });
});

describe("diary", () => {
  const entries = [
    buildEntry("Heat", { watchedOn: "2026-11-24" }),
    buildEntry("Flow", { watchedOn: "2026-11-21" }),
    buildEntry("Jaws", { watchedOn: "2026-10-31" }),
  ];

  test("totals the month's films and hours", async () => {
    await openJournal(entries);

    expect(screen.getByText("2 films · 5 hours")).toBeOnTheScreen();
  });

  test("a marked day shows only that day's entries", async () => {
    await openJournal(entries);

    await pressControl("Nov 21, 2026, show entries");

    expect(screen.getByText("Flow")).toBeOnTheScreen();
    expect(screen.queryByText("Heat")).toBeNull();
  });

  test("an empty day starts a log with that date", async () => {
    const app = await openJournal(entries);

    await pressControl("Nov 3, 2026, log a film");
    await pressControl(/Anora/);

    expect(await saveEntry(app)).toMatchObject({ watchedOn: "2026-11-03" });
  });

  test("jumps to a month before the loaded entries", async () => {
    const app = createJournalApp();
    app.api.respond("listJournal", ({ query }) => {
      if (query.until === "2025-02-28") {
        return buildPage([buildEntry("Alien", { watchedOn: "2025-02-14" })]);
      }
      return query.cursor ? new Promise(() => {}) : buildPage(entries, "next");
    });
    app.api.respond("getJournalStats", buildStats([{ month: "2025-02", count: 1 }]));
    await app.open("/journal");

    await pressControl(/Choose a month/);
    await pressControl("2025", "radio");
    await pressControl(/Feb.*1 film/);

    expect(await screen.findByText("Alien")).toBeOnTheScreen();
  });

  test("searches the recent entries while offline", async () => {
    const app = await openJournal(entries);
    await app.setOffline(true);

    await pressControl("Search your diary");
    await fireEvent.changeText(screen.getByRole("searchbox"), "jaw");
    await advanceTime(400);

    expect(await screen.findByText("Jaws")).toBeOnTheScreen();
    expect(screen.queryByText("Heat")).toBeNull();
  });

  test("deletes an entry after confirmation", async () => {
    const app = await openJournal(entries);
    app.api.respond("deleteJournalEntry");

    await pressControl(/Heat/);
    await pressControl("Delete entry");
    await pressControl("Delete");

    expect(app.api.listRequests("deleteJournalEntry")).toMatchObject([
      { params: { id: entries[0].id } },
    ]);
  });
});

test("Stats charts the months of the chosen year", async () => {
  const app = createJournalApp();
  app.api.respond("getJournalStats", buildStats([{ month: "2019-03", count: 3 }]));
  await app.open("/journal?view=stats");

  await pressControl("2019", "radio");

  expect(await screen.findByLabelText("March 2019: 3 films")).toBeOnTheScreen();
});
