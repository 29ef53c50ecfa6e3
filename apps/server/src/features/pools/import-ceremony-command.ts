import { readFile } from "node:fs/promises";

import { timestampSchema } from "@draftinee/contract/common";
import { poolSetupSchema, type CategorySetup } from "@draftinee/contract/pool-setup";
import { getPresetPoints } from "@draftinee/domain/pools";
import { z } from "zod";

import type { AdminCommand } from "#shared/feature";
import { OperatorError } from "#shared/operator-error";

import { findMovieIdsByImdbId } from "./nominee-movie-queries";
import { upsertTemplate } from "./template-queries";

/** Parsing drops every other field, `winner` included. */
const ceremonyFileSchema = z.object({
  ceremony: z.int32().positive(),
  filmYear: z.int32().positive(),
  startsAt: timestampSchema.nullable().default(null),
  categories: z.array(
    z.object({
      name: z.string(),
      nominees: z.array(z.object({ label: z.string(), imdbId: z.string().nullish() })),
    }),
  ),
});
type CeremonyFile = z.infer<typeof ceremonyFileSchema>;

function parseFileContent<Output>(schema: z.ZodType<Output>, content: unknown): Output {
  const result = schema.safeParse(content);
  if (result.success) return result.data;
  throw new OperatorError(`The ceremony file is invalid:\n${z.prettifyError(result.error)}`);
}

async function readCeremonyFile(filePath: string): Promise<CeremonyFile> {
  const content: unknown = await readFile(filePath, "utf8")
    .then(JSON.parse)
    .catch((error: Error) => {
      throw new OperatorError(`Cannot read the ceremony file: ${error.message}`);
    });
  return parseFileContent(ceremonyFileSchema, content);
}

/** Puts the major awards first, and keeps the file's order otherwise. */
function buildCategories(
  file: CeremonyFile,
  movieIdsByImdbId: Map<string, string>,
): CategorySetup[] {
  const categories = file.categories.map(({ name, nominees }) => ({
    name,
    points: getPresetPoints("weighted", name),
    nominees: nominees.map(({ label, imdbId }) => ({
      name: label,
      movieId: imdbId ? movieIdsByImdbId.get(imdbId) : undefined,
    })),
  }));
  return parseFileContent(poolSetupSchema.shape.categories, categories).toSorted(
    (first, second) => second.points - first.points,
  );
}

export const importCeremonyCommand: AdminCommand = {
  name: "import-ceremony",
  parameterNames: ["file"],
  description: "Insert or replace a pool template from a JSON file",
  async run({ database }, filePath) {
    const file = await readCeremonyFile(filePath);
    const imdbIds = file.categories
      .flatMap((category) => category.nominees)
      .flatMap((nominee) => nominee.imdbId ?? []);
    const categories = buildCategories(file, await findMovieIdsByImdbId(database, imdbIds));
    await upsertTemplate(database, { ...file, categories });

    const nominees = categories.flatMap((category) => category.nominees);
    return [
      ...nominees
        .filter(({ movieId }) => !movieId)
        .map(({ name }) => `Not in the catalog: ${name}`),
      `Ceremony ${file.ceremony} imported. Categories: ${categories.length}. Nominees: ${nominees.length}.`,
    ].join("\n");
  },
};
