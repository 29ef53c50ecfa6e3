import { html } from "hono/html";

import { renderMovieRow } from "#features/movies/movie-row-markup";
import { findMovie } from "#features/movies/movies-queries";
import type { Queryable } from "#shared/database/connection";
import type { Markup } from "#shared/http/html-page";

import { findPublicProfile, findPublicReview } from "./links-queries";

export type PageContent = {
  title: string;
  description: string;
  imageUrl?: string | null;
  body: Markup;
};

const INVITE_TEXTS = {
  leagues: {
    title: "You're invited to a film league",
    description: "Draft the season's films against your friends. The best-rated roster wins.",
    screenName: "Leagues",
  },
  pools: {
    title: "You're invited to an Oscar pool",
    description: "Pick the winners, then follow the scores live on the night.",
    screenName: "Pools",
  },
};

/** Reads no league or pool, so that the page cannot confirm a guessed `inviteCode`. */
export function buildInviteContent(kind: "leagues" | "pools", inviteCode: string): PageContent {
  const { title, description, screenName } = INVITE_TEXTS[kind];
  const body = html`<h1>${title}</h1>
    <p>${description}</p>
    <p>
      Tap “Open in the app”, or enter the code <strong>${inviteCode}</strong> under ${screenName}.
    </p>`;
  return { title, description, body };
}

export async function findMovieContent(
  database: Queryable,
  movieId: string,
): Promise<PageContent | undefined> {
  const movie = await findMovie(database, movieId);
  if (!movie) return undefined;
  const description = movie.synopsis ?? "Log it, rate it and see what your friends thought.";
  const body = html`<p class="label">Film</p>
    <h1>${movie.title}</h1>
    <ul class="rows">
      ${renderMovieRow(movie)}
    </ul>
    <p>${description}</p>`;
  return { title: movie.title, description, imageUrl: movie.posterUrl, body };
}

export async function findReviewContent(
  database: Queryable,
  reviewId: string,
): Promise<PageContent | undefined> {
  const review = await findPublicReview(database, reviewId);
  if (!review) return undefined;
  const { authorName, movie, text } = review;
  const title = `${authorName} on ${movie.title}`;
  const body = html`<p class="label">Review</p>
    <h1>${title}</h1>
    <ul class="rows">
      ${renderMovieRow(movie)}
    </ul>
    <p class="multiline">${text ?? "This review has spoilers. Open it in the app to read it."}</p>`;
  return { title, description: "A review on Draftinee.", imageUrl: movie.posterUrl, body };
}

export async function findProfileContent(
  database: Queryable,
  userId: string,
): Promise<PageContent | undefined> {
  const profile = await findPublicProfile(database, userId);
  if (!profile) return undefined;
  const { displayName, handle, logline, topMovies } = profile;
  const body = html`<p class="label">Member</p>
    <h1>${displayName}</h1>
    <p class="secondary">@${handle}</p>
    <p>${logline}</p>
    <ol class="rows" aria-label="Top 4">
      ${topMovies.map((movie, index) => renderMovieRow(movie, index + 1))}
    </ol>`;
  return { title: displayName, description: `Follow @${handle} on Draftinee.`, body };
}
