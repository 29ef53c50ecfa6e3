import { getReliableScore } from "@draftinee/domain/scores";
import { z } from "zod";

import type { LetterboxdProvider } from "#shared/ports/movie-sources";

import { createJsonClient } from "./json-client";
import { httpUrlSchema } from "./optional-environment";

const REQUESTS_PER_SECOND = 10;
/** Covers the time that a request waits in the queue with its token. */
const TOKEN_RENEWAL_MARGIN_SEC = 120;

export const letterboxdConfigSchema = z.object({
  LETTERBOXD_CLIENT_ID: z.string(),
  LETTERBOXD_CLIENT_SECRET: z.string(),
  LETTERBOXD_API_URL: httpUrlSchema.default("https://api.letterboxd.com/api/v0"),
});

const grantSchema = z.object({ access_token: z.string(), expires_in: z.number() });
/** Letterboxd omits `rating` until enough members have rated the film. */
const filmSchema = z.object({
  id: z.string(),
  rating: z.number().min(0).max(5).nullable().default(null),
});

export function createLetterboxdProvider(
  config: z.infer<typeof letterboxdConfigSchema>,
): LetterboxdProvider {
  const fetchJson = createJsonClient(REQUESTS_PER_SECOND);
  let accessToken = { value: "", renewalTime: 0 };
  let pendingRenewal: Promise<void> | undefined;

  async function renewAccessToken(): Promise<void> {
    const body = new URLSearchParams({
      grant_type: "client_credentials",
      client_id: config.LETTERBOXD_CLIENT_ID,
      client_secret: config.LETTERBOXD_CLIENT_SECRET,
    });
    const url = `${config.LETTERBOXD_API_URL}/auth/token`;
    const grant = grantSchema.parse(await fetchJson(url, { method: "POST", body }));
    const renewalTime = Date.now() + 1000 * (grant.expires_in - TOKEN_RENEWAL_MARGIN_SEC);
    accessToken = { value: grant.access_token, renewalTime };
  }

  /** Concurrent callers share one renewal. */
  async function getAccessToken(): Promise<string> {
    if (Date.now() >= accessToken.renewalTime) {
      pendingRenewal ??= renewAccessToken().finally(() => (pendingRenewal = undefined));
      await pendingRenewal;
    }
    return accessToken.value;
  }

  return {
    async findFilm(tmdbId) {
      const headers = { authorization: `Bearer ${await getAccessToken()}` };
      const body = await fetchJson(`${config.LETTERBOXD_API_URL}/film/tmdb:${tmdbId}`, { headers });
      const film = filmSchema.optional().parse(body);
      return film && { score: getReliableScore(film.rating, null) };
    },
  };
}
