import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from "@asteasolutions/zod-to-openapi";
import { errorSchema } from "@draftinee/contract/common";
import type { Route } from "@draftinee/server/shared/http/route";

function describeRoute(route: Route): RouteConfig {
  const mediaType = route.bodyFormat === "multipart" ? "multipart/form-data" : "application/json";
  const success: RouteConfig["responses"] = route.response
    ? { 200: { description: "OK", content: { "application/json": { schema: route.response } } } }
    : { 204: { description: "No content" } };
  return {
    operationId: route.operationId,
    method: route.method,
    path: route.path.replace(/:(\w+)/g, "{$1}"),
    tags: route.cacheTags,
    security: route.access === "public" ? [] : [{ session: [] }],
    request: {
      params: route.params,
      query: route.query,
      body: route.body && { required: true, content: { [mediaType]: { schema: route.body } } },
    },
    responses: {
      ...success,
      default: { description: "Refusal", content: { "application/json": { schema: errorSchema } } },
    },
  };
}

export function buildOpenApiDocument(routes: Route[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent("securitySchemes", "session", { type: "http", scheme: "bearer" });
  for (const route of routes) registry.registerPath(describeRoute(route));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: "3.1.0",
    info: { title: "Draftinee API", version: "1" },
  });
}
