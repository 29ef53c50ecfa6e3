import type { Feature, ReportableContent } from "#shared/feature";

import { collaboratorRoutes } from "./collaborator-routes";
import { listItemRoutes } from "./list-item-routes";
import { createListSharePages } from "./list-share-page";
import { removeList } from "./list-write-service";
import { findListAccess } from "./lists-queries";
import { listsRoutes } from "./lists-routes";
import {
  deleteWatchlistAndCollaborations,
  exportListContributions,
  exportLists,
  exportWatchlist,
  listOwnedListIds,
} from "./user-data-queries";
import { watchlistRoutes } from "./watchlist-routes";

const reportableList: ReportableContent = {
  targetType: "list",
  // Only a member who opened a `link` list knows its id, so a report needs no slug.
  async find(database, listId, reporterId) {
    const list = await findListAccess(database, listId, reporterId);
    if (!list || (list.visibility === "private" && !list.canEdit)) return undefined;
    return { authorId: list.ownerId, text: `${list.title}\n${list.description}`.trim() };
  },
  remove: removeList,
};

export const listsFeature: Feature = {
  routes: [...watchlistRoutes, ...listsRoutes, ...listItemRoutes, ...collaboratorRoutes],
  createPages: createListSharePages,
  reportableContent: [reportableList],
  exportUserData: async (database, userId) => ({
    watchlist: await exportWatchlist(database, userId),
    lists: await exportLists(database, userId),
    "list-contributions": await exportListContributions(database, userId),
  }),
  // The movies that the user added to other members' lists stay.
  async deleteUserData(transaction, userId) {
    for (const listId of await listOwnedListIds(transaction, userId)) {
      await removeList(transaction, listId);
    }
    await deleteWatchlistAndCollaborations(transaction, userId);
  },
};
