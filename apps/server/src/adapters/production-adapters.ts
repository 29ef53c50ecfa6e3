import { SIGN_IN_RETURN_URL } from "@draftinee/domain/auth";

import type { Config, Environment } from "#shared/config";
import type { Adapters } from "#shared/context";
import type { SocialSignIn } from "#shared/ports/identity-provider";
import type { MovieSources } from "#shared/ports/movie-sources";

import { appleConfigSchema, createAppleProvider } from "./apple-provider";
import { createGoogleProvider, googleConfigSchema } from "./google-provider";
import { createImdbProvider, imdbConfigSchema } from "./imdb-provider";
import { createLetterboxdProvider, letterboxdConfigSchema } from "./letterboxd-provider";
import { parseOptionalEnvironment } from "./optional-environment";
import { createSmtpMailer } from "./smtp-mailer";
import { createTmdbProvider, tmdbConfigSchema } from "./tmdb-provider";

export function createMovieSources(environment: Environment): MovieSources {
  const tmdbConfig = parseOptionalEnvironment(tmdbConfigSchema, environment);
  const imdbConfig = parseOptionalEnvironment(imdbConfigSchema, environment);
  const letterboxdConfig = parseOptionalEnvironment(letterboxdConfigSchema, environment);
  return {
    movieProvider: tmdbConfig && createTmdbProvider(tmdbConfig),
    imdbProvider: imdbConfig && createImdbProvider(imdbConfig),
    letterboxdProvider: letterboxdConfig && createLetterboxdProvider(letterboxdConfig),
  };
}

export function createIdentityProviders(environment: Environment): SocialSignIn["providers"] {
  const appleConfig = parseOptionalEnvironment(appleConfigSchema, environment);
  const googleConfig = parseOptionalEnvironment(googleConfigSchema, environment);
  return {
    apple: appleConfig && createAppleProvider(appleConfig),
    google: googleConfig && createGoogleProvider(googleConfig),
  };
}

/** Builds the real adapters for `main.ts` and `admin.ts`. */
export function createProductionAdapters(config: Config, environment: Environment): Adapters {
  return {
    ...createMovieSources(environment),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    socialSignIn: {
      providers: createIdentityProviders(environment),
      returnUrl: SIGN_IN_RETURN_URL,
    },
  };
}
