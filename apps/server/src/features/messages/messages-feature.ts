import type { Feature } from "#shared/feature";

import { messageLoader } from "./chat-events";
import { conversationsRoutes } from "./conversations-routes";
import { reportableGroup } from "./groups-service";
import { deleteChatData } from "./membership-service";
import { getMessageSettings } from "./message-settings-queries";
import { listMessagesOfSender } from "./messages-queries";
import { messagesRoutes } from "./messages-routes";
import { reportableMessage } from "./messages-service";

export const messagesFeature: Feature = {
  routes: [...conversationsRoutes, ...messagesRoutes],
  eventLoaders: [messageLoader],
  reportableContent: [reportableMessage, reportableGroup],
  exportUserData: async (database, userId) => ({
    messages: await listMessagesOfSender(database, userId),
    "message-settings": await getMessageSettings(database, userId),
  }),
  deleteUserData: deleteChatData,
};
