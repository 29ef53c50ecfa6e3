import { Hono } from "hono";
import { html } from "hono/html";

import type { ServerContext } from "#shared/context";
import { renderPage } from "#shared/http/html-page";

import { LEGAL_TEXTS_BY_PATH, type LegalText } from "./legal-texts";

function renderLegalPage(
  { title, summary, sections }: LegalText,
  contactEmail: string,
): Promise<Response> {
  const body = html`
    <h1>${title}</h1>
    <p class="secondary">${summary}</p>
    ${Object.entries(sections).map(
      ([heading, paragraph]) => html`
        <h2 class="label">${heading}</h2>
        <p>${paragraph}</p>
      `,
    )}
    <h2 class="label" id="contact">Contact</h2>
    <p><a href="mailto:${contactEmail}">${contactEmail}</a></p>
  `;
  return renderPage({ title, description: summary, body });
}

export function createLegalPages({ config }: ServerContext): Hono {
  const pages = new Hono();
  for (const [path, text] of Object.entries(LEGAL_TEXTS_BY_PATH)) {
    pages.get(path, () => renderLegalPage(text, config.CONTACT_EMAIL));
  }
  return pages;
}
