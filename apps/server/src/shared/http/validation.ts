import type { z } from "zod";

import { BadRequestError } from "./errors";

/** Parses `input`, or refuses it with the schema's message or else the invalid field's path. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, {
    error: (issue) => `Missing or invalid ${issue.path?.join(".") || "request body"}`,
  });
  if (!result.success) throw new BadRequestError(result.error.issues[0]?.message);
  return result.data;
}
