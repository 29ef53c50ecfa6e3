import { isUnsent, type Edit } from "./edit";
import { countCharacters, MAX_SLICE_CHARACTERS, takeWithinSize } from "./stored-size";

export const MAX_SENT_CHARACTERS = 60_000;
const MAX_UNSENT_CHARACTERS = MAX_SLICE_CHARACTERS - MAX_SENT_CHARACTERS;

/** Omits the unsent edits of the record `key` and of its children. */
function omitRecordEdits(edits: Edit[], key: string): Edit[] {
  return edits.filter(
    (edit) => !isUnsent(edit) || (edit.recordKey !== key && edit.parentKey !== key),
  );
}

export function addEdit(edits: Edit[], newEdit: Edit): Edit[] {
  const { kind, recordKey } = newEdit;
  if (kind === "delete") return [...omitRecordEdits(edits, recordKey), newEdit];
  if (kind !== "replace") return [...edits, newEdit];

  const replacedEdit = edits.find((edit) => isUnsent(edit) && edit.recordKey === recordKey);
  // A creation keeps its position, because the edits after it may need the record to exist.
  if (replacedEdit?.kind === "create") {
    return edits.map((edit) => (edit === replacedEdit ? { ...newEdit, kind: "create" } : edit));
  }
  return [...edits.filter((edit) => edit !== replacedEdit), newEdit];
}

/** Discarding a creation also discards the edits of the record's children. */
export function discardEdit(edits: Edit[], editId: string): Edit[] {
  const discardedEdit = edits.find(({ id }) => id === editId);
  if (discardedEdit?.kind === "create") return omitRecordEdits(edits, discardedEdit.recordKey);
  return edits.filter((edit) => edit !== discardedEdit);
}

/** Keeps the newest sent edits, because data saved on the phone lacks them until it is refetched. */
export function evictSentEdits(edits: Edit[]): Edit[] {
  const sentEdits = edits.filter((edit) => !isUnsent(edit)).reverse();
  const keptEdits = takeWithinSize(sentEdits, MAX_SENT_CHARACTERS);
  return edits.filter((edit) => isUnsent(edit) || keptEdits.includes(edit));
}

/** An unsent edit is never evicted, so a full outbox must refuse new ones. */
export function isOverCapacity(edits: Edit[]): boolean {
  return countCharacters(edits.filter(isUnsent)) > MAX_UNSENT_CHARACTERS;
}

/** Returns the oldest pending edit that depends on no refused or held edit. */
export function findNextEdit(edits: Edit[]): Edit | undefined {
  const heldKeys = new Set<string | undefined>();
  for (const edit of edits.filter(isUnsent)) {
    const isHeld = heldKeys.has(edit.recordKey) || heldKeys.has(edit.parentKey);
    if (!isHeld && edit.refusal === undefined) return edit;
    heldKeys.add(edit.recordKey);
  }
  return undefined;
}

/** Returns the edits that the response to a request made at `requestedAt` may not include. */
export function listEditsSince(edits: Edit[], requestedAt: number): Edit[] {
  return edits.filter(({ sentAt }) => sentAt === undefined || sentAt > requestedAt);
}
