import { hash } from "node:crypto";

import { buildAppUrl } from "@draftinee/domain/links";
import { TMDB_NOTICE } from "@draftinee/domain/tmdb-notice";
import { html, raw } from "hono/html";

import { PAGE_STYLES } from "./page-styles";

export type Markup = ReturnType<typeof html>;

type PageOptions = {
  title: string;
  description: string;
  /** The page's share URL. It adds a button that opens the same path in the app. */
  url?: string;
  /** The image of the link preview. */
  imageUrl?: string | null;
  status?: number;
  /** Built with the `html` tag, which escapes every interpolated value. */
  body: Markup;
};

const STYLE_ELEMENT = raw(`<style>${PAGE_STYLES}</style>`);

// A page's URL can be a secret, so it is kept out of referrers, caches and search engines.
const PAGE_HEADERS = {
  "content-type": "text/html; charset=utf-8",
  "content-security-policy": [
    "default-src 'none'",
    `style-src 'sha256-${hash("sha256", PAGE_STYLES, "base64")}'`,
    "img-src 'self' https:",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join("; "),
  "cache-control": "no-store",
  "referrer-policy": "no-referrer",
  "x-content-type-options": "nosniff",
  "x-robots-tag": "noindex",
};

/** Returns a script-free HTML page in the app's style, with link-preview tags. */
export async function renderPage(options: PageOptions): Promise<Response> {
  const { title, description, url, imageUrl, status, body } = options;
  const appUrl = url && buildAppUrl(new URL(url).pathname);
  const page = await html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Draftinee</title>
        <meta name="description" content="${description}" />
        <meta property="og:site_name" content="Draftinee" />
        <meta property="og:type" content="website" />
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="${description}" />
        ${url && html`<meta property="og:url" content="${url}" />`}
        ${imageUrl && html`<meta property="og:image" content="${imageUrl}" />`}
        <meta name="twitter:card" content="summary" />
        ${STYLE_ELEMENT}
      </head>
      <body>
        <header>
          <span class="brand">Draftinee</span>
          ${appUrl && html`<a class="button" href="${appUrl}">Open in the app</a>`}
        </header>
        <main>${body}</main>
        <footer>
          <p class="secondary"><small>${TMDB_NOTICE}</small></p>
        </footer>
      </body>
    </html>`;
  return new Response(page.toString(), { status, headers: PAGE_HEADERS });
}
