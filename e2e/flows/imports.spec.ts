import { readFile } from "node:fs/promises";

import { buildZip, DIARY_HEADER, readZip } from "@draftinee/server/test/factories/imports";
import { listEntries } from "@draftinee/server/test/factories/journal";
import { createUser } from "@draftinee/server/test/factories/users";
import { expect } from "@playwright/test";

import { fillField, getText, pressButton } from "../support/actions";
import { test } from "../support/fixtures";

const DIARY_LINES = [
  DIARY_HEADER,
  "2021-06-03,Heat,1995,https://boxd.it/e1,4.5,,,2021-05-30",
  "2021-06-03,Casablanca,1943,https://boxd.it/e2,5,,,2021-05-29",
  "2021-06-03,Seven,1995,https://boxd.it/e3,4,,,2021-05-28",
];

async function uploadDiary(page) {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Choose a zip or CSV");
  const buffer = await buildZip({ "diary.csv": DIARY_LINES });
  await (await fileChooser).setFiles({ name: "export.zip", mimeType: "application/zip", buffer });
  await getText(page, "Import finished").waitFor();
}

test("a member imports a diary from the empty Journal, and matches two films", async ({
  openApp,
  server,
}) => {
  const page = await openApp(await createUser(server), "/journal");
  await pressButton(page, /^Import/);
  await uploadDiary(page);

  await pressButton(page, "Match 2 films");
  await pressButton(page, "Match Casablanca (1942)");
  await getText(page, "Casablanca").first().waitFor({ state: "hidden" });
  await pressButton(page, "Search for Seven");
  await fillField(page, "Search films", "se7en");
  await getText(page, "Se7en").click();
  await pressButton(page, "Match");
  await pressButton(page, "Done");
  await pressButton(page, "Open your journal");

  await expect(page).toHaveURL(/\/journal$/);
  await expect(getText(page, /^(Heat|Casablanca|Se7en)$/)).toHaveCount(3);
});

test("a member exports their data, and undoes an import", async ({ openApp, server }) => {
  const user = await createUser(server);
  const page = await openApp(user, "/imports");
  await uploadDiary(page);
  await pressButton(page, "Back");

  const download = page.waitForEvent("download");
  await pressButton(page, "Export my data");
  const files = await readZip(await readFile(await (await download).path()));
  expect(files["diary.csv"]).toContain('"Heat",1995,"2021-05-30",4.5');

  await pressButton(page, /^export\.zip/);
  await pressButton(page, "Undo this import");
  await pressButton(page, "Undo import");

  await expect(getText(page, "Bring your film history")).toBeVisible();
  expect(await listEntries(user)).toEqual([]);
});
