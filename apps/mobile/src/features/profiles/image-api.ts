import type { CurrentUser } from "@draftinee/contract/users";
import type { ProfileImageKind } from "@draftinee/domain/images";
import { toFormData } from "axios";

import { api } from "@/shared/api/generated-api";
import type { UploadFile } from "@/shared/services/services";

// The generated uploadProfileImage endpoint would send its multipart body as JSON.
export const { useUploadImageFileMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    uploadImageFile: build.mutation<CurrentUser, { kind: ProfileImageKind; file: UploadFile }>({
      query: ({ kind, file }) => ({
        url: `/me/images/${kind}`,
        method: "PUT",
        body: toFormData({ file }, new FormData()),
      }),
      invalidatesTags: ["users"],
    }),
  }),
});
