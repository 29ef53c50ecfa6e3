import type { ActivityKey, LikeState } from "@draftinee/contract/activity";
import { useStore } from "react-redux";

import { api } from "@/shared/api/generated-api";
import { useAppDispatch } from "@/shared/runtime/runtime";
import { showErrorToast } from "@/shared/ui/toast";

import {
  postChanged,
  selectPostState,
  usePostFlag,
  type ActivityRootState,
} from "./activity-slice";

type Like = LikeState & { toggleLike: () => void };

/** A toggle shows at once on every screen, and reverts with a toast if its request fails. */
export function useLike(key: ActivityKey, serverState: LikeState): Like {
  const dispatch = useAppDispatch();
  const store = useStore<ActivityRootState>();
  const isLiked = usePostFlag(key, "isLiked") ?? serverState.isLiked;
  const likeCount = serverState.likeCount - Number(serverState.isLiked) + Number(isLiked);

  /** Sends one request at a time, until the server has the result of the last toggle. */
  async function saveLike(): Promise<void> {
    let isLikedOnServer = isLiked;
    while (selectPostState(store.getState(), key)?.isLiked === !isLikedOnServer) {
      const endpoint = isLikedOnServer ? api.endpoints.unlikeActivity : api.endpoints.likeActivity;
      const { error } = await dispatch(endpoint.initiate(key, { track: false }));
      if (error) {
        dispatch(postChanged({ key, isLiked: isLikedOnServer }));
        showErrorToast(error);
      } else {
        isLikedOnServer = !isLikedOnServer;
      }
    }
    dispatch(postChanged({ key, isSavingLike: false }));
  }

  function toggleLike(): void {
    const wasSaving = selectPostState(store.getState(), key)?.isSavingLike;
    dispatch(postChanged({ key, isLiked: !isLiked, isSavingLike: true }));
    if (!wasSaving) void saveLike();
  }

  return { isLiked, likeCount, toggleLike };
}
