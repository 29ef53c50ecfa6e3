import type { MovieSummary } from "@draftinee/contract/movies";
import { html } from "hono/html";

import type { Markup } from "#shared/http/html-page";

/** Renders an item of a page's `.rows` list. */
export function renderMovieRow(movie: MovieSummary, rank?: number): Markup {
  const [initial] = movie.title;
  const details = [movie.year, movie.directorNames[0]].filter(Boolean).join(" · ");
  return html`<li>
    ${rank && html`<span class="figure">${rank}</span>`}
    <span class="poster" aria-hidden="true">
      ${initial} ${movie.posterUrl && html`<img src="${movie.posterUrl}" alt="" loading="lazy" />`}
    </span>
    <div>
      <strong>${movie.title}</strong>
      <div class="secondary">${details}</div>
    </div>
  </li>`;
}
