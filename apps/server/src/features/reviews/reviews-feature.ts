import { recountFeedItems } from "#features/activity/feed-item-queries";
import { deleteLikes } from "#features/activity/like-queries";
import { createReportablePost } from "#features/activity/reportable-post";
import type { Feature } from "#shared/feature";

import { deleteRepliesByUser, listRepliesForExport, findReply } from "./replies-queries";
import { repliesRoutes } from "./replies-routes";
import { removeReply } from "./replies-service";
import { findReview } from "./review-read-queries";
import { deleteReviewsByUser, listReviewsForExport } from "./reviews-queries";
import { reviewsRoutes } from "./reviews-routes";
import { removeReviewWithTombstone } from "./reviews-service";

export const reviewsFeature: Feature = {
  routes: [...reviewsRoutes, ...repliesRoutes],
  reportableContent: [
    createReportablePost("review", findReview, removeReviewWithTombstone),
    createReportablePost("reply", findReply, removeReply),
  ],
  exportUserData: async (database, userId) => ({
    reviews: await listReviewsForExport(database, userId),
    replies: await listRepliesForExport(database, userId),
  }),
  deleteUserData: async (transaction, userId) => {
    await deleteLikes(transaction, "reviewed", await deleteReviewsByUser(transaction, userId));
    await recountFeedItems(transaction, await deleteRepliesByUser(transaction, userId));
  },
};
