import type { MovieSummary } from "@draftinee/contract/movies";

import type { api } from "@/shared/api/generated-api";

type Endpoints = typeof api.endpoints;

/** A generated mutation and its argument, as a union that `endpointName` narrows. */
type EditRequest = {
  [Name in keyof Endpoints]: Endpoints[Name] extends { useMutation: unknown }
    ? { endpointName: Name; arg: Endpoints[Name]["Types"]["QueryArg"] }
    : never;
}[keyof Endpoints];

/**
 * The request must be idempotent, since it is repeated after a lost response. Edits are stored, so
 * renaming an endpoint or changing its argument needs a migration of the outbox.
 */
export type NewEdit = EditRequest & {
  /**
   * `replace` carries the record's whole state, and supersedes its unsent edit. `delete` supersedes
   * the unsent edits of the record and its children. `create` and `update` supersede nothing.
   */
  kind: "create" | "update" | "replace" | "delete";
  /** Names the edit to the user if it is refused: "Log Heat". */
  label: string;
  /** A refusal holds the later edits of the same record and of its children. */
  recordKey: string;
  /** The record that contains this one, such as an item's list. */
  parentKey?: string;
  /** Lets screens show the edit before the server has it. */
  movie?: MovieSummary;
};

export type Edit = NewEdit & {
  id: string;
  editedAt: string;
  /** When the server accepted the edit, in epoch milliseconds on the phone's clock. */
  sentAt?: number;
  /** The server's message, if it refused the edit. */
  refusal?: string;
};

export type SyncState = "pending" | "refused" | "sent";

/** A record from the server, or from an edit in the state `syncState`. */
export type Local<Fields> = Fields & { syncState?: SyncState };

export function getSyncState(edit: Edit): SyncState {
  if (edit.refusal !== undefined) return "refused";
  return edit.sentAt === undefined ? "pending" : "sent";
}

export function isUnsent(edit: Edit): boolean {
  return edit.sentAt === undefined;
}
