import openApiDocument from "../../../packages/contract/openapi.json";

/** Every operation of the OpenAPI contract, with its `method` and `path`. */
export const operations = Object.entries(openApiDocument.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({ ...operation, method, path })),
);

export function resolveSchema(schema) {
  return schema.$ref ? openApiDocument.components.schemas[schema.$ref.split("/").at(-1)] : schema;
}
