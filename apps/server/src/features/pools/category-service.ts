import { randomUUID } from "node:crypto";

import type { CategorySetup } from "@draftinee/contract/pool-setup";
import type { PoolCategory, PoolRecord } from "@draftinee/contract/pools";
import { splitNomineeName } from "@draftinee/domain/pool-text";
import { normalizeSearchText } from "@draftinee/domain/search-text";

import type { Transaction } from "#shared/database/connection";

import {
  listCategories,
  replaceCategories,
  replaceNominees,
  type CategoryRow,
  type NomineeRow,
} from "./category-queries";
import { findMovieIdsByTitle } from "./nominee-movie-queries";

/** Keeps only the ids that `savedCategories` has, so that a request cannot reach another pool. */
function assignIds(
  category: CategorySetup,
  savedCategories: PoolCategory[],
): CategoryRow & { nominees: NomineeRow[] } {
  const savedCategory = savedCategories.find(({ id }) => id === category.id);
  const categoryId = savedCategory?.id ?? randomUUID();
  const nominees = category.nominees.map(({ id, name, movieId = null }) => {
    const savedNominee = savedCategory?.nominees.find((nominee) => nominee.id === id);
    if (!savedNominee) return { id: randomUUID(), categoryId, name, movieId };
    // A renamed nominee may be another film, so its title is matched again.
    const isRenamed = savedNominee.name !== name;
    return { id: savedNominee.id, categoryId, name, movieId: isRenamed ? null : movieId };
  });
  return { ...category, id: categoryId, nominees };
}

/** Returns the parts of `nomineeName` that can be a film's title, the most likely first. */
function listCandidateTitles(nomineeName: string): string[] {
  const [headline, detail] = splitNomineeName(nomineeName);
  const parts = nomineeName.endsWith(")") ? [headline, detail] : [detail, headline];
  return [nomineeName, ...parts].filter((part) => part !== undefined).map(normalizeSearchText);
}

/** Links each nominee that has no `movieId` to the catalog by title, where a title matches. */
async function linkMovies(
  transaction: Transaction,
  nominees: NomineeRow[],
  ceremonyYear: number,
): Promise<NomineeRow[]> {
  const titles = nominees.flatMap((nominee) => listCandidateTitles(nominee.name));
  const movieIdsByTitle = await findMovieIdsByTitle(transaction, titles, ceremonyYear);
  return nominees.map((nominee) => {
    const [matchedMovieId = null] = listCandidateTitles(nominee.name).flatMap(
      (title) => movieIdsByTitle.get(title) ?? [],
    );
    return { ...nominee, movieId: nominee.movieId ?? matchedMovieId };
  });
}

/** Makes `setups` the pool's categories. A pick remains for as long as its nominee does. */
export async function saveCategories(
  transaction: Transaction,
  pool: Pick<PoolRecord, "id" | "lockAt">,
  setups: CategorySetup[],
): Promise<void> {
  const savedCategories = await listCategories(transaction, pool.id);
  const categories = setups.map((setup) => assignIds(setup, savedCategories));
  const nominees = await linkMovies(
    transaction,
    categories.flatMap((category) => category.nominees),
    new Date(pool.lockAt).getUTCFullYear(),
  );
  await replaceCategories(transaction, pool.id, categories);
  await replaceNominees(transaction, pool.id, nominees);
}
