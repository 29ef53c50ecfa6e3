import type { Route } from "@draftinee/server/shared/http/route";
import { generateEndpoints } from "@rtk-query/codegen-openapi";

/** RTK Query's generator emits no infinite queries, so each route with a cursor gets one here. */
function buildInfiniteQuery({ operationId, path, params, cacheTags = [] }: Route): string {
  const typeName = operationId.charAt(0).toUpperCase() + operationId.slice(1);
  const bindings = [...Object.keys(params?.shape ?? {}), "...params"].join(", ");
  const url = path.replace(/:(\w+)/g, "${encodeURIComponent($1)}");
  return `${operationId}Pages: build.infiniteQuery<
      ${typeName}ApiResponse, Omit<${typeName}ApiArg, "cursor">, string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { ${bindings} }, pageParam }) =>
        ({ url: \`${url}\`, params: { ...params, cursor: pageParam } }),
      providesTags: ${JSON.stringify(cacheTags)},
    })`;
}

function getInfiniteHookName({ operationId }: Route): string {
  return `use${operationId.charAt(0).toUpperCase()}${operationId.slice(1)}PagesInfiniteQuery`;
}

export async function buildClientSource(schemaFile: string, routes: Route[]): Promise<string> {
  const endpointsSource = await generateEndpoints({
    schemaFile,
    apiFile: "./base-api",
    apiImport: "baseApi",
    exportName: "endpointsApi",
    hooks: true,
    tag: true,
    encodePathParams: true,
    useUnknown: true,
  });
  const pagedRoutes = routes.filter((route) => route.query && "cursor" in route.query.shape);
  return `// Generated from the server's routes by \`npm run generate\`. Do not edit.
    ${endpointsSource ?? ""}
    const pagedApi = injectedRtkApi.injectEndpoints({
      endpoints: (build) => ({ ${pagedRoutes.map(buildInfiniteQuery).join(",")} }),
    });
    export { pagedApi as api };
    export const { ${pagedRoutes.map(getInfiniteHookName).join(",")} } = pagedApi;`;
}
