import type { MovieSummary } from "@draftinee/contract/movies";

import type { api } from "@/shared/api/generated-api";

type Endpoints = typeof api.endpoints;

/** A generated mutation and its argument, as a union that `endpointName` narrows. */
type EditRequest = {
  [Name in keyof Endpoints]: Endpoints[Name] extends { useMutation: unknown }
    ? { endpointName: Name; arg: Endpoints[Name]["Types"]["QueryArg"] }
    : never;
}[keyof Endpoints];

/** The request must be idempotent, since it is repeated after a lost response. */
export type NewEdit = EditRequest & {
  /** Names the edit to the user if it is refused: "Log Heat". */
  label: string;
  /** Identifies the edited record. A refusal holds the later edits of the same record. */
  recordKey: string;
  /** The keys of other records whose refusal also holds this edit, such as an item's list. */
  dependsOn?: string[];
  /** The edit carries the record's whole state, so it replaces the record's unsent edits. */
  replacesEarlier?: boolean;
  isCreation?: boolean;
  /** What screens need in order to show the edit before the server has it. */
  movies?: MovieSummary[];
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

export function getSyncState(edit: Edit): SyncState {
  if (edit.refusal !== undefined) return "refused";
  return edit.sentAt === undefined ? "pending" : "sent";
}

export function isUnsent(edit: Edit): boolean {
  return edit.sentAt === undefined;
}

/** Returns the oldest pending edit that depends on no refused or held edit. */
export function findNextEdit(edits: Edit[]): Edit | undefined {
  const heldKeys = new Set<string>();
  for (const edit of edits.filter(isUnsent)) {
    const isHeld = [edit.recordKey, ...(edit.dependsOn ?? [])].some((key) => heldKeys.has(key));
    if (!isHeld && edit.refusal === undefined) return edit;
    heldKeys.add(edit.recordKey);
  }
  return undefined;
}

/** Returns the edits that the response to a request made at `requestedAt` may not include. */
export function listEditsSince(edits: Edit[], requestedAt: number): Edit[] {
  return edits.filter(({ sentAt }) => sentAt === undefined || sentAt > requestedAt);
}
