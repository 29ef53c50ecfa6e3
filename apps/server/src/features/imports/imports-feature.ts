import type { Feature } from "#shared/feature";

import { failImportJob, resumeImports, runImportJob } from "./import-jobs";
import { deleteImportData, exportImports } from "./import-queries";
import { importRoutes } from "./import-routes";

export const importsFeature: Feature = {
  routes: importRoutes,
  // A dead letter queue must exist before the queue that names it.
  jobs: [failImportJob, runImportJob],
  startLoop(context) {
    const resumption = resumeImports(context).catch((error: unknown) =>
      context.logger.warn({ err: error }, "resuming imports failed"),
    );
    return () => resumption;
  },
  exportUserData: async (database, userId) => ({ imports: await exportImports(database, userId) }),
  deleteUserData: deleteImportData,
};
