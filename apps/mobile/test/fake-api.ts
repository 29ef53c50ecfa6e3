import { AxiosError } from "axios";

import type { api } from "@/shared/api/generated-api";

import openApiDocument from "../../../packages/contract/openapi.json";

type Endpoints = typeof api.endpoints;
type ResponseOf<Name extends keyof Endpoints> = Endpoints[Name]["Types"]["ResultType"];
type FakeRequest = {
  params: Record<string, string>;
  query: Record<string, unknown>;
  body: unknown;
};
type Responder<Body> = Body | ((request: FakeRequest) => Body | Promise<Body>);

const operations = Object.entries(openApiDocument.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, { operationId }]) => ({
    operationId,
    method,
    pattern: new RegExp(`^${path.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`),
  })),
);

/** An axios adapter that answers by operation id with given data. It has no rules of its own. */
export class FakeApi {
  isOffline = false;
  readonly requests: (FakeRequest & { operationId: string })[] = [];
  private readonly responders = new Map<string, unknown>();

  respond<Name extends keyof Endpoints>(
    operationId: Name,
    responder?: Responder<ResponseOf<Name>>,
  ) {
    this.responders.set(operationId, responder);
  }

  refuse(operationId: keyof Endpoints, status: number, error: string) {
    this.responders.set(operationId, () => {
      throw new AxiosError(error, undefined, undefined, undefined, { status, data: { error } });
    });
  }

  listRequests(operationId: keyof Endpoints) {
    return this.requests.filter((request) => request.operationId === operationId);
  }

  listBodies(operationId: keyof Endpoints) {
    return this.listRequests(operationId).map((request) => request.body);
  }

  readonly adapter = async ({ method, url, params: query, data }) => {
    if (this.isOffline) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);

    const { operationId, pattern } = operations.find(
      (operation) => operation.method === method && operation.pattern.test(url),
    );
    const body = typeof data === "string" ? JSON.parse(data) : data;
    const request = { operationId, params: { ...pattern.exec(url).groups }, query, body };
    this.requests.push(request);

    if (!this.responders.has(operationId))
      this.refuse(operationId, 404, `No fake response for ${operationId}`);
    const responder = this.responders.get(operationId);
    const response = typeof responder === "function" ? await responder(request) : responder;
    return { status: 200, data: JSON.stringify(response ?? null) };
  };
}
