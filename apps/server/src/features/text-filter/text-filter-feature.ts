import { readFile } from "node:fs/promises";

import { normalizeSearchText } from "@draftinee/domain/search-text";

import { runTransaction } from "#shared/database/transaction";
import type { AdminCommand, Feature } from "#shared/feature";
import { OperatorError } from "#shared/operator-error";

import { replaceBlockedTerms } from "./blocked-term-queries";

const importBlockedTermsCommand: AdminCommand = {
  name: "import-blocked-terms",
  parameterNames: ["file"],
  description: "Replace the terms that public text may not contain, one per line",
  async run({ database }, filePath) {
    const text = await readFile(filePath, "utf8").catch((error: unknown) => {
      throw new OperatorError(`Cannot read ${filePath}: ${String(error)}`);
    });
    const terms = [...new Set(text.split("\n").map(normalizeSearchText).filter(Boolean))];
    await runTransaction(database, (transaction) => replaceBlockedTerms(transaction, terms));
    return `Blocked terms: ${terms.length}.`;
  },
};

export const textFilterFeature: Feature = { commands: [importBlockedTermsCommand] };
