import {
  buildListLines,
  buildZip,
  DIARY_HEADER,
  FILMS_HEADER,
  IMDB_RATINGS_HEADER,
} from "@draftinee/server/test/factories/imports";
import { createUser } from "@draftinee/server/test/factories/users";

import { fillField, getText, pressButton } from "../support/actions";
import { captureScreen } from "../support/capture-screen";
import { getSeedUser, test } from "../support/fixtures";

const LONG_TITLE =
  "Night of the Day of the Dawn of the Son of the Bride of the Return of the Revenge, Part Two";

async function uploadFile(page, name, buffer) {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Choose a zip or CSV");
  await (await fileChooser).setFiles({ name, mimeType: "application/octet-stream", buffer });
}

test("a finished import and its matches", async ({ openApp, server }) => {
  const page = await openApp(await getSeedUser(server), "/imports");
  await getText(page, "diary.csv").waitFor();
  await captureScreen(page, "imports");

  await getText(page, "diary.csv").click();
  await getText(page, "Import finished").waitFor();
  await captureScreen(page, "imports-summary");

  await pressButton(page, "Match 3 films");
  await getText(page, "Seven").waitFor();
  await captureScreen(page, "imports-matches");

  await pressButton(page, "Search for Seven");
  await fillField(page, "Search films", "se7en");
  await getText(page, "Se7en").click();
  await captureScreen(page, "imports-search");
});

test("a refused file, progress, a failure and skipped rows", async ({ openApp, server }) => {
  const user = await createUser(server);
  const page = await openApp(user, "/imports");
  await uploadFile(page, "diary.csv", Buffer.from(`${DIARY_HEADER}\n,Heat,1995,,,,,04/01/2023`));
  await getText(page, /can't tell whether/).waitFor();
  await captureScreen(page, "imports-refused");

  const archive = await buildZip({
    "diary.csv": [DIARY_HEADER, ...Array(1200).fill(",Up,2009,,,,,2021-05-30")],
    "watchlist.csv": [FILMS_HEADER, ",Alien,1979,", `,"${LONG_TITLE}",,`],
    "lists/heists.csv": buildListLines("Heists", "1,Heat,1995,,"),
    "deleted/diary.csv": [DIARY_HEADER, `,"${LONG_TITLE}",1991,,,,,2021-05-30`],
    "comments.csv": ["Date,Content,Comment", "2021-05-30,https://boxd.it/c1,Agreed"],
    "imdb.csv": [IMDB_RATINGS_HEADER, "tt0306414,10,2021-05-30,The Wire,TV Series,2002"],
  });
  await uploadFile(page, "letterboxd-sam-2027-01-08-10-15-utc.zip", archive);
  await getText(page, "Import finished").waitFor();

  for (const [state, label] of [
    ["running", "Importing"],
    ["failed", "Import stopped"],
  ]) {
    await server.database.query(
      "update imports set state = $2, row_count = 3000 where user_id = $1",
      [user.id, state],
    );
    await page.reload();
    await getText(page, label).waitFor();
    await captureScreen(page, `imports-${state}`);
  }

  await pressButton(page, /^Skipped/);
  await getText(page, "The Wire (2002)").waitFor();
  await captureScreen(page, "imports-skipped");
});
