import { createAccountFeature } from "#features/account/account-feature";
import { activityFeature } from "#features/activity/activity-feature";
import { authFeature } from "#features/auth/auth-feature";
import { badgesFeature } from "#features/badges/badges-feature";
import { draftFeature } from "#features/draft/draft-feature";
import { createExportFeature } from "#features/export/export-feature";
import { feedFeature } from "#features/feed/feed-feature";
import { importsFeature } from "#features/imports/imports-feature";
import { journalFeature } from "#features/journal/journal-feature";
import { leaguesFeature } from "#features/leagues/leagues-feature";
import { linksFeature } from "#features/links/links-feature";
import { listsFeature } from "#features/lists/lists-feature";
import { messagesFeature } from "#features/messages/messages-feature";
import { createModerationFeature } from "#features/moderation/moderation-feature";
import { movieDetailFeature } from "#features/movie-detail/movie-detail-feature";
import { moviesFeature } from "#features/movies/movies-feature";
import { notificationsFeature } from "#features/notifications/notifications-feature";
import { poolsFeature } from "#features/pools/pools-feature";
import { profilesFeature } from "#features/profiles/profiles-feature";
import { relationshipsFeature } from "#features/relationships/relationships-feature";
import { reviewsFeature } from "#features/reviews/reviews-feature";
import { searchFeature } from "#features/search/search-feature";
import { seasonFeature } from "#features/season/season-feature";
import { textFilterFeature } from "#features/text-filter/text-filter-feature";
import { thoughtsFeature } from "#features/thoughts/thoughts-feature";
import { tradesFeature } from "#features/trades/trades-feature";
import { usersFeature } from "#features/users/users-feature";
import type { Feature } from "#shared/feature";
import { infrastructureFeature } from "#shared/infrastructure-feature";

const contentFeatures: Feature[] = [
  textFilterFeature,
  usersFeature,
  relationshipsFeature,
  moviesFeature,
  notificationsFeature,
  badgesFeature,
  activityFeature,
  messagesFeature,
  authFeature,
  reviewsFeature,
  thoughtsFeature,
  listsFeature,
  journalFeature,
  leaguesFeature,
  draftFeature,
  tradesFeature,
  poolsFeature,
  seasonFeature,
  movieDetailFeature,
  searchFeature,
  feedFeature,
  profilesFeature,
  importsFeature,
];
const moderationFeature = createModerationFeature(contentFeatures);
const exportFeature = createExportFeature([...contentFeatures, moderationFeature]);
const accountFeature = createAccountFeature([...contentFeatures, moderationFeature]);

/** Every feature, in feature order. */
export const features: Feature[] = [
  infrastructureFeature,
  ...contentFeatures,
  moderationFeature,
  exportFeature,
  accountFeature,
  linksFeature,
];
