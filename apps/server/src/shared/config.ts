import { APP_ID } from "@draftinee/domain/links";
import { z } from "zod";

import { OperatorError } from "./operator-error";

/** A comma-separated variable whose items match `pattern`. It is empty by default. */
function createListSchema(pattern: RegExp, message: string): z.ZodType<string[]> {
  return z
    .string()
    .transform((text) => text.split(","))
    .pipe(z.array(z.string().trim().regex(pattern, message)))
    .default([]);
}

const storeUrlSchema = z.url({ protocol: /^https$/, error: "must be an https:// URL" }).default("");

const configSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "must be a postgres:// URL"),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: "must be an http(s):// URL" })
    .transform((url) => url.replace(/\/$/, "")),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be an smtp(s):// URL" }),
  MAIL_FROM: z.string().includes("@", "must contain an email address"),
  AUTH_SECRET: z.string().min(32, "must have at least 32 characters"),
  CONTACT_EMAIL: z.email("must be an email address").optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  WRITE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(600),
  IOS_APP_IDS: createListSchema(/^[A-Z\d]{10}\.[\w.-]+$/, "must list <team id>.<bundle id> values"),
  ANDROID_PACKAGE: z.string().default(APP_ID),
  ANDROID_CERT_FINGERPRINTS: createListSchema(
    /^([A-F\d]{2}:){31}[A-F\d]{2}$/,
    "must list SHA-256 fingerprints in the form AB:CD:…",
  ),
  APP_STORE_URL: storeUrlSchema,
  PLAY_STORE_URL: storeUrlSchema,
});

export type Config = Required<z.infer<typeof configSchema>>;
export type Environment = Record<string, string | undefined>;

/** Parses `environment`, treating an empty variable as unset. The error names each bad variable. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const lines = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return `  ${name}: ${name in variables ? issue.message : "is not set"}`;
  });
  throw new OperatorError(`Invalid configuration:\n${lines.join("\n")}`);
}

export function readConfig(environment: Environment): Config {
  const config = parseEnvironment(configSchema, environment);
  const senderAddress = config.MAIL_FROM.replace(/^.*<|>$/g, "");
  return { CONTACT_EMAIL: senderAddress, ...config };
}
