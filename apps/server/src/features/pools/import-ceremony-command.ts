import { readFile } from "node:fs/promises";

import { timestampSchema } from "@draftinee/contract/common";
import { poolSetupSchema, type CategorySetup } from "@draftinee/contract/pool-setup";
import { getPresetPoints } from "@draftinee/domain/pools";
import { z } from "zod";

import { findRemoteMovies } from "#features/movies/remote-lookup-service";
import type { ServerContext } from "#shared/context";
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

/** Returns movie ids by IMDb id. A film that the catalog lacks is added from TMDB, if possible. */
async function findNominatedMovieIds(
  context: ServerContext,
  file: CeremonyFile,
): Promise<Map<string, string>> {
  const nominees = file.categories.flatMap((category) => category.nominees);
  const imdbIds = [...new Set(nominees.flatMap((nominee) => nominee.imdbId ?? []))];
  const movieIdsByImdbId = await findMovieIdsByImdbId(context.database, imdbIds);
  for (const imdbId of imdbIds.filter((id) => !movieIdsByImdbId.has(id))) {
    try {
      const [movie] = await findRemoteMovies(context, { imdbId });
      if (movie) movieIdsByImdbId.set(imdbId, movie.id);
    } catch (error) {
      context.logger.warn({ err: error, imdbId }, "nominee lookup failed");
    }
  }
  return movieIdsByImdbId;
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
  async run(context, filePath) {
    const file = await readCeremonyFile(filePath);
    const categories = buildCategories(file, await findNominatedMovieIds(context, file));
    await upsertTemplate(context.database, { ...file, categories });

    const nominees = categories.flatMap((category) => category.nominees);
    const warnings = nominees
      .filter(({ movieId }) => !movieId)
      .map(({ name }) => `Not in the catalog: ${name}`);
    if (!file.startsAt)
      warnings.push("The file has no startsAt, so each host must set the lock time.");
    return [
      ...warnings,
      `Ceremony ${file.ceremony} imported. Categories: ${categories.length}. Nominees: ${nominees.length}.`,
    ].join("\n");
  },
};
