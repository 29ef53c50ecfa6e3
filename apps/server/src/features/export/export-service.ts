import { arrayBuffer } from "node:stream/consumers";

import { ZipFile } from "yazl";

import type { Database } from "#shared/database/connection";
import { readSnapshot } from "#shared/database/transaction";
import type { Feature } from "#shared/feature";

import { formatDiaryCsvFiles } from "./diary-csv";
import { listDiaryRecords, listImages } from "./export-queries";

/** Returns a zip of each feature's JSON files, the profile images and the diary as CSV. */
export async function createExportArchive(
  database: Database,
  features: Feature[],
  userId: string,
): Promise<ArrayBuffer> {
  const archive = new ZipFile();
  const diaryRecords = await readSnapshot(database, async (snapshot) => {
    for (const feature of features) {
      const dataByName = (await feature.exportUserData?.(snapshot, userId)) ?? {};
      for (const [name, data] of Object.entries(dataByName)) {
        archive.addBuffer(Buffer.from(JSON.stringify(data, null, 2)), `${name}.json`);
      }
    }
    for (const { kind, jpeg } of await listImages(snapshot, userId)) {
      archive.addBuffer(jpeg, `${kind}.jpg`);
    }
    return listDiaryRecords(snapshot, userId);
  });

  for (const [index, text] of (await formatDiaryCsvFiles(diaryRecords)).entries()) {
    archive.addBuffer(Buffer.from(text), index === 0 ? "diary.csv" : `diary-${index + 1}.csv`);
  }
  archive.end();
  return arrayBuffer(archive.outputStream);
}
