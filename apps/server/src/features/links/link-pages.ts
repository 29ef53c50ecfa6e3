import { idSchema, joinRequestSchema } from "@draftinee/contract/common";
import { buildShareUrl, type LinkKind } from "@draftinee/domain/links";
import { Hono } from "hono";
import { html } from "hono/html";
import type { z } from "zod";

import type { Config } from "#shared/config";
import type { ServerContext } from "#shared/context";
import { renderPage, type Markup } from "#shared/http/html-page";

import {
  buildInviteContent,
  findMovieContent,
  findProfileContent,
  findReviewContent,
  type PageContent,
} from "./page-content";

function renderStoreLinks({ APP_STORE_URL, PLAY_STORE_URL }: Config): Markup {
  return html`
    ${APP_STORE_URL && html`<p><a href="${APP_STORE_URL}">Get Draftinee for iPhone</a></p>`}
    ${PLAY_STORE_URL && html`<p><a href="${PLAY_STORE_URL}">Get Draftinee for Android</a></p>`}
  `;
}

function renderNotFoundPage(): Promise<Response> {
  const title = "Nothing's showing here";
  const description = "The link may be incomplete, or what it pointed to has been removed.";
  const body = html`<h1>${title}</h1>
    <p class="secondary">${description}</p>`;
  return renderPage({ title, description, body, status: 404 });
}

/** What a share URL shows to anyone without the app. The `lists` feature serves its own page. */
export function createLinkPages({ config, database }: ServerContext): Hono {
  const pages = new Hono();

  function addPage(
    kind: LinkKind,
    valueSchema: z.ZodType<string>,
    findContent: (value: string) => PageContent | Promise<PageContent | undefined>,
  ): void {
    pages.get(`/${kind}/:value`, async (http) => {
      const value = valueSchema.safeParse(http.req.param("value")).data;
      const content = value && (await findContent(value));
      if (!content) return renderNotFoundPage();
      return renderPage({
        ...content,
        url: buildShareUrl(config.PUBLIC_URL, kind, value),
        body: html`${content.body} ${renderStoreLinks(config)}`,
      });
    });
  }

  const inviteCodeSchema = joinRequestSchema.shape.inviteCode;
  addPage("leagues", inviteCodeSchema, (inviteCode) => buildInviteContent("leagues", inviteCode));
  addPage("pools", inviteCodeSchema, (inviteCode) => buildInviteContent("pools", inviteCode));
  addPage("movies", idSchema, (movieId) => findMovieContent(database, movieId));
  addPage("reviews", idSchema, (reviewId) => findReviewContent(database, reviewId));
  addPage("users", idSchema, (userId) => findProfileContent(database, userId));
  return pages.get("/*", renderNotFoundPage);
}
