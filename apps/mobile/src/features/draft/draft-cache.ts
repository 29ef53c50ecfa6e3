import type { Draft } from "@draftinee/contract/draft";

import { api } from "@/shared/api/generated-api";
import type { VersionedEvent, VersionedResource } from "@/shared/realtime/versioned-sync";
import type { AppStore } from "@/shared/runtime/store";

export function updateCachedDraft(
  store: AppStore,
  id: string,
  updateDraft: (draft: Draft) => void,
): void {
  store.dispatch(api.util.updateQueryData("getDraft", { id }, updateDraft));
}

function reloadDraft(store: AppStore, id: string): void {
  void store.dispatch(
    api.endpoints.getDraft.initiate({ id }, { forceRefetch: true, subscribe: false }),
  );
}

function applyDraftEvent(store: AppStore, id: string, event: VersionedEvent): void {
  if (event.type !== "pick" && event.type !== "clock") {
    reloadDraft(store, id);
    // An undo makes a movie available again.
    store.dispatch(api.util.invalidateTags(["available-movies"]));
    return;
  }
  updateCachedDraft(store, id, (draft) => {
    draft.version = event.version;
    draft.clock = event.clock;
    if (event.type === "pick") draft.picks.push(event.pick);
  });
}

export const draftResource: VersionedResource = {
  topicKind: "draft",
  readEntry: (store, id) => api.endpoints.getDraft.select({ id })(store.getState()),
  reload: reloadDraft,
  applyEvent: applyDraftEvent,
};
