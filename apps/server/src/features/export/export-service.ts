import { Readable } from "node:stream";
import { arrayBuffer } from "node:stream/consumers";

import { ZipFile } from "yazl";

import type { Database } from "#shared/database/connection";
import { readSnapshot } from "#shared/database/transaction";
import type { Feature } from "#shared/feature";
import { splitIntoBatches } from "#shared/split-into-batches";

import { formatDiaryCsvFiles } from "./diary-csv";
import { listDiaryRecords, listImages } from "./export-queries";

const RECORDS_PER_CHUNK = 200;

/** Serializes an array in chunks, one record a line, so that it does not block the event loop. */
function* generateJsonChunks(data: unknown): Generator<string> {
  if (!Array.isArray(data) || data.length === 0) {
    yield JSON.stringify(data, null, 2);
    return;
  }
  for (const [index, records] of splitIntoBatches(data, RECORDS_PER_CHUNK).entries()) {
    const lines = records.map((record) => JSON.stringify(record)).join(",\n");
    yield `${index === 0 ? "[" : ","}\n${lines}`;
  }
  yield "\n]\n";
}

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
        const stream = Readable.from(generateJsonChunks(data), { objectMode: false });
        archive.addReadStream(stream, `${name}.json`);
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
