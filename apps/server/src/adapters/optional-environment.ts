import { z } from "zod";

import { parseEnvironment, type Environment } from "#shared/config";

export const httpUrlSchema = z
  .url({ protocol: /^https?$/, error: "must be an http(s):// URL" })
  .transform((url) => url.replace(/\/$/, ""));

/** Returns undefined when no variable of `schema` is set. A partly configured service is an error. */
export function parseOptionalEnvironment<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> | undefined {
  const isConfigured = Object.keys(schema.shape).some((name) => environment[name]);
  return isConfigured ? parseEnvironment(schema, environment) : undefined;
}
