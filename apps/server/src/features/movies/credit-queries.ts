import type { Filmmaker } from "@draftinee/contract/movies";

import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryOptionalRow } from "#shared/database/query";

/** A person from a catalog file has no `tmdbId`, and is identified by `name`. */
export type CatalogFilmmaker = Pick<Filmmaker, "name" | "role"> & {
  tmdbId?: number;
  photoUrl?: string | null;
};
type FilmmakerRow = CatalogFilmmaker & { searchName: string };
type CreditRow = CatalogFilmmaker & { movieTmdbId: number; position: number };

const FILMMAKER_INPUT = `json_to_recordset($1) as input (
  "tmdbId" integer, name text, "searchName" text, role text, "photoUrl" text)`;

/** Gives a person known by name alone their TMDB id, so that they keep their page. */
export async function assignFilmmakerTmdbIds(
  transaction: Transaction,
  filmmakers: FilmmakerRow[],
): Promise<void> {
  await executeStatement(
    transaction,
    `update filmmakers set tmdb_id = input."tmdbId"
     from ${FILMMAKER_INPUT}
     where filmmakers.tmdb_id is null and filmmakers.name = input.name
       and input."tmdbId" is not null
       and not exists (select from filmmakers known where known.tmdb_id = input."tmdbId")`,
    [JSON.stringify(filmmakers)],
  );
}

// In both upserts a person with any director credit is a director: 'director' sorts after 'actor'.

export async function upsertFilmmakersByTmdbId(
  transaction: Transaction,
  filmmakers: FilmmakerRow[],
): Promise<void> {
  await executeStatement(
    transaction,
    `insert into filmmakers (tmdb_id, name, search_name, role, photo_url)
     select distinct on ("tmdbId") * from ${FILMMAKER_INPUT}
     where "tmdbId" is not null
     order by "tmdbId", role desc
     on conflict (tmdb_id) do update set
       name = excluded.name, search_name = excluded.search_name, photo_url = excluded.photo_url,
       role = greatest(excluded.role, filmmakers.role)`,
    [JSON.stringify(filmmakers)],
  );
}

export async function upsertFilmmakersByName(
  transaction: Transaction,
  filmmakers: FilmmakerRow[],
): Promise<void> {
  await executeStatement(
    transaction,
    `insert into filmmakers (name, search_name, role)
     select name, "searchName", max(role) from ${FILMMAKER_INPUT}
     where "tmdbId" is null
       and not exists (select from filmmakers where name = input.name and tmdb_id is not null)
     group by name, "searchName"
     on conflict (name) where tmdb_id is null
       do update set role = excluded.role where excluded.role > filmmakers.role`,
    [JSON.stringify(filmmakers)],
  );
}

export async function replaceCredits(
  transaction: Transaction,
  movieTmdbIds: number[],
  credits: CreditRow[],
): Promise<void> {
  await executeStatement(
    transaction,
    "delete from movie_credits where movie_id in (select id from movies where tmdb_id = any($1))",
    [movieTmdbIds],
  );
  await executeStatement(
    transaction,
    `insert into movie_credits (movie_id, role, position, filmmaker_id)
     select movies.id, input.role, input.position, coalesce(
       (select id from filmmakers where tmdb_id = input."tmdbId"),
       (select id from filmmakers where name = input.name order by tmdb_id nulls first limit 1))
     from json_to_recordset($1) as input (
       "movieTmdbId" integer, "tmdbId" integer, name text, role text, position integer)
     join movies on movies.tmdb_id = input."movieTmdbId"
     on conflict do nothing`,
    [JSON.stringify(credits)],
  );
}

/** The movie's own credits, when they are fetched, set the true `position`. */
export async function insertFilmmakerCredits(
  transaction: Transaction,
  filmmakerId: string,
  credits: Pick<CreditRow, "movieTmdbId" | "role">[],
): Promise<void> {
  await executeStatement(
    transaction,
    `insert into movie_credits (movie_id, filmmaker_id, role, position)
     select movies.id, $2, input.role, 0
     from json_to_recordset($1) as input ("movieTmdbId" integer, role text)
     join movies on movies.tmdb_id = input."movieTmdbId"
     on conflict do nothing`,
    [JSON.stringify(credits), filmmakerId],
  );
}

export async function findFilmmakerTmdbId(
  database: Queryable,
  filmmakerId: string,
): Promise<number | undefined> {
  const row = await queryOptionalRow<{ tmdbId: number }>(
    database,
    "select tmdb_id from filmmakers where id = $1 and tmdb_id is not null",
    [filmmakerId],
  );
  return row?.tmdbId;
}
