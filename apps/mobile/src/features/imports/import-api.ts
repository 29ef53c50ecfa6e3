import type { ImportSummary } from "@draftinee/contract/imports";
import { toFormData } from "axios";

import { api } from "@/shared/api/generated-api";
import type { UploadFile } from "@/shared/services/services";

// The generated startImport endpoint would send its multipart body as JSON.
export const { useUploadImportFileMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    uploadImportFile: build.mutation<ImportSummary, { id: string; file: UploadFile }>({
      query: (fields) => ({
        url: "/imports",
        method: "POST",
        body: toFormData(fields, new FormData()),
      }),
      invalidatesTags: ["imports"],
    }),
  }),
});
