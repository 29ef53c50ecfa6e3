import { APP_ID } from "@draftinee/domain/links";
import { z } from "zod";

const IDENTITIES_BY_ENVIRONMENT = {
  production: { appName: "Draftinee", appId: APP_ID },
  staging: { appName: "Draftinee Beta", appId: `${APP_ID}.staging` },
  development: { appName: "Draftinee Dev", appId: `${APP_ID}.dev` },
};

const variablesSchema = z
  .object({
    APP_ENV: z.enum(["production", "staging", "development"]).default("production"),
    API_URL: z.url({ protocol: /^https?$/, error: "must be set to the server's PUBLIC_URL" }),
    SENTRY_DSN: z.url().optional(),
  })
  .refine(({ APP_ENV, API_URL }) => APP_ENV === "development" || API_URL.startsWith("https:"), {
    path: ["API_URL"],
    error: "must be an https:// URL unless APP_ENV is development",
  });

type BuildSettings = {
  environment: string;
  appName: string;
  appId: string;
  apiUrl: string;
  sentryDsn: string | undefined;
};

export function readBuildSettings(variables: Record<string, string | undefined>): BuildSettings {
  const { data, error } = variablesSchema.safeParse(variables);
  if (error) {
    const lines = error.issues.map(({ path, message }) => `${path.join()}: ${message}`);
    throw new Error(`Invalid build configuration. ${lines.join("; ")}`);
  }
  return {
    ...IDENTITIES_BY_ENVIRONMENT[data.APP_ENV],
    environment: data.APP_ENV,
    apiUrl: data.API_URL.replace(/\/$/, ""),
    sentryDsn: data.SENTRY_DSN,
  };
}
