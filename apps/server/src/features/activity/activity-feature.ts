import type { Feature } from "#shared/feature";

import { deleteFeedItemsOfActor, recountFeedItems } from "./feed-item-queries";
import { deleteLikesByUser, listLikesForExport } from "./like-queries";
import { likeRoutes } from "./like-routes";

export const activityFeature: Feature = {
  routes: likeRoutes,
  exportUserData: async (database, userId) => ({
    likes: await listLikesForExport(database, userId),
  }),
  deleteUserData: async (transaction, userId) => {
    await deleteFeedItemsOfActor(transaction, userId);
    await recountFeedItems(transaction, await deleteLikesByUser(transaction, userId));
  },
};
