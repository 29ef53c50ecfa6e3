import { hash } from "node:crypto";

import { normalizeSearchText } from "@draftinee/domain/search-text";

import type { FilmReference } from "../parsing/parsed-row";

/** Rows with the same `filmKey` name the same film, so one choice of movie resolves them all. */
export type FilmIdentity = { filmKey: string; searchTitle: string };

export function identifyFilm(film: FilmReference): FilmIdentity {
  const searchTitle = normalizeSearchText(film.title);
  // A title such as "★" has no letter or digit, and normalizes to "".
  const titleKey = `${searchTitle.replaceAll(" ", "") || film.title}:${film.year}`;
  const key = film.imdbId ?? film.tmdbId ?? film.catalogId ?? titleKey;
  return { filmKey: hash("md5", String(key)), searchTitle };
}
