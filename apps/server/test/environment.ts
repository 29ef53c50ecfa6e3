export function createTestEnvironment(databaseUrl: string): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: "https://draftinee.test",
    SMTP_URL: "smtp://mail.draftinee.test",
    MAIL_FROM: "Draftinee <hello@draftinee.test>",
    AUTH_SECRET: "test-secret-with-at-least-32-characters",
    PORT: "0",
    LOG_LEVEL: "error",
    DATABASE_POOL_SIZE: "6",
    WRITE_LIMIT_PER_MINUTE: "1000000",
  };
}
