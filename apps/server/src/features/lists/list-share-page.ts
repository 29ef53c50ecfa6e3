import { shareSlugSchema, type List } from "@draftinee/contract/lists";
import { buildShareUrl } from "@draftinee/domain/links";
import { Hono } from "hono";
import { html } from "hono/html";

import { renderMovieRow } from "#features/movies/movie-row-markup";
import type { ServerContext } from "#shared/context";
import { renderPage } from "#shared/http/html-page";

import { findList } from "./list-read-service";

const ITEMS_PER_PAGE = 100;

function renderListPage(list: List, publicUrl: string): Promise<Response> {
  const { title, description, ranked, itemCount, items, nextCursor } = list;
  const byline = `${itemCount} ${itemCount === 1 ? "film" : "films"} listed by ${list.owner.displayName}`;
  return renderPage({
    title,
    description: byline,
    url: buildShareUrl(publicUrl, "lists", list.shareSlug),
    imageUrl: list.previewMovies[0]?.posterUrl,
    body: html`<p class="label">${ranked ? "Ranked list" : "List"}</p>
      <h1>${title}</h1>
      <p class="secondary">${byline}</p>
      ${description && html`<p class="multiline">${description}</p>`}
      <ol class="rows">
        ${items.map(({ movie, position }) => renderMovieRow(movie, ranked ? position : undefined))}
      </ol>
      ${nextCursor && html`<a class="button" href="?cursor=${nextCursor}">More films</a>`}`,
  });
}

function renderNotFoundPage(): Promise<Response> {
  const title = "This list isn't available";
  const description = "Its owner may have made it private or deleted it.";
  const body = html`<h1>${title}</h1>
    <p class="secondary">${description}</p>`;
  return renderPage({ title, description, body, status: 404 });
}

export function createListSharePages({ config, database }: ServerContext): Hono {
  return new Hono().get("/s/lists/:slug", async (http) => {
    const { data: slug } = shareSlugSchema.safeParse(http.req.param("slug"));
    const pageQuery = { cursor: http.req.query("cursor"), limit: ITEMS_PER_PAGE };
    const list = slug && (await findList(database, slug, null, pageQuery));
    return list ? renderListPage(list, config.PUBLIC_URL) : renderNotFoundPage();
  });
}
