import type { Review } from "@draftinee/contract/reviews";
import { useEffect } from "react";

import { api } from "@/shared/api/generated-api";
import { useAppDispatch } from "@/shared/runtime/runtime";

/** Copies `review` into the cached feed, where a refetch would move it away from the reader. */
export function useFeedReviewSync(review: Review): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(
      api.util.updateQueryData("getFeedPages", {}, ({ pages }) => {
        for (const item of pages.flatMap((page) => page.items)) {
          if (item.verb === "reviewed" && item.objectId === review.id) item.review = review;
        }
      }),
    );
  }, [dispatch, review]);
}
