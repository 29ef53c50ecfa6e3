import { buffer } from "node:stream/consumers";

import { MAX_ARCHIVE_FILE_COUNT, MAX_UNPACKED_MEGABYTES } from "@draftinee/domain/imports";
import { fromBufferPromise } from "yauzl";

import { BadRequestError, PayloadTooLargeError, RefusalError } from "#shared/http/errors";

import { createSourceFile, type SourceFile } from "./parsed-row";

const ZIP_SIGNATURE = Buffer.from([0x50, 0x4b, 0x03, 0x04]);
/** Excludes hidden files, such as the "._diary.csv" that macOS adds. */
const DATA_FILE_PATH = /(^|\/)[^./][^/]*\.(csv|json)$/i;

export function isZipArchive(bytes: Buffer): boolean {
  return bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}

async function extractDataFiles(bytes: Buffer): Promise<SourceFile[]> {
  const archive = await fromBufferPromise(bytes);
  if (archive.entryCount > MAX_ARCHIVE_FILE_COUNT) {
    throw new PayloadTooLargeError(`That zip has more than ${MAX_ARCHIVE_FILE_COUNT} files`);
  }

  const entries = [];
  for await (const entry of archive.eachEntry()) entries.push(entry);
  // yauzl rejects an entry that inflates past its declared size, so the sum is a real bound.
  const unpackedBytes = entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0);
  if (unpackedBytes > MAX_UNPACKED_MEGABYTES * 1024 * 1024) {
    throw new PayloadTooLargeError(`That zip unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB`);
  }

  const files = [];
  for (const entry of entries.filter(({ fileName }) => DATA_FILE_PATH.test(fileName))) {
    const stream = await archive.openReadStreamPromise(entry);
    files.push(createSourceFile(entry.fileName, await buffer(stream)));
  }
  return files;
}

/** Returns the archive's CSV and JSON files. */
export async function readZipArchive(bytes: Buffer): Promise<SourceFile[]> {
  try {
    return await extractDataFiles(bytes);
  } catch (error) {
    if (error instanceof RefusalError) throw error;
    throw new BadRequestError("That zip is damaged or has a password. Download it again.", {
      cause: error,
    });
  }
}
