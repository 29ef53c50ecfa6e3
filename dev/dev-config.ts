import { createMovieSources } from "@draftinee/server/adapters/production-adapters";
import { readConfig, type Config, type Environment } from "@draftinee/server/shared/config";
import type { MovieSources } from "@draftinee/server/shared/ports/movie-sources";
import { getDevDatabaseUrl } from "@draftinee/server/test/database";

/** TMDB's movies get a database of their own, so that they never mix with the sample movies. */
function selectDatabaseUrl(): string {
  const url = new URL(getDevDatabaseUrl());
  if (process.env.TMDB_API_TOKEN) url.pathname += "_tmdb";
  return url.href;
}

/** Reads the environment and `.env` over defaults that need no mail server or secret. */
export function readDevConfig(overrides: Environment = {}): Config {
  const databaseUrl = selectDatabaseUrl();
  return readConfig({
    PUBLIC_URL: `http://localhost:${overrides.PORT ?? process.env.PORT ?? 3000}`,
    SMTP_URL: "smtp://mail.draftinee.test",
    MAIL_FROM: "Draftinee <hello@draftinee.test>",
    AUTH_SECRET: "development-secret-with-32-characters",
    LOG_LEVEL: "warn",
    ...process.env,
    DATABASE_URL: databaseUrl,
    ...overrides,
  });
}

/** Without TMDB the catalog holds sample movies, which no other source knows. */
export function createDevMovieSources(): MovieSources {
  return process.env.TMDB_API_TOKEN ? createMovieSources(process.env) : {};
}
