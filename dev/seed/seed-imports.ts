import { setTimeout } from "node:timers/promises";

import type { ImportSummary } from "@draftinee/contract/imports";

import type { SeedContext } from "./seed-context";

const POLL_INTERVAL_MS = 100;

/** The last six rows need a match, have a warning or are skipped. */
const DIARY_CSV = `Date,Name,Year,Letterboxd URI,Rating,Rewatch,Tags,Watched Date
2019-01-06,Spirited Away,2001,https://boxd.it/s01,5,Yes,,2019-01-05
2019-02-15,Eternal Sunshine of the Spotless Mind,2004,https://boxd.it/s02,4.5,,,2019-02-14
2019-03-10,The Truman Show,1998,https://boxd.it/s03,4,,,2019-03-09
2019-04-21,Amélie,2001,https://boxd.it/s04,4,,,2019-04-20
2019-07-05,Jaws,1975,https://boxd.it/s05,4.5,Yes,,2019-07-04
2019-10-13,Parasite,2019,https://boxd.it/s06,5,,,2019-10-12
2019-11-01,The Shining,1980,https://boxd.it/s07,4,,,2019-10-31
2019-12-01,12 Angry Men,1957,https://boxd.it/s08,5,,,2019-11-30
2020-02-15,Casablanca,1943,https://boxd.it/s09,4.5,,,2020-02-14
2021-02-15,Casablanca,1943,https://boxd.it/s10,5,Yes,,2021-02-14
2021-03-07,Terminator 2,1991,https://boxd.it/s11,4,,,2021-03-06
2021-04-11,Seven,1995,https://boxd.it/s12,4,,,2021-04-10
2021-05-16,Whiplash,2014,https://boxd.it/s13,0,,,2021-05-15
2021-06-20,Get Out,2017,https://boxd.it/s14,4,,,last summer
`;

export async function seedImports({ members: { sam } }: SeedContext): Promise<void> {
  const upload = new FormData();
  upload.append("file", new Blob([DIARY_CSV]), "diary.csv");
  let summary = await sam.sendRequest<ImportSummary>("post", "/imports", upload);
  while (summary.state === "running") {
    await setTimeout(POLL_INTERVAL_MS);
    summary = await sam.sendRequest("get", `/imports/${summary.id}`);
  }
}
