import type { ThunkAction, UnknownAction } from "@reduxjs/toolkit";

import { isRefusal } from "@/shared/api/api-error";
import { api } from "@/shared/api/generated-api";
import type { AppState, AppStore } from "@/shared/runtime/store";
import { showToast } from "@/shared/ui/toast";

import type { Edit } from "./edit";
import { MAX_SENT_CHARACTERS } from "./edit-queue";
import {
  editAnswered,
  selectNextEdit,
  sendFailed,
  sendStarted,
  type OutboxRootState,
} from "./outbox-slice";
import { countCharacters } from "./stored-size";
import { t } from "./translator";

/** A batch's sent edits must stay in the outbox until the refetch after it has ended. */
const MAX_BATCH_CHARACTERS = MAX_SENT_CHARACTERS / 2;

/** Any generated mutation. The `Edit` type has already matched `arg` to `endpointName`. */
type MutationEndpoint = {
  initiate(
    arg: unknown,
    options: { track: boolean },
  ): ThunkAction<Promise<{ error?: unknown }>, AppState, unknown, UnknownAction>;
};

/** Returns false if the server neither accepted nor refused the edit. */
async function sendEdit(dispatch: AppStore["dispatch"], edit: Edit): Promise<boolean> {
  const endpoint: MutationEndpoint = api.endpoints[edit.endpointName];
  dispatch(sendStarted());
  const { error } = await dispatch(endpoint.initiate(edit.arg, { track: false }));

  if (!error) {
    dispatch(editAnswered({ id: edit.id, sentAt: Date.now() }));
    return true;
  }
  if (isRefusal(error)) {
    dispatch(editAnswered({ id: edit.id, refusal: error.message }));
    showToast(t("refusal_toast", { label: edit.label, reason: error.message }), "error");
    return true;
  }
  dispatch(sendFailed());
  return false;
}

const outboxApi = api.injectEndpoints({
  endpoints: (build) => ({
    // RTK Query delays invalidation while a mutation is pending, so a batch causes one refetch.
    sendEditBatch: build.mutation<null, void>({
      queryFn: async (_arg, { dispatch, getState }) => {
        let characterCount = 0;
        while (characterCount < MAX_BATCH_CHARACTERS) {
          const edit = selectNextEdit(getState() as OutboxRootState);
          if (!edit || !(await sendEdit(dispatch, edit))) break;
          characterCount += countCharacters(edit);
        }
        return { data: null };
      },
    }),
  }),
});

export const { sendEditBatch } = outboxApi.endpoints;
