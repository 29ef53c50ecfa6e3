import { joinRequestSchema } from "@draftinee/contract/common";
import { buildShareUrl } from "@draftinee/domain/links";
import { Hono } from "hono";
import { html } from "hono/html";

import type { ServerContext } from "#shared/context";
import { renderPage } from "#shared/http/html-page";

/** The target of a pool's link and QR code. It reads no pool, so it cannot confirm a guessed code. */
export function createInvitePage({ config }: ServerContext): Hono {
  return new Hono().get("/s/pools/:inviteCode", (http) => {
    const inviteCode = joinRequestSchema.safeParse(http.req.param()).data?.inviteCode;
    if (!inviteCode) return http.notFound();

    const title = "You're invited to an Oscar pool";
    const description = "Pick the winners, then follow the scores live on the night.";
    return renderPage({
      title,
      description,
      url: buildShareUrl(config.PUBLIC_URL, "pools", inviteCode),
      body: html`<h1>${title}</h1>
        <p>${description}</p>
        <p>
          Tap “Open in the app”, or enter the code <strong>${inviteCode}</strong> under Pools.
        </p>`,
    });
  });
}
