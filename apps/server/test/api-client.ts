export type ApiResponse<Body> = { status: number; body: Body };
type SendRequest = <Body = unknown>(path: string, body?: unknown) => Promise<ApiResponse<Body>>;
export type ApiClient = Record<"get" | "post" | "put" | "patch" | "delete", SendRequest>;

/** Returns a client that sends JSON, or multipart for a `FormData` body. */
export function createApiClient(baseUrl: string, token?: string): ApiClient {
  function createSender(method: string): SendRequest {
    return async (path, body) => {
      const headers = new Headers(token ? { authorization: `Bearer ${token}` } : {});
      const isMultipart = body instanceof FormData;
      if (!isMultipart) headers.set("content-type", "application/json");
      const request = { method, headers, body: isMultipart ? body : JSON.stringify(body) };
      const response = await fetch(baseUrl + path, request);
      const text = await response.text();
      const isJson = response.headers.get("content-type")?.startsWith("application/json");
      return { status: response.status, body: isJson ? JSON.parse(text) : undefined };
    };
  }
  return {
    get: createSender("GET"),
    post: createSender("POST"),
    put: createSender("PUT"),
    patch: createSender("PATCH"),
    delete: createSender("DELETE"),
  };
}
