import { activityFeature } from "@/features/activity/activity-feature";
import { journalFeature } from "@/features/journal/journal-feature";
import { leaguesFeature } from "@/features/leagues/leagues-feature";
import { listsFeature } from "@/features/lists/lists-feature";
import { messagesFeature } from "@/features/messages/messages-feature";
import { moviesFeature } from "@/features/movies/movies-feature";
import { notificationsFeature } from "@/features/notifications/notifications-feature";
import { poolsFeature } from "@/features/pools/pools-feature";
import { profilesFeature } from "@/features/profiles/profiles-feature";
import { searchFeature } from "@/features/search/search-feature";
import { shortcutsFeature } from "@/features/shortcuts/shortcuts-feature";
import { usersFeature } from "@/features/users/users-feature";
import { outboxFeature } from "@/shared/outbox/outbox-feature";
import type { Feature } from "@/shared/runtime/feature";

/** The features that contribute more than screens, in feature order. */
export const features: Feature[] = [
  outboxFeature,
  usersFeature,
  moviesFeature,
  notificationsFeature,
  activityFeature,
  messagesFeature,
  listsFeature,
  journalFeature,
  leaguesFeature,
  poolsFeature,
  searchFeature,
  profilesFeature,
  shortcutsFeature,
];
