import { randomUUID } from "node:crypto";

import type { ImportSummary } from "@draftinee/contract/imports";

export function buildImportSummary(overrides: Partial<ImportSummary> = {}): ImportSummary {
  return {
    id: randomUUID(),
    state: "complete",
    fileName: "diary.csv",
    createdAt: "2027-01-01T12:00:00.000Z",
    rowCount: 2000,
    processedCount: 2000,
    counts: { imported: 2000, present: 0, unmatched: 0, skipped: 0 },
    warningCount: 0,
    unmatchedFilmCount: 0,
    importedKinds: [{ kind: "entry", count: 2000 }],
    ...overrides,
  };
}
