import type { Review } from "@draftinee/contract/reviews";

import { postChanged, usePostFlag } from "@/features/activity/activity-slice";
import { useAppDispatch } from "@/shared/runtime/runtime";

/** A spoiler that the user reveals stays revealed on every screen until the app restarts. */
export function useSpoiler(review: Review): { isHidden: boolean; revealSpoiler: () => void } {
  const dispatch = useAppDispatch();
  const key = { verb: "reviewed", objectId: review.id } as const;
  const isRevealed = usePostFlag(key, "isSpoilerRevealed");
  return {
    isHidden: review.spoiler && !isRevealed,
    revealSpoiler: () => dispatch(postChanged({ key, isSpoilerRevealed: true })),
  };
}
