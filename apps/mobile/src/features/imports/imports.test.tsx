import { buildPage } from "@test/builders/common";
import { buildImportSummary } from "@test/builders/imports";
import { buildMovie } from "@test/builders/movies";
import { advanceTime, createTestApp, pressControl } from "@test/test-app";
import { screen } from "@testing-library/react-native";

const summary = buildImportSummary();
const runningSummary = { ...summary, state: "running", processedCount: 500 };

function createApp() {
  const app = createTestApp();
  app.api.respond("listImports", buildPage([]));
  app.api.respond("getImport", summary);
  return app;
}

async function chooseFile(app, sizeBytes = 100) {
  const file = new Blob(["Name,Year"]);
  app.services.pickDocument.mockResolvedValue({ file, name: "diary.csv", sizeBytes });
  await app.open("/imports");
  await pressControl("Choose a zip or CSV");
}

test("opens the import after an upload", async () => {
  const app = createApp();
  app.api.respond("startImport", summary);

  await chooseFile(app);

  expect(app.getPathname()).toBe(`/imports/${summary.id}`);
});

test("keeps the reason for a refused file on screen", async () => {
  const app = createApp();
  app.api.refuse("startImport", 400, "diary.csv has no Watched Date column");

  await chooseFile(app);
  await advanceTime(10_000);

  expect(screen.getByText("diary.csv has no Watched Date column")).toBeOnTheScreen();
});

test("refuses a file over 20 MB without uploading it", async () => {
  const app = createApp();

  await chooseFile(app, 21 * 1024 * 1024);

  expect(screen.getByText("Choose a file of 20 MB or less")).toBeOnTheScreen();
  expect(app.api.listRequests("startImport")).toEqual([]);
});

test("follows a running import until it finishes", async () => {
  const app = createApp();
  app.api.respond("getImport", runningSummary);
  await app.open(`/imports/${summary.id}`);
  expect(screen.getByText("500 of 2,000 rows")).toBeOnTheScreen();

  app.api.respond("getImport", summary);
  await advanceTime(1100);

  expect(screen.getByText("2,000 diary entries")).toBeOnTheScreen();
});

test("does not poll a finished import", async () => {
  const app = createApp();
  await app.open(`/imports/${summary.id}`);
  await advanceTime(1000);
  const requestCount = app.api.listRequests("getImport").length;

  await advanceTime(5000);

  expect(app.api.listRequests("getImport")).toHaveLength(requestCount);
});

test("does not undo an import when the confirmation is cancelled", async () => {
  const app = createApp();
  await app.open(`/imports/${summary.id}`);

  await pressControl("Undo this import");
  await pressControl("Cancel");

  expect(app.api.listRequests("undoImport")).toEqual([]);
});

test("sends the candidate that the user matches", async () => {
  const app = createApp();
  const candidates = [2016, 2018].map((year) => buildMovie({ title: "Salt Road", year }));
  const film = { filmKey: "key", title: "Salt Road", year: 2017, rowCount: 2, candidates };
  app.api.respond("listUnmatchedFilms", buildPage([film]));
  app.api.respond("matchImportedFilm");
  await app.open(`/imports/${summary.id}/matches`);

  await pressControl("Match Salt Road (2018)");

  expect(app.api.listRequests("matchImportedFilm")).toMatchObject([
    { params: { id: summary.id, filmKey: "key" }, body: { movieId: candidates[1].id } },
  ]);
});

test("says so when the export does not download", async () => {
  const app = createApp();
  app.services.shareDownload.mockRejectedValue(new Error("status 500"));
  await app.open("/imports");

  await pressControl("Export my data");

  expect(screen.getByText(/Your export didn't download/)).toBeOnTheScreen();
});
