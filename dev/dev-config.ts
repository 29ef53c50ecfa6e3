import { readConfig, type Config, type Environment } from "@draftinee/server/shared/config";
import { getDevDatabaseUrl } from "@draftinee/server/test/database";

/** Reads the environment and `.env` over defaults that need no mail server or secret. */
export function readDevConfig(overrides: Environment = {}): Config {
  const databaseUrl = getDevDatabaseUrl();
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
