import * as fc from "fast-check";

import { resolveSchema } from "./operations";

const encodeCursor = (key) => Buffer.from(JSON.stringify(key)).toString("base64url");
const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000";

const malformedValues = fc.oneof(
  fc.constantFrom(
    null,
    true,
    [],
    {},
    [[]],
    "",
    " ",
    "a\0b",
    "\ud800",
    "'; --",
    "%_\\",
    "x".repeat(6000),
  ),
  fc.constantFrom(-1, 0, 0.3, 2 ** 31, 2 ** 53 - 1, 1e308, UNKNOWN_ID, "not-an-id"),
  fc.constantFrom(
    "0000-01-01",
    "9999-12-31",
    "2027-02-30",
    "0000-01-01T00:00:00Z",
    "9999-12-31T23:59:59-23:59",
  ),
);
const malformedCursors = fc
  .oneof(
    malformedValues,
    fc.array(malformedValues, { minLength: 1, maxLength: 2 }).map((key) => [...key, UNKNOWN_ID]),
  )
  .map(encodeCursor);

/** Mostly valid, so that a request with one malformed field gets past the checks on the others. */
function buildArbitrary(schema, name, listIds) {
  if (name === "cursor") return fc.option(malformedCursors, { nil: undefined, freq: 2 });
  return fc.oneof(
    { arbitrary: buildValidArbitrary(resolveSchema(schema), name, listIds), weight: 5 },
    { arbitrary: malformedValues, weight: 1 },
  );
}

function buildRecord(entries, listIds) {
  return fc.record(
    Object.fromEntries(
      entries.map(([name, schema]) => [name, buildArbitrary(schema, name, listIds)]),
    ),
  );
}

function buildValidArbitrary(schema, name, listIds) {
  const variants = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  if (variants)
    return fc.oneof(...variants.map((variant) => buildArbitrary(variant, name, listIds)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.properties) return buildRecord(Object.entries(schema.properties), listIds);
  if (schema.items)
    return fc.array(buildArbitrary(schema.items, name, listIds), { minLength: 1, maxLength: 3 });
  if (schema.format === "uuid") return fc.constantFrom(...listIds(name));
  if (schema.format === "date") return fc.constant("2024-06-01");
  if (schema.format === "date-time")
    return fc.constantFrom("2024-06-01T12:00:00Z", "2099-06-01T12:00:00Z");

  const type = [schema.type].flat()[0];
  if (type === "integer" || type === "number") return fc.constant(Math.max(1, schema.minimum ?? 1));
  if (type === "boolean") return fc.boolean();
  return type === "object"
    ? fc.dictionary(fc.constant(UNKNOWN_ID), malformedValues)
    : fc.constant(name === "timeZone" ? "UTC" : "sample");
}

function encodeValue(value) {
  return encodeURIComponent(
    (typeof value === "string" ? value : JSON.stringify(value)).toWellFormed(),
  );
}

/** Returns an arbitrary `{url, body}` for `operation`. `listIds(fieldName)` gives existing ids. */
export function buildRequestArbitrary({ path, parameters = [], requestBody }, listIds) {
  const buildParameters = (location) =>
    buildRecord(
      parameters
        .filter((parameter) => parameter.in === location)
        .map(({ name, schema }) => [name, schema]),
      listIds,
    );
  const bodySchema = Object.values(requestBody?.content ?? {})[0]?.schema;
  const bodies = bodySchema ? buildArbitrary(bodySchema, "body", listIds) : fc.constant(undefined);

  return fc
    .tuple(buildParameters("path"), buildParameters("query"), bodies)
    .map(([params, query, body]) => {
      const pathname = path.replace(/\{(\w+)\}/g, (_, name) => encodeValue(params[name]));
      const pairs = Object.entries(query)
        .filter(([, value]) => value !== undefined)
        .map(([name, value]) => `${name}=${encodeValue(value)}`);
      return { url: `${pathname}?${pairs.join("&")}`, body };
    });
}
